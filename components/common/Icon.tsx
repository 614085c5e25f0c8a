import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';

import { useColors } from '@/context/AppearanceContext';
import type { IconName } from '@/types/IconName';

type IconProps = { name: IconName; size?: number; color?: string };

/** Icons are decorative: the control or the text beside one carries the label. */
export function Icon({ name, size = 22, color }: IconProps): ReactNode {
  const colors = useColors();
  return (
    <MaterialCommunityIcons aria-hidden name={name} size={size} color={color ?? colors.icon} />
  );
}
