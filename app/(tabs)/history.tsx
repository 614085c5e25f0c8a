import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PorchArtwork } from '@/components/artwork/PorchArtwork';
import { Button } from '@/components/buttons/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { HistoryHeader } from '@/components/history/HistoryHeader';
import { HistoryList } from '@/components/history/HistoryList';
import { SelectionBar } from '@/components/history/SelectionBar';
import { SearchField } from '@/components/inputs/SearchField';
import { Header } from '@/components/layout/Header';
import { Screen, ScrollScreen } from '@/components/layout/Screen';
import { openTab } from '@/hooks/navigation';
import { useAppSelector } from '@/hooks/useAppStore';
import { useVisibleCodes } from '@/hooks/useVisibleCodes';
import { selectCodes } from '@/store/selectors';

export default function HistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const hasCodes = useAppSelector((state) => selectCodes(state).length > 0);
  const isSelecting = useAppSelector((state) => state.history.isSelecting);
  const { visibleCodes, statusTimeMs, query } = useVisibleCodes();

  if (!hasCodes) {
    return (
      <ScrollScreen header={<Header title={t('tabs.history')} />}>
        <EmptyState
          artwork={<PorchArtwork />}
          title={t('history.emptyTitle')}
          message={t('history.emptyMessage')}
        >
          <Button icon="plus" label={t('history.createCode')} onPress={() => openTab('/')} />
        </EmptyState>
      </ScrollScreen>
    );
  }
  return (
    <Screen>
      <HistoryHeader visibleCodes={visibleCodes} />
      <SearchField />
      <HistoryList visibleCodes={visibleCodes} statusTimeMs={statusTimeMs} query={query} />
      {isSelecting && <SelectionBar />}
    </Screen>
  );
}
