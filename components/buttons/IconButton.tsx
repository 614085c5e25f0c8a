import type { ReactNode } from 'react';

import { IconCircle } from '@/components/common/IconCircle';
import type { IconName } from '@/types/IconName';

import { Touchable } from './Touchable';

type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Makes the button a switch with this state. */
  isOn?: boolean;
  color?: string;
  backgroundColor?: string;
  disabled?: boolean;
};

export function IconButton({
  icon,
  isOn,
  color,
  backgroundColor,
  ...touchableProps
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-checked={isOn}
      {...touchableProps}
    >
      <IconCircle icon={icon} color={color} backgroundColor={backgroundColor} />
    </Touchable>
  );
}
