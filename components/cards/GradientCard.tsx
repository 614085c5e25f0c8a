import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';

import type { Gradient } from '@/constants/colors';
import { CARD_PADDING, CARD_RADIUS } from '@/constants/spacing';

export function GradientCard({
  gradient,
  style,
  ...viewProps
}: ViewProps & { gradient: Gradient }): ReactNode {
  return (
    <LinearGradient
      colors={gradient}
      start={[0, 0]}
      end={[1, 1]}
      style={[styles.card, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { ...CARD_PADDING, borderRadius: CARD_RADIUS },
});
