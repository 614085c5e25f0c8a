import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/buttons/IconButton';
import { Row } from '@/components/lists/Row';

import { BaseInput } from './BaseInput';

type StepperRowProps = {
  label: string;
  value: number;
  step: number;
  onChange: (value: number) => void;
};

/** A sheet row for a non-negative integer, which the host types or steps. */
export function StepperRow({ label, value, step, onChange }: StepperRowProps): ReactNode {
  const { t } = useTranslation();

  function handleChangeText(text: string): void {
    if (/^\s*\d{0,5}\s*$/.test(text)) onChange(Number(text));
  }

  const stepper = (
    <View style={styles.stepper}>
      <IconButton
        icon="minus"
        label={t('duration.decrease', { unit: label })}
        disabled={value === 0}
        onPress={() => onChange(Math.max(0, value - step))}
      />
      <BaseInput
        isInSheet
        label={label}
        value={value === 0 ? '' : String(value)}
        placeholder="0"
        onChangeText={handleChangeText}
        keyboardType="number-pad"
        selectTextOnFocus
        font="bold"
        style={styles.input}
      />
      <IconButton
        icon="plus"
        label={t('duration.increase', { unit: label })}
        onPress={() => onChange(value + step)}
      />
    </View>
  );
  return <Row label={label} value={stepper} />;
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  input: { width: 72, textAlign: 'center' },
});
