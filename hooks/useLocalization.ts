import { useMemo } from 'react';

import { useServices } from '@/context/ServicesContext';
import { createLocalization } from '@/services/i18n';
import type { Localization } from '@/types/Localization';
import type { Language } from '@/types/Settings';

import { useAppSelector } from './useAppStore';

/** Returns the localization for `language`, which defaults to the app's language. */
export function useLocalization(language?: Language): Localization {
  const appLanguage = useAppSelector((state) => state.settings.language);
  const uses24HourClock = useServices().locale.uses24HourClock();
  return useMemo(
    () => createLocalization(language ?? appLanguage, uses24HourClock),
    [language, appLanguage, uses24HourClock],
  );
}
