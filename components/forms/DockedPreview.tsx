import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { GradientCard } from '@/components/cards/GradientCard';
import { AppText } from '@/components/common/AppText';
import { Note } from '@/components/common/Note';
import { BottomBar } from '@/components/layout/BottomBar';
import { GAP } from '@/constants/spacing';
import { getCardGradient } from '@/domain/cardGradient';
import { joinDetails } from '@/domain/text';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';

import { DeferredQrCode } from './DeferredQrCode';
import { DraftErrorNote } from './DraftErrorNote';
import type { PreviewProps } from './LivePreview';

const QR_SIZE = 84;

/** The small preview above the keyboard. Its text scrolls, so that large text cannot cover the form. */
export function DockedPreview({
  ssid,
  details,
  payload,
  error,
  saveButton,
}: PreviewProps & { saveButton: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowScreen();
  return (
    <BottomBar>
      <View style={styles.row}>
        {!error && (
          <GradientCard gradient={getCardGradient(ssid)} style={styles.frame}>
            <DeferredQrCode payload={payload} size={QR_SIZE} />
          </GradientCard>
        )}
        <View style={[styles.fill, isNarrow ? styles.column : styles.row]}>
          <ScrollView
            keyboardShouldPersistTaps="always"
            style={[styles.text, !isNarrow && styles.fill]}
          >
            {error ? (
              <DraftErrorNote error={error} />
            ) : (
              <Note icon="check-circle" color="success" text={t('form.ready')} />
            )}
            {!error && !isNarrow && (
              <AppText size="label" color="textMuted">
                {joinDetails(ssid, details)}
              </AppText>
            )}
          </ScrollView>
          {saveButton}
        </View>
      </View>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP.medium, minHeight: QR_SIZE + 6 },
  frame: { paddingHorizontal: 3, paddingVertical: 3, borderRadius: 8 },
  column: { gap: GAP.small },
  fill: { flex: 1 },
  text: { maxHeight: QR_SIZE },
});
