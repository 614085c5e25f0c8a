import { useTranslation } from 'react-i18next';

import { changeSetting } from '@/store/thunks/settingsThunks';
import type { Settings } from '@/types/Settings';

import { useAppDispatch, useAppSelector } from './useAppStore';
import { useAsyncAction } from './useAsyncAction';

export function useSetting<Key extends keyof Settings>(
  key: Key,
): [value: Settings[Key], saveValue: (value: Settings[Key]) => void] {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const value = useAppSelector((state) => state.settings[key]);
  const [saveValue] = useAsyncAction(
    (newValue: Settings[Key]) => dispatch(changeSetting(key, newValue)),
    t('errors.saveFailed'),
  );
  return [value, saveValue];
}
