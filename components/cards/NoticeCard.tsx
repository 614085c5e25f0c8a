import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { CARD_PADDING, GAP } from '@/constants/spacing';
import { useColors } from '@/context/AppearanceContext';
import type { IconName } from '@/types/IconName';

import { Surface } from './Surface';

type NoticeCardProps = { icon: IconName; title: string; message: string; children?: ReactNode };

export function NoticeCard({ icon, title, message, children }: NoticeCardProps): ReactNode {
  const colors = useColors();
  return (
    <Surface style={styles.card}>
      <View style={styles.heading}>
        <Icon name={icon} color={colors.accent} />
        <AppText role="heading" font="bold">
          {title}
        </AppText>
      </View>
      <AppText size="label" color="textMuted">
        {message}
      </AppText>
      {children}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { ...CARD_PADDING, gap: GAP.small },
  heading: { flexDirection: 'row', alignItems: 'center', gap: GAP.small },
});
