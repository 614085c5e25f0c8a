import type { ReactNode } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { BRAND_COLORS } from '@/constants/colors';
import { LOGO_PATHS } from '@/constants/logo';

/** The logo as a group for use inside an `<Svg>`. */
export function LogoPaths({ transform }: { transform: string }): ReactNode {
  return (
    <G
      transform={transform}
      stroke={BRAND_COLORS.primary}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      {LOGO_PATHS.map((path) => (
        <Path key={path.d} {...path} />
      ))}
    </G>
  );
}

export function AppIcon(): ReactNode {
  return (
    <Svg aria-hidden width={104} height={104} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={22} fill={BRAND_COLORS.background} />
      <LogoPaths transform="translate(4 5) scale(.92)" />
    </Svg>
  );
}
