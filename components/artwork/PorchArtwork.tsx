import type { ReactNode } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { BRAND_COLORS, COLORS } from '@/constants/colors';
import { useColors } from '@/context/AppearanceContext';
import { useArtworkSize } from '@/hooks/useArtworkSize';

import { LogoPaths } from './LogoPaths';

const { primary, highlight, background } = BRAND_COLORS;
const LINE_COLOR = COLORS.light.icon;

export function PorchArtwork(): ReactNode {
  const colors = useColors();
  const size = useArtworkSize();
  return (
    <Svg aria-hidden width={size * 1.25} height={size} viewBox="0 10 280 224">
      <Path d="M62 222a118 118 0 1 1 156 0z" fill={colors.buttonBackground} />
      <Circle cx={92} cy={116} r={54} fill={background} />
      <Path d="M150 212V98a39 39 0 0 1 78 0v114z" fill={COLORS.light.surface} />
      <Path d="M157 212V98a32 32 0 0 1 64 0v114z" fill={primary} />
      <Path d="M170 118V99a19 19 0 0 1 38 0v19z" fill={highlight} />
      <Path d="M189 78v42M168 101h42" stroke={primary} strokeWidth={3} />
      <Rect x={170} y={160} width={38} height={38} rx={4} fill="#A03814" />
      <Circle cx={169} cy={141} r={4} fill={highlight} />
      <Path
        d="M92 72V58a10 10 0 0 1 10-10h12M115 40v16"
        fill="none"
        stroke={LINE_COLOR}
        strokeWidth={3.5}
        strokeLinecap="round"
      />
      <LogoPaths transform="translate(36 60) scale(1.12)" />
      <Rect x={142} y={210} width={94} height={13} rx={4} fill="#B5ABA4" />
      <Path
        d="M96 201c-15-2-21-12-20-22 12 2 19 10 20 22zM96 201c15-2 21-12 20-22-12 2-19 10-20 22zM96 200c-8-9-6-20 0-27 6 7 8 18 0 27z"
        fill="#2F7D6D"
      />
      <Path d="M82 200h28l-4 22H86z" fill={LINE_COLOR} />
      <Path
        d="M34 223h220M14 223h9M264 223h4"
        stroke={LINE_COLOR}
        strokeWidth={4}
        strokeLinecap="round"
      />
    </Svg>
  );
}
