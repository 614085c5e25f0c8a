import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { GradientCard } from '@/components/cards/GradientCard';
import { Surface } from '@/components/cards/Surface';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Note } from '@/components/common/Note';
import { CARD_PADDING, GAP } from '@/constants/spacing';
import { useColors } from '@/context/AppearanceContext';
import { getCardGradient } from '@/domain/cardGradient';
import type { DraftErrorCode } from '@/domain/codeDraft';

import { DeferredQrCode } from './DeferredQrCode';
import { DraftErrorNote } from './DraftErrorNote';

export type PreviewProps = {
  ssid: string;
  details: string;
  payload: string;
  error: DraftErrorCode | null;
};

const QR_SIZE = 132;
const MIN_TEXT_WIDTH = 96;
/** A longer name gets smaller type, so that its words fit beside the QR code. */
const MAX_LARGE_SSID_LENGTH = 14;

export function LivePreview({ ssid, details, payload, error }: PreviewProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { fontScale } = useWindowDimensions();

  if (error) {
    return (
      <Surface style={styles.prompt}>
        <Icon name="qrcode" size={56} color={colors.controlTrack} />
        <DraftErrorNote error={error} />
      </Surface>
    );
  }
  return (
    <GradientCard gradient={getCardGradient(ssid)} style={styles.card}>
      <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
        <AppText size="label" color="onCard">
          {t('form.livePreview')}
        </AppText>
        <View>
          <AppText
            size={ssid.length > MAX_LARGE_SSID_LENGTH ? 'body' : 'heading'}
            font="bold"
            color="onCard"
          >
            {ssid}
          </AppText>
          <AppText size="label" color="onCard">
            {details}
          </AppText>
        </View>
        <Note icon="check-circle" color="onCard" text={t('form.ready')} />
      </View>
      <DeferredQrCode payload={payload} size={QR_SIZE} />
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  prompt: {
    ...CARD_PADDING,
    alignItems: 'center',
    justifyContent: 'center',
    gap: GAP.medium,
    minHeight: QR_SIZE + 2 * CARD_PADDING.paddingVertical,
  },
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: GAP.medium,
    paddingRight: CARD_PADDING.paddingVertical,
  },
  text: { flexGrow: 1, justifyContent: 'space-between', gap: GAP.small },
});
