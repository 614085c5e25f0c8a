import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { IconButton } from '@/components/buttons/IconButton';
import { QrCode } from '@/components/common/QrCode';
import { RouteCodeLoader } from '@/components/detail/RouteCodeLoader';
import { Header } from '@/components/layout/Header';
import { QR_COLORS } from '@/constants/colors';
import { buildWifiPayload } from '@/domain/wifiPayload';
import { closeScreen } from '@/hooks/navigation';
import { usePresentationMode } from '@/hooks/usePresentationMode';
import type { Size } from '@/types/Services';
import type { WifiNetwork } from '@/types/WifiNetwork';

export default function FullScreenCodeScreen(): ReactNode {
  return <RouteCodeLoader renderScreen={({ network }) => <FullScreenCode network={network} />} />;
}

function FullScreenCode({ network }: { network: WifiNetwork }): ReactNode {
  const { t } = useTranslation();
  const [area, setArea] = useState<Size>(useWindowDimensions());
  usePresentationMode();
  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar style="dark" />
      <Header
        leading={<IconButton icon="close" label={t('common.close')} onPress={closeScreen} />}
      />
      <View style={styles.area} onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}>
        <QrCode payload={buildWifiPayload(network)} size={Math.min(area.width, area.height)} />
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: QR_COLORS.background },
  area: { flex: 1, justifyContent: 'center', marginBottom: 64 },
});
