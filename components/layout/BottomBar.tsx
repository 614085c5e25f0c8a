import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GAP } from '@/constants/spacing';
import { useColors } from '@/context/AppearanceContext';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';

type BottomBarProps = { padding?: number; children: ReactNode };

/** A bar at the bottom edge that stays clear of the home indicator. */
export function BottomBar({ padding = GAP.medium, children }: BottomBarProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const paddingBottom = useIsKeyboardVisible() ? padding : Math.max(padding, insets.bottom);
  return (
    <View
      style={[
        styles.bar,
        { padding, paddingBottom, backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
});
