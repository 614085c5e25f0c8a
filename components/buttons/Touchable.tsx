import { useState, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type Role,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { createAnimatedComponent, useReducedMotion } from 'react-native-reanimated';

import { PRESS_DURATION_MS, PRESS_SCALE } from '@/constants/motion';
import { MIN_TOUCH_TARGET } from '@/constants/spacing';

const AnimatedPressable = createAnimatedComponent(Pressable);

const PRESS_TRANSITION = {
  transitionProperty: 'transform',
  transitionDuration: PRESS_DURATION_MS,
} as const;

export type TouchableProps = Omit<PressableProps, 'style' | 'children' | 'onPress'> & {
  role: Role;
  /** The accessibility label. */
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** The base of every control: it has a role, a label, a minimum size and press feedback. */
export function Touchable({
  label,
  onPress,
  style,
  disabled,
  ...pressableProps
}: TouchableProps): ReactNode {
  const [isPressed, setIsPressed] = useState(false);
  const isMotionReduced = useReducedMotion();
  const pressedStyle = isMotionReduced ? styles.dimmed : styles.scaled;
  return (
    <AnimatedPressable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[
        styles.target,
        PRESS_TRANSITION,
        style,
        isPressed && pressedStyle,
        disabled && styles.dimmed,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'center',
    transform: [{ scale: 1 }],
  },
  scaled: { transform: [{ scale: PRESS_SCALE }] },
  dimmed: { opacity: 0.45 },
});
