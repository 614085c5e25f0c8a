import { type BarcodeScanningResult, CameraView, Camera as ExpoCamera } from 'expo-camera';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Camera, ViewfinderProps } from '@/types/Services';

import { getBarcodePayload } from './barcodePayload';

function Viewfinder({ isTorchOn, onScan, onError }: ViewfinderProps): ReactNode {
  function handleBarcode(barcode: BarcodeScanningResult): void {
    const payload = getBarcodePayload(barcode);
    if (payload !== null) onScan(payload);
  }

  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={handleBarcode}
      onMountError={onError}
    />
  );
}

export const camera: Camera = {
  getPermission: () => ExpoCamera.getCameraPermissionsAsync(),
  requestPermission: () => ExpoCamera.requestCameraPermissionsAsync(),
  Viewfinder,
};
