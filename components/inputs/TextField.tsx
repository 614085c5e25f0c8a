import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { AppText } from '@/components/common/AppText';
import { ErrorNote, Note } from '@/components/common/Note';
import { CARD_PADDING, CARD_RADIUS, GAP } from '@/constants/spacing';
import { TEXT_SIZES } from '@/constants/typography';
import { useColors } from '@/context/AppearanceContext';

import { BaseInput, type BaseInputProps } from './BaseInput';

export type TextFieldProps = Omit<BaseInputProps, 'onBlur' | 'style'> & {
  error?: string | null;
  /** Shows `error` only after editing, for a form that shows it elsewhere while the host types. */
  isErrorDeferred?: boolean;
  hint?: string | null;
  /** A button at the end of the field. */
  accessory?: ReactNode;
};

/** Makes the return key move to the next field. */
export const NEXT_FIELD_PROPS: Partial<TextFieldProps> = {
  returnKeyType: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
};

const MIN_INPUT_WIDTH = 140;

/** A labelled input for a `RowGroup`. The input extends under its label, so the whole row is tappable. */
export function TextField({
  error,
  isErrorDeferred,
  hint,
  accessory,
  onFocus,
  ...inputProps
}: TextFieldProps): ReactNode {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const [isFocused, setIsFocused] = useState(false);
  const labelHeight = GAP.small + TEXT_SIZES.caption.lineHeight * fontScale;
  const visibleError = isFocused && isErrorDeferred ? null : error;
  const message = visibleError ? <ErrorNote text={visibleError} /> : hint && <Note text={hint} />;

  return (
    <View>
      <View style={styles.row}>
        <View style={[styles.field, { flexBasis: MIN_INPUT_WIDTH * fontScale }]}>
          <AppText aria-hidden size="caption" color="textMuted" style={styles.label}>
            {inputProps.label}
          </AppText>
          <BaseInput
            style={[styles.input, { marginTop: -labelHeight, paddingTop: labelHeight }]}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={() => setIsFocused(false)}
            {...inputProps}
          />
        </View>
        {accessory && <View style={styles.accessory}>{accessory}</View>}
      </View>
      {message ? <View style={styles.message}>{message}</View> : null}
      {isFocused && <View style={[styles.focusRing, { borderColor: colors.accent }]} />}
    </View>
  );
}

const { paddingHorizontal } = CARD_PADDING;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  field: { flexGrow: 1, flexShrink: 1 },
  label: { paddingLeft: paddingHorizontal, paddingTop: GAP.small },
  input: {
    minHeight: 54,
    paddingLeft: paddingHorizontal,
    paddingRight: GAP.small,
    paddingBottom: GAP.small,
  },
  accessory: { maxWidth: '100%', paddingRight: GAP.small },
  message: { paddingHorizontal, paddingBottom: GAP.small },
  focusRing: {
    position: 'absolute',
    inset: -1,
    borderWidth: 2,
    borderRadius: CARD_RADIUS,
    pointerEvents: 'none',
  },
});
