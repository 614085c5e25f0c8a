import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/common/AppText';
import type { ChoiceProps } from '@/components/lists/PickerRow';
import { Row } from '@/components/lists/Row';
import { GAP, PILL_RADIUS } from '@/constants/spacing';
import { useColors } from '@/context/AppearanceContext';

/** A row with a choice among a few short options. */
export function SegmentedRow<Value extends string>({
  options,
  value,
  getOptionLabel,
  onChange,
  ...labelProps
}: ChoiceProps<Value>): ReactNode {
  const colors = useColors();
  const selectedStyle = { backgroundColor: colors.surface, borderColor: colors.controlTrack };
  const control = (
    <View role="radiogroup" aria-label={labelProps.label} style={styles.control}>
      <View style={[styles.track, { backgroundColor: colors.buttonBackground }]} />
      {options.map((option) => (
        <Touchable
          key={option}
          role="radio"
          label={getOptionLabel(option)}
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={styles.target}
        >
          <View style={[styles.segment, option === value && selectedStyle]}>
            <AppText size="label" font={option === value ? 'bold' : 'medium'} isCentered>
              {getOptionLabel(option)}
            </AppText>
          </View>
        </Touchable>
      ))}
    </View>
  );
  return <Row value={control} {...labelProps} />;
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    maxWidth: '100%',
    marginVertical: -3,
    paddingHorizontal: 3,
  },
  track: {
    position: 'absolute',
    top: GAP.tiny,
    bottom: GAP.tiny,
    left: 0,
    right: 0,
    borderRadius: PILL_RADIUS,
  },
  target: { paddingVertical: 7 },
  segment: {
    paddingHorizontal: GAP.medium,
    paddingVertical: GAP.tiny,
    borderRadius: PILL_RADIUS,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
