import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GAP, SCREEN_GUTTER } from '@/constants/spacing';
import { useColors } from '@/context/AppearanceContext';

/** Space that stays visible below the caret, for the field's hint. */
const CARET_MARGIN = 48;

/** The background and top inset of every screen. */
export function Screen({ children }: { children: ReactNode }): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { backgroundColor: colors.background, paddingTop: insets.top }]}>
      {children}
    </View>
  );
}

type ScrollScreenProps = {
  header?: ReactNode;
  /** Stays at the bottom of the screen, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
};

/** A screen whose content scrolls and keeps the focused input above the keyboard. */
export function ScrollScreen({ header, footer, children }: ScrollScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Screen>
      {header}
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + CARET_MARGIN}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          { paddingBottom: Math.max(insets.bottom, SCREEN_GUTTER) },
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      >
        {footer}
      </KeyboardStickyView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, gap: GAP.medium, paddingHorizontal: SCREEN_GUTTER },
});
