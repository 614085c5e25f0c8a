import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { Icon } from '@/components/common/Icon';
import { BRAND_COLORS } from '@/constants/colors';
import { useColors } from '@/context/AppearanceContext';
import { useArtworkSize } from '@/hooks/useArtworkSize';
import type { IconName } from '@/types/IconName';

/** An illustration of `icon` in a scanner frame. */
export function IconArtwork({ icon }: { icon: IconName }): ReactNode {
  const colors = useColors();
  const size = useArtworkSize();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Circle cx={50} cy={50} r={50} fill={colors.buttonBackground} />
        <Rect x={29} y={29} width={42} height={42} rx={7} fill={BRAND_COLORS.background} />
        <Path
          d="M21 33v-6a6 6 0 0 1 6-6h6M67 21h6a6 6 0 0 1 6 6v6M79 67v6a6 6 0 0 1-6 6h-6M33 79h-6a6 6 0 0 1-6-6v-6"
          fill="none"
          stroke={colors.icon}
          strokeWidth={2.6}
          strokeLinecap="round"
        />
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.icon]}>
        <Icon name={icon} size={size * 0.27} color={BRAND_COLORS.primary} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { alignItems: 'center', justifyContent: 'center' },
});
