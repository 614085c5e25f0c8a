import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/Button';
import { ButtonRow } from '@/components/buttons/ButtonRow';
import { BottomBar } from '@/components/layout/BottomBar';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useCodeDeletion } from '@/hooks/useCodeDeletion';
import { exitSelectMode } from '@/store/reducers/historySlice';

export function SelectionBar(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const selectedIds = useAppSelector((state) => state.history.selectedIds);
  const requestDeletion = useCodeDeletion(selectedIds, () => dispatch(exitSelectMode()));
  const isEmpty = selectedIds.length === 0;
  return (
    <BottomBar>
      <ButtonRow>
        <Button
          icon="printer-outline"
          label={t('common.print')}
          variant="secondary"
          disabled={isEmpty}
          onPress={() => router.navigate('/print')}
        />
        <Button
          icon="trash-can-outline"
          label={t('history.deleteSelected', { total: selectedIds.length })}
          variant="destructive"
          disabled={isEmpty}
          onPress={requestDeletion}
        />
      </ButtonRow>
    </BottomBar>
  );
}
