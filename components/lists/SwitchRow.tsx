import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { Touchable } from '@/components/buttons/Touchable';
import { useColors } from '@/context/AppearanceContext';

import { Row, type RowLabelProps } from './Row';

type SwitchRowProps = RowLabelProps & { isOn: boolean; onChange: (isOn: boolean) => void };

/** The whole row is the control; the switch only shows its state. */
export function SwitchRow({ isOn, onChange, ...labelProps }: SwitchRowProps): ReactNode {
  const colors = useColors();
  const indicator = (
    <View aria-hidden style={styles.indicator}>
      <Switch
        value={isOn}
        color={colors.onCard}
        thumbColor={colors.onCard}
        trackColor={{ false: colors.controlTrack, true: colors.accent }}
        ios_backgroundColor={colors.controlTrack}
      />
    </View>
  );
  return (
    <Touchable
      role="switch"
      label={labelProps.label}
      accessibilityHint={labelProps.description}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
    >
      <Row accessory={indicator} {...labelProps} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  indicator: { marginRight: 6, pointerEvents: 'none' },
});
