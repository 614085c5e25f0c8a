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

/** These sizes are already large; beyond these scales, one word would not fit a narrow screen. */
const MAX_FONT_SCALES: Partial<Record<keyof typeof TEXT_SIZES, number>> = {
  title: 1.3,
  heading: 1.7,
};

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
      maxFontSizeMultiplier={MAX_FONT_SCALES[size]}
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
