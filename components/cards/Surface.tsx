import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { CARD_RADIUS } from '@/constants/spacing';
import { useColors } from '@/context/AppearanceContext';

export function Surface({ style, ...viewProps }: ViewProps): ReactNode {
  const colors = useColors();
  return (
    <View
      style={[
        styles.surface,
        { backgroundColor: colors.surface, borderColor: colors.border },
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  surface: { borderRadius: CARD_RADIUS, borderWidth: 1 },
});
