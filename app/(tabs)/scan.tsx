import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/Button';
import { CameraUnavailable } from '@/components/camera/CameraUnavailable';
import { LiveScanner } from '@/components/camera/LiveScanner';
import { LoadingIndicator } from '@/components/common/LoadingIndicator';
import { Header } from '@/components/layout/Header';
import { ScrollScreen } from '@/components/layout/Screen';
import { NetworkChoiceSheet } from '@/components/sheets/NetworkChoiceSheet';
import { ScanResultSheet } from '@/components/sheets/ScanResultSheet';
import { useCameraPermission } from '@/hooks/useCameraPermission';
import { useScanner } from '@/hooks/useScanner';
import { useSystemSettings } from '@/hooks/useSystemSettings';

export default function ScanScreen(): ReactNode {
  const { t } = useTranslation();
  const permission = useCameraPermission();
  const openSettings = useSystemSettings();
  const [hasCameraError, setHasCameraError] = useState(false);
  const scanner = useScanner();
  const { networks } = scanner;

  return (
    <>
      {permission === 'granted' && !hasCameraError ? (
        <LiveScanner scanner={scanner} onCameraError={() => setHasCameraError(true)} />
      ) : (
        <ScrollScreen header={<Header title={t('tabs.scan')} />}>
          {permission === 'pending' && <LoadingIndicator />}
          {permission === 'denied' && (
            <CameraUnavailable
              title={t('scan.deniedTitle')}
              message={t('scan.deniedMessage')}
              action={
                <Button
                  icon="cog-outline"
                  label={t('common.openSettings')}
                  onPress={openSettings}
                />
              }
              onImportImage={scanner.importImage}
            />
          )}
          {permission === 'granted' && (
            <CameraUnavailable
              title={t('scan.cameraFailedTitle')}
              message={t('scan.cameraFailedMessage')}
              action={<Button label={t('common.retry')} onPress={() => setHasCameraError(false)} />}
              onImportImage={scanner.importImage}
            />
          )}
        </ScrollScreen>
      )}
      {networks.length > 1 ? (
        <NetworkChoiceSheet
          networks={networks}
          onChoose={scanner.openNetwork}
          onClose={scanner.clearResult}
        />
      ) : (
        networks[0] && <ScanResultSheet network={networks[0]} onClose={scanner.clearResult} />
      )}
    </>
  );
}
