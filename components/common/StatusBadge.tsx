import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BADGE_COLORS } from '@/constants/colors';
import { FILTER_ICONS } from '@/constants/icons';
import { GAP, PILL_RADIUS } from '@/constants/spacing';
import type { CodeStatus } from '@/types/WifiCode';

import { AppText } from './AppText';
import { Icon } from './Icon';

export function StatusBadge({ status }: { status: CodeStatus }): ReactNode {
  const { t } = useTranslation();
  const { text, background } = BADGE_COLORS[status];
  return (
    <View style={[styles.badge, { backgroundColor: background }]}>
      <Icon name={FILTER_ICONS[status]} size={14} color={text} />
      <AppText size="caption" font="medium" style={{ color: text }}>
        {t(`status.${status}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.tiny,
    paddingHorizontal: 9,
    paddingVertical: GAP.tiny,
    borderRadius: PILL_RADIUS,
  },
});
