import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/buttons/Chip';
import { IconButton } from '@/components/buttons/IconButton';
import { Header } from '@/components/layout/Header';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useBackButton } from '@/hooks/useBackButton';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { exitSelectMode, setSelection } from '@/store/reducers/historySlice';
import { enterSelectMode } from '@/store/thunks/historyThunks';
import type { WifiCode } from '@/types/WifiCode';

export function HistoryHeader({ visibleCodes }: { visibleCodes: readonly WifiCode[] }): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowScreen();
  const dispatch = useAppDispatch();
  const isSelecting = useAppSelector((state) => state.history.isSelecting);
  const count = useAppSelector((state) => state.history.selectedIds.length);
  const stopSelecting = (): void => void dispatch(exitSelectMode());
  useBackButton(stopSelecting, isSelecting);

  if (!isSelecting) {
    return (
      <Header title={t('tabs.history')}>
        {visibleCodes.length > 0 && (
          <Chip
            icon="checkbox-marked-circle-outline"
            label={t('history.select')}
            onPress={() => dispatch(enterSelectMode([]))}
          />
        )}
      </Header>
    );
  }
  const isAllSelected = count > 0 && count === visibleCodes.length;
  const SelectAllButton = isNarrow ? IconButton : Chip;
  return (
    <Header
      title={t('history.selected', { count })}
      leading={
        <IconButton icon="close" label={t('history.stopSelecting')} onPress={stopSelecting} />
      }
    >
      <SelectAllButton
        icon="check-all"
        label={isAllSelected ? t('history.deselectAll') : t('history.selectAll')}
        onPress={() =>
          dispatch(setSelection(isAllSelected ? [] : visibleCodes.map(({ id }) => id)))
        }
      />
    </Header>
  );
}
