import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';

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
