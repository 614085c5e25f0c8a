import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { MIN_TOUCH_TARGET } from '@/constants/spacing';
import { FONTS, TEXT_SIZES } from '@/constants/typography';
import { useActiveColorScheme, useColors } from '@/context/AppearanceContext';

export type BaseInputProps = TextInputProps & {
  /** The accessibility label. */
  label: string;
  font?: keyof typeof FONTS;
  /** Lets the enclosing sheet move above the keyboard. */
  isInSheet?: boolean;
};

/** A themed text input without autofill or autocorrection, which would alter names and credentials. */
export function BaseInput({
  label,
  font = 'medium',
  isInSheet,
  style,
  ...inputProps
}: BaseInputProps): ReactNode {
  const colors = useColors();
  const colorScheme = useActiveColorScheme();
  const Input = isInSheet ? BottomSheetTextInput : TextInput;
  return (
    <Input
      aria-label={label}
      autoComplete="off"
      textContentType="none"
      autoCorrect={false}
      spellCheck={false}
      keyboardAppearance={colorScheme}
      cursorColor={colors.accent}
      placeholderTextColor={colors.textMuted}
      style={[
        styles.input,
        { color: colors.text, fontFamily: inputProps.value ? FONTS[font] : FONTS.regular },
        style,
      ]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    padding: 0,
    fontSize: TEXT_SIZES.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
