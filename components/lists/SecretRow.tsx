import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { CARD_PADDING, GAP } from '@/constants/spacing';

type SecretRowProps = {
  label: string;
  text: string;
  /** What a screen reader says instead of `text`. */
  spokenText?: string;
  /** Buttons at the end of the row. */
  children: ReactNode;
};

/** Shows a password or a key in the monospace font. */
export function SecretRow({ label, text, spokenText, children }: SecretRowProps): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.content}>
        <AppText size="caption" color="textMuted">
          {label}
        </AppText>
        <AppText font="mono" aria-label={spokenText}>
          {text}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: GAP.small,
    paddingLeft: CARD_PADDING.paddingHorizontal,
  },
  content: { flex: 1 },
});
