import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { FONTS, TEXT_SIZES } from '@/constants/typography';
import { useColors } from '@/context/AppearanceContext';

export type AppTextProps = TextProps & {
  size?: keyof typeof TEXT_SIZES;
  font?: keyof typeof FONTS;
  color?: ColorName;
  isCentered?: boolean;
};

/** Titles are already large; beyond this scale, one word would not fit a narrow screen. */
const MAX_TITLE_SCALE = 1.3;

export function AppText({
  size = 'body',
  font = 'regular',
  color = 'text',
  isCentered,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={size === 'title' ? MAX_TITLE_SCALE : undefined}
      style={[
        styles.text,
        TEXT_SIZES[size],
        { fontFamily: FONTS[font], color: colors[color] },
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});
