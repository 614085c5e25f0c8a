import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';

import { Chip } from '@/components/buttons/Chip';
import { AppText } from '@/components/common/AppText';
import { CARD_RADIUS, GAP, SCREEN_GUTTER } from '@/constants/spacing';
import { useColors } from '@/context/AppearanceContext';
import type { ToastAction } from '@/context/FeedbackContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 10_000;
/** Keeps the toast above the tab bar and other bottom bars. */
const BOTTOM_OFFSET = 76;

type ToastProps = { message: string; action?: ToastAction; onDismiss: () => void };

export function Toast({ message, action, onDismiss }: ToastProps): ReactNode {
  const colors = useColors();
  useAnnouncement(message);
  return (
    <KeyboardStickyView style={[styles.layer, { pointerEvents: action ? 'box-none' : 'none' }]}>
      <Snackbar
        visible
        onDismiss={onDismiss}
        duration={action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS}
        wrapperStyle={styles.wrapper}
        accessibilityLiveRegion="none"
        style={[styles.toast, { backgroundColor: colors.text }]}
      >
        <View style={styles.content}>
          <AppText size="label" font="medium" color="background">
            {message}
          </AppText>
          {action && <Chip label={action.label} onPress={action.onPress} />}
        </View>
      </Snackbar>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: 0, right: 0, bottom: BOTTOM_OFFSET },
  wrapper: { position: 'relative' },
  toast: { marginHorizontal: SCREEN_GUTTER, borderRadius: CARD_RADIUS },
  content: { alignItems: 'flex-start', gap: GAP.tiny },
});
