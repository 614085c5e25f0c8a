import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { GAP } from '@/constants/spacing';
import { TEXT_SIZES } from '@/constants/typography';
import { useColors } from '@/context/AppearanceContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { IconName } from '@/types/IconName';

import { AppText } from './AppText';
import { Icon } from './Icon';

type NoteProps = { text: string; icon?: IconName; color?: ColorName; isCentered?: boolean };

/** A short remark with an icon. */
export function Note({
  text,
  icon = 'information-outline',
  color = 'textMuted',
  isCentered,
}: NoteProps): ReactNode {
  const colors = useColors();
  const lineHeight = TEXT_SIZES.label.lineHeight * useWindowDimensions().fontScale;
  return (
    <View style={[styles.note, isCentered && styles.centered]}>
      <View style={[styles.icon, { height: lineHeight }]}>
        <Icon name={icon} size={19} color={colors[color]} />
      </View>
      <AppText size="label" color={color}>
        {text}
      </AppText>
    </View>
  );
}

/** A note that the screen reader announces. */
export function ErrorNote({ text }: { text: string }): ReactNode {
  useAnnouncement(text);
  return <Note text={text} icon="alert-circle-outline" color="error" />;
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', flexShrink: 1, gap: GAP.small },
  icon: { justifyContent: 'center' },
  centered: { justifyContent: 'center' },
});
