import type { ReactNode } from 'react';
import Svg, { Rect } from 'react-native-svg';

import { BRAND_COLORS } from '@/constants/colors';

import { LogoPaths } from './LogoPaths';

export function AppIcon(): ReactNode {
  return (
    <Svg aria-hidden width={104} height={104} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={22} fill={BRAND_COLORS.background} />
      <LogoPaths transform="translate(4 5) scale(.92)" />
    </Svg>
  );
}
