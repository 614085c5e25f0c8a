import type { ReactNode } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { BRAND_COLORS, COLORS, QR_COLORS } from '@/constants/colors';
import { CARDS_PER_PAGE } from '@/domain/print/paper';
import type { PrintLayout } from '@/types/Print';

import { LogoPaths } from './LogoPaths';

const { text, controlTrack, buttonBackground } = COLORS.light;
/** A simplified QR code in a 9 × 9 box. */
const QR_PATH =
  'M0 0h4v4H0zM1 1v2h2V1zM5 0h4v4H5zM6 1v2h2V1zM0 5h4v4H0zM1 6v2h2V6zM5 5h2v2H5zM7 7h2v2H7zM8 5h1v1H8zM5 8h1v1H5z';

/** A schematic page in `layout`. */
export function PageThumbnail({ layout }: { layout: PrintLayout }): ReactNode {
  return (
    <Svg aria-hidden width={100} height={140} viewBox="0 0 100 140">
      <Rect
        x={0.5}
        y={0.5}
        width={99}
        height={139}
        rx={4}
        fill={QR_COLORS.background}
        stroke={buttonBackground}
      />
      {layout === 'sign' ? (
        <SignShapes />
      ) : (
        Array.from({ length: CARDS_PER_PAGE }, (_, index) => (
          <CardShapes key={index} index={index} />
        ))
      )}
    </Svg>
  );
}

function SignShapes(): ReactNode {
  return (
    <G>
      <Rect
        x={6}
        y={6}
        width={88}
        height={128}
        rx={3}
        fill="none"
        stroke={BRAND_COLORS.primary}
        strokeWidth={0.6}
      />
      <LogoPaths transform="translate(41 10) scale(.18)" />
      <Path d="M30 33h40" stroke={text} strokeWidth={5} strokeLinecap="round" />
      <Path d={QR_PATH} fill={text} transform="translate(27.5 48) scale(5)" />
      <Path
        d="M22 110h22M56 110h22M26 122h48"
        stroke={controlTrack}
        strokeWidth={3}
        strokeLinecap="round"
      />
    </G>
  );
}

function CardShapes({ index }: { index: number }): ReactNode {
  return (
    <G transform={`translate(${8 + (index % 2) * 45} ${10 + Math.floor(index / 2) * 31})`}>
      <Path d="M0 2h16M0 12h14M0 18h11" stroke={controlTrack} strokeWidth={2} />
      <Path d="M0 6h39" stroke={BRAND_COLORS.primary} strokeWidth={0.6} />
      <Path d={QR_PATH} fill={text} transform="translate(23 9) scale(1.75)" />
    </G>
  );
}
