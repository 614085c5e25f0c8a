import { fireEvent, render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';

import { camera } from '@/services/device/camera';

import { createBarcode } from './barcodeFixtures';

jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  Camera: {
    getCameraPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
    requestCameraPermissionsAsync: async () => ({ granted: true, canAskAgain: true }),
  },
}));

function renderViewfinder(isTorchOn = false) {
  const handlers = { onScan: jest.fn(), onError: jest.fn() };
  render(<camera.Viewfinder isTorchOn={isTorchOn} {...handlers} />);
  return { cameraView: screen.UNSAFE_getByType(CameraView), ...handlers };
}

test('reads the permission without prompting', async () => {
  expect(await camera.getPermission()).toEqual({ granted: false, canAskAgain: true });
});

test('returns the answer to the permission prompt', async () => {
  expect(await camera.requestPermission()).toEqual({ granted: true, canAskAgain: true });
});

test('reports the encoded payload of a scanned code', () => {
  const { cameraView, onScan } = renderViewfinder();

  fireEvent(cameraView, 'barcodeScanned', createBarcode('WIFI:T:WPA;S:CafeNet;P:sunny-day-42;;'));

  expect(onScan.mock.calls).toEqual([['WIFI:T:WPA;S:CafeNet;P:sunny-day-42;;']]);
});

test('ignores a code that holds no text', () => {
  const { cameraView, onScan } = renderViewfinder();

  fireEvent(cameraView, 'barcodeScanned', createBarcode(null));

  expect(onScan).not.toHaveBeenCalled();
});

test('scans only QR codes', () => {
  expect(renderViewfinder().cameraView).toHaveProp('barcodeScannerSettings', {
    barcodeTypes: ['qr'],
  });
});

test('switches the torch on', () => {
  expect(renderViewfinder(true).cameraView).toHaveProp('enableTorch', true);
});

test('reports a camera that cannot start', () => {
  const { cameraView, onError } = renderViewfinder();

  fireEvent(cameraView, 'mountError', { message: 'Camera is in use' });

  expect(onError).toHaveBeenCalledTimes(1);
});
