import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { IconCircle } from '@/components/common/IconCircle';
import { GAP } from '@/constants/spacing';
import { useColors } from '@/context/AppearanceContext';
import { getCardGradient } from '@/domain/cardGradient';
import type { IconName } from '@/types/IconName';
import type { CodeStatus } from '@/types/WifiCode';

import { GradientCard } from './GradientCard';

type NetworkCardProps = {
  ssid: string;
  details: string;
  status?: CodeStatus;
  icon?: IconName;
  /** Replaces the icon. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Content below the heading row. */
  children?: ReactNode;
};

export const NETWORK_ICON_SIZE = 38;
const MIN_TEXT_WIDTH = 96;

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
  const { fontScale } = useWindowDimensions();
  const gradient = getCardGradient(ssid, status);
  return (
    <GradientCard gradient={gradient} style={styles.card}>
      <View style={styles.heading}>
        {leading ?? (
          <IconCircle
            icon={icon}
            diameter={NETWORK_ICON_SIZE}
            color={gradient[0]}
            backgroundColor={colors.onCard}
          />
        )}
        <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <AppText size="subheading" font="bold" color="onCard">
            {ssid}
          </AppText>
          {details !== '' && (
            <AppText size="label" color="onCard">
              {details}
            </AppText>
          )}
        </View>
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
      {children}
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 10,
    rowGap: GAP.tiny,
  },
  text: { flexGrow: 1, flexShrink: 1 },
  trailing: { alignItems: 'flex-end', gap: GAP.tiny, maxWidth: '100%' },
});
