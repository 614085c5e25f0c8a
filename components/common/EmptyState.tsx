import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { FADE_DURATION_MS } from '@/constants/motion';
import { GAP } from '@/constants/spacing';

import { AppText } from './AppText';

type EmptyStateProps = {
  artwork: ReactNode;
  title: string;
  message: string;
  /** The buttons for the next step. */
  children?: ReactNode;
};

/** Replaces a screen's content and explains why. */
export function EmptyState({ artwork, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <Animated.View entering={FadeIn.duration(FADE_DURATION_MS)} style={styles.container}>
      {artwork}
      <AppText role="heading" size="heading" font="bold" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText color="textMuted" isCentered>
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: GAP.medium,
    width: '100%',
    maxWidth: 314,
  },
  title: { marginTop: GAP.medium },
  actions: { minWidth: '82%', maxWidth: '100%', gap: GAP.medium, marginTop: GAP.medium },
});
