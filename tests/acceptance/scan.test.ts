import { fireEvent, screen } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { Platform } from 'react-native';

import { camera } from '@/services/device/camera';
import {
  installCodes,
  launchApp,
  listHistoryRows,
  phone,
  runEvent,
  tapControls,
} from '@/tests/support/app';
import { decodeQrCode } from '@/tests/support/decodeQrCode';
import { CAFE_PAYLOAD, LOFT } from '@/tests/support/records';

jest.mock('expo-camera', () => ({
  CameraView: () => null,
  Camera: { getCameraPermissionsAsync: jest.fn() },
}));

/** On Android, `data` is ML Kit's display text. */
const BARCODE_RESULTS = {
  ios: { type: 'qr', data: CAFE_PAYLOAD },
  android: { type: 'qr', data: 'CafeNet sunny-day-42', raw: CAFE_PAYLOAD },
};

beforeEach(() => {
  phone.services.camera = camera;
});

test('check 9: offline, a scanned code is saved under the Scanned filter', async () => {
  phone.device.isOnline = false;
  Camera.getCameraPermissionsAsync.mockResolvedValue({ granted: true, canAskAgain: true });
  await installCodes({ network: LOFT });
  await launchApp('/scan');
  await runEvent(() =>
    fireEvent(screen.UNSAFE_getByType(CameraView), 'barcodeScanned', BARCODE_RESULTS[Platform.OS]),
  );
  expect(screen.getByLabelText('Wi-Fi code found')).toHaveTextContent(
    /CafeNet.*WPA\/WPA2.*Hidden networkNo.*sunny-day-42/,
  );

  await tapControls('Save', 'Back', 'History', 'Scanned');
  expect(listHistoryRows()).toEqual(['CafeNet · Scanned · Permanent']);
});

test('check 10: without camera permission, Scan explains why and image import still works', async () => {
  Camera.getCameraPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
  phone.device.pickedImagePayloads = [CAFE_PAYLOAD];
  await launchApp('/scan');
  expect(screen.getByText(/Porchlight needs the camera/)).toBeOnTheScreen();

  await tapControls('Open system settings');
  expect(phone.device.systemSettingsOpenCount).toBe(1);

  await tapControls('Import image', 'Save');
  expect(await decodeQrCode()).toBe(CAFE_PAYLOAD);
});
