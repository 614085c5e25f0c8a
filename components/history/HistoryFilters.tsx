import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/buttons/Chip';
import { FILTER_ICONS } from '@/constants/icons';
import { GAP, SCREEN_GUTTER } from '@/constants/spacing';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { setFilter } from '@/store/reducers/historySlice';
import type { HistoryFilter } from '@/types/WifiCode';

const FILTERS: readonly HistoryFilter[] = [
  'all',
  'permanent',
  'active',
  'expired',
  'revoked',
  'scanned',
];

export const HistoryFilters = memo(function HistoryFilters(): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowScreen();
  const dispatch = useAppDispatch();
  const selectedFilter = useAppSelector((state) => state.history.filter);
  return (
    <View style={styles.filters}>
      {FILTERS.map((filter) => (
        <Chip
          key={filter}
          isStretched
          icon={isNarrow ? undefined : FILTER_ICONS[filter]}
          label={t(`history.filters.${filter}`)}
          isSelected={filter === selectedFilter}
          onPress={() => dispatch(setFilter(filter))}
          style={styles.chip}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  filters: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: GAP.small,
    paddingHorizontal: SCREEN_GUTTER,
    paddingBottom: GAP.tiny,
  },
  // Three per line. Yoga resolves the percentage against the width that includes the padding.
  chip: { minWidth: '28%' },
});
