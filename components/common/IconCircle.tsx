import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_TARGET } from '@/constants/spacing';
import { useColors } from '@/context/AppearanceContext';
import type { IconName } from '@/types/IconName';

import { Icon } from './Icon';

type IconCircleProps = {
  icon: IconName;
  diameter?: number;
  color?: string;
  backgroundColor?: string;
};

export function IconCircle({
  icon,
  diameter = MIN_TOUCH_TARGET,
  color,
  backgroundColor,
}: IconCircleProps): ReactNode {
  const colors = useColors();
  const shape = { width: diameter, height: diameter, borderRadius: diameter / 2 };
  return (
    <View
      style={[
        styles.circle,
        shape,
        { backgroundColor: backgroundColor ?? colors.buttonBackground },
      ]}
    >
      <Icon name={icon} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center' },
});
