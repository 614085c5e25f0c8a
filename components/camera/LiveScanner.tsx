import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/buttons/IconButton';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { SCANNER_COLORS } from '@/constants/colors';
import { useColors } from '@/context/AppearanceContext';
import { useServices } from '@/context/ServicesContext';
import { useIsScreenActive } from '@/hooks/useIsActive';
import { useLiveScan } from '@/hooks/useLiveScan';
import type { Scanner } from '@/hooks/useScanner';

import { ScannerFrame } from './ScannerFrame';

type LiveScannerProps = { scanner: Scanner; onCameraError: () => void };

export function LiveScanner({ scanner, onCameraError }: LiveScannerProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { Viewfinder } = useServices().camera;
  const isActive = useIsScreenActive();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const { error, handlePayload } = useLiveScan(scanner.isBusy || !isActive, scanner.openNetwork);
  // Resets the torch, so that it is off when the screen becomes active again.
  if (isTorchOn && !isActive) setIsTorchOn(false);

  return (
    <Screen>
      <View style={[StyleSheet.absoluteFill, styles.viewfinder]}>
        {isActive && (
          <Viewfinder isTorchOn={isTorchOn} onScan={handlePayload} onError={onCameraError} />
        )}
        {isActive && <StatusBar style="light" />}
        <LinearGradient colors={[SCANNER_COLORS.scrim, 'transparent']} style={styles.titleScrim} />
      </View>
      <Header title={t('tabs.scan')} titleColor="onCard">
        <IconButton
          icon="flashlight"
          label={t('scan.torch')}
          isOn={isTorchOn}
          color={isTorchOn ? SCANNER_COLORS.onDetected : colors.onCard}
          backgroundColor={isTorchOn ? SCANNER_COLORS.detected : SCANNER_COLORS.scrim}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
        <IconButton
          icon="image-outline"
          label={t('scan.importImage')}
          color={colors.onCard}
          backgroundColor={SCANNER_COLORS.scrim}
          onPress={scanner.importImage}
        />
      </Header>
      <ScannerFrame
        detectedSsid={scanner.networks.length === 1 ? scanner.networks[0]?.ssid : undefined}
        error={error}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewfinder: { backgroundColor: SCANNER_COLORS.background },
  titleScrim: { position: 'absolute', top: 0, left: 0, right: 0, height: 160 },
});
