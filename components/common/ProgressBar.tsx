import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { useColors } from '@/context/AppearanceContext';

type ProgressBarProps = {
  /** From 0 to 1. */
  fraction: number;
  color: ColorName;
};

export function ProgressBar({ fraction, color }: ProgressBarProps): ReactNode {
  const backgroundColor = useColors()[color];
  return (
    <View style={styles.bar}>
      <View style={[StyleSheet.absoluteFill, styles.track, { backgroundColor }]} />
      <View style={[styles.bar, { backgroundColor, width: `${fraction * 100}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 4, borderRadius: 2, overflow: 'hidden' },
  track: { opacity: 0.3 },
});
