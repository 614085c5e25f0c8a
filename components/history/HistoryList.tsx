import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconArtwork } from '@/components/artwork/IconArtwork';
import { Button } from '@/components/buttons/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { GAP, SCREEN_GUTTER } from '@/constants/spacing';
import { getCodeStatus } from '@/domain/codeStatus';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppDispatch } from '@/hooks/useAppStore';
import type { VisibleCodes } from '@/hooks/useVisibleCodes';
import { resetHistory } from '@/store/reducers/historySlice';
import type { WifiCode } from '@/types/WifiCode';

import { HistoryFilters } from './HistoryFilters';
import { HistoryRow } from './HistoryRow';

export const HistoryList = memo(function HistoryList({
  visibleCodes,
  statusTimeMs,
  query,
}: VisibleCodes): ReactNode {
  const listRef = useRef<FlashListRef<WifiCode>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  return (
    <FlashList
      ref={listRef}
      data={visibleCodes}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <HistoryRow code={item} status={getCodeStatus(item, statusTimeMs)} />
      )}
      ListHeaderComponent={<HistoryFilters />}
      ListEmptyComponent={NoResults}
      // The default keeps the scroll position, which would hide a new code above the first row.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
});

function NoResults(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  useAnnouncement(t('history.noResultsTitle'));
  return (
    <View style={styles.noResults}>
      <EmptyState
        artwork={<IconArtwork icon="magnify" />}
        title={t('history.noResultsTitle')}
        message={t('history.noResultsMessage')}
      >
        <Button
          label={t('history.showAll')}
          variant="secondary"
          onPress={() => dispatch(resetHistory('all'))}
        />
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: GAP.small },
  noResults: { padding: SCREEN_GUTTER },
});
