import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { GAP, PILL_RADIUS } from '@/constants/spacing';
import { useColors } from '@/context/AppearanceContext';
import type { IconName } from '@/types/IconName';

import { Touchable, type TouchableProps } from './Touchable';

type ChipProps = Omit<TouchableProps, 'role' | 'children'> & {
  icon?: IconName;
  /** Shows a dot of this color before the label. */
  dotColor?: string;
  /** Makes the chip a radio button with this state. */
  isSelected?: boolean;
  /** Marks the selection with a border instead of a fill. */
  isOutlined?: boolean;
  /** Grows to fill its row, and has less horizontal padding so that the row wraps later. */
  isStretched?: boolean;
};

export function Chip({
  label,
  icon,
  dotColor,
  isSelected,
  isOutlined,
  isStretched,
  style,
  ...touchableProps
}: ChipProps): ReactNode {
  const colors = useColors();
  const foreground = isSelected && !isOutlined ? 'onAccent' : 'text';
  const selectedBackground = isOutlined ? colors.surface : colors.accent;
  const backgroundColor = isSelected ? selectedBackground : colors.buttonBackground;
  const borderColor = isSelected ? colors.accent : backgroundColor;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      label={label}
      style={[styles.target, isStretched && styles.stretchedTarget, style]}
      {...touchableProps}
    >
      <View
        style={[styles.pill, isStretched && styles.stretchedPill, { backgroundColor, borderColor }]}
      >
        {dotColor && <Icon name="circle" size={12} color={dotColor} />}
        {icon && <Icon name={icon} size={17} color={colors[foreground]} />}
        <AppText size="label" font="medium" color={foreground} isCentered>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', paddingVertical: GAP.tiny },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    minHeight: 36,
    paddingHorizontal: 11,
    borderRadius: PILL_RADIUS,
    borderWidth: 1.5,
  },
  stretchedTarget: { flexGrow: 1 },
  stretchedPill: { paddingHorizontal: 5 },
});
