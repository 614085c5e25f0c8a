import type { ReactNode } from 'react';

import { Touchable } from '@/components/buttons/Touchable';
import { Icon } from '@/components/common/Icon';
import { useColors } from '@/context/AppearanceContext';

import { Row, type RowLabelProps } from './Row';

const ICONS = {
  checkbox: { checked: 'checkbox-marked', unchecked: 'checkbox-blank-outline' },
  radio: { checked: 'radiobox-marked', unchecked: 'radiobox-blank' },
} as const;

type CheckRowProps = RowLabelProps & {
  role: keyof typeof ICONS;
  isChecked: boolean;
  onPress: () => void;
};

export function CheckRow({ role, isChecked, onPress, ...labelProps }: CheckRowProps): ReactNode {
  const colors = useColors();
  const { checked, unchecked } = ICONS[role];
  const indicator = (
    <Icon
      name={isChecked ? checked : unchecked}
      size={24}
      color={isChecked ? colors.accent : colors.textMuted}
    />
  );
  return (
    <Touchable
      role={role}
      label={labelProps.label}
      accessibilityHint={labelProps.description}
      aria-checked={isChecked}
      onPress={onPress}
    >
      <Row accessory={indicator} {...labelProps} />
    </Touchable>
  );
}
