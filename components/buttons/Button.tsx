import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import type { ColorName } from '@/constants/colors';
import { GAP, PILL_RADIUS } from '@/constants/spacing';
import { useColors } from '@/context/AppearanceContext';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import type { IconName } from '@/types/IconName';

import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'buttonBackground', foreground: 'text' },
  destructive: { background: 'error', foreground: 'onAccent' },
  warning: { background: 'surface', foreground: 'error' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

type ButtonProps = {
  label: string;
  onPress: () => void;
  icon?: IconName;
  variant?: keyof typeof VARIANTS;
  disabled?: boolean;
};

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  disabled,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const isNarrow = useIsNarrowScreen();
  const { background, foreground } = VARIANTS[variant];
  const borderColor = variant === 'warning' ? colors.border : colors[background];
  return (
    <Touchable
      role="button"
      label={label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.button, { backgroundColor: colors[background], borderColor }]}
    >
      {icon && !isNarrow && <Icon name={icon} size={20} color={colors[foreground]} />}
      <AppText font="medium" color={foreground} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.small,
    minWidth: 88,
    minHeight: 50,
    paddingHorizontal: GAP.medium,
    paddingVertical: GAP.small,
    borderRadius: PILL_RADIUS,
    borderWidth: 1,
  },
});
