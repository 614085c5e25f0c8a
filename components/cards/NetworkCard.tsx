import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { IconCircle } from '@/components/common/IconCircle';
import { StatusBadge } from '@/components/common/StatusBadge';
import { GAP } from '@/constants/spacing';
import { useColors } from '@/context/AppearanceContext';
import { getCardGradient } from '@/domain/cardGradient';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import type { IconName } from '@/types/IconName';
import type { CodeStatus } from '@/types/WifiCode';

import { GradientCard } from './GradientCard';

type NetworkCardProps = {
  ssid: string;
  details: string;
  /** Shows a badge, and makes the card grey if the pass has ended. */
  status?: CodeStatus;
  icon?: IconName;
  /** Replaces the icon. */
  leading?: ReactNode;
  /** Follows `details`, on the same line if both fit. */
  trailing?: ReactNode;
  /** Content below the heading row. */
  children?: ReactNode;
};

export const NETWORK_ICON_SIZE = 38;
const MIN_NAME_WIDTH = 96;

/** A card in the network's gradient, headed by its name. */
export function NetworkCard({
  ssid,
  details,
  status,
  icon = 'wifi',
  leading,
  trailing,
  children,
}: NetworkCardProps): ReactNode {
  const colors = useColors();
  const isNarrow = useIsNarrowScreen();
  const { fontScale } = useWindowDimensions();
  const gradient = getCardGradient(ssid, status);
  const iconCircle = !isNarrow && (
    <IconCircle
      icon={icon}
      diameter={NETWORK_ICON_SIZE}
      color={gradient[0]}
      backgroundColor={colors.onCard}
    />
  );
  return (
    <GradientCard gradient={gradient} style={styles.card}>
      <View style={styles.heading}>
        {leading ?? iconCircle}
        <View style={styles.lines}>
          <View style={styles.line}>
            <AppText
              size="subheading"
              font="bold"
              color="onCard"
              style={{ flexGrow: 1, flexBasis: MIN_NAME_WIDTH * fontScale }}
            >
              {ssid}
            </AppText>
            {status && <StatusBadge status={status} />}
          </View>
          <View style={styles.line}>
            {details !== '' && (
              <AppText size="label" color="onCard">
                {details}
              </AppText>
            )}
            {trailing}
          </View>
        </View>
      </View>
      {children}
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: GAP.medium },
  heading: { flexDirection: 'row', alignItems: 'center', gap: GAP.medium },
  lines: { flex: 1, gap: 2 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    columnGap: GAP.small,
    rowGap: 2,
  },
});
