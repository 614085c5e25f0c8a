import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/buttons/ActionButton';
import { GAP } from '@/constants/spacing';

export function ExportActions({
  codeId,
  onSaveQrCode,
}: {
  codeId: string;
  onSaveQrCode: () => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <ActionButton
        icon="fullscreen"
        label={t('detail.fullScreen')}
        onPress={() => router.navigate(`/code/${codeId}/full-screen`)}
      />
      <ActionButton
        icon="share-variant-outline"
        label={t('detail.shareCard')}
        onPress={() => router.navigate(`/code/${codeId}/card`)}
      />
      <ActionButton icon="tray-arrow-down" label={t('detail.saveQr')} onPress={onSaveQrCode} />
      <ActionButton
        icon="printer-outline"
        label={t('common.print')}
        onPress={() => router.navigate({ pathname: '/print', params: { codeId } })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP.small },
});
