import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import {
  advanceTime,
  failNextCall,
  installCodes,
  launchApp,
  phone,
  runEvent,
  scanPayload,
  setAppState,
  tapControls,
} from '@/tests/support/app';
import { decodeQrCode } from '@/tests/support/decodeQrCode';
import { ACTIVE_PASS, CAFE_PAYLOAD, PERMANENT_CODE, SECOND_MS } from '@/tests/support/records';

describe('camera', () => {
  beforeEach(() => launchApp('/scan'));

  test('asks for the permission on first open', () => {
    expect(phone.device.permissions.camera).toBe('granted');
  });

  test('stops on another tab', async () => {
    expect(phone.device.viewfinder).not.toBeNull();
    await tapControls('History');
    expect(phone.device.viewfinder).toBeNull();
  });

  test('stops in the background', async () => {
    await setAppState('background');
    expect(phone.device.viewfinder).toBeNull();
  });

  test('switches the torch on', async () => {
    await tapControls('Flashlight');
    expect(phone.device.viewfinder.isTorchOn).toBe(true);
  });

  test('offers Retry if it does not start', async () => {
    await runEvent(() => phone.device.viewfinder.onError());
    await tapControls('Retry');
    expect(phone.device.viewfinder).not.toBeNull();
  });

  test('opens one sheet for many callbacks', async () => {
    const { onScan } = phone.device.viewfinder;
    await runEvent(() => [CAFE_PAYLOAD, CAFE_PAYLOAD, CAFE_PAYLOAD].forEach(onScan));
    await scanPayload(CAFE_PAYLOAD);
    expect(screen.getAllByText('Wi-Fi code found', { includeHiddenElements: true })).toHaveLength(
      1,
    );
    expect(phone.device.hapticSignals).toEqual(['success']);
  });

  test('reopens a discarded code only after a delay', async () => {
    await scanPayload(CAFE_PAYLOAD);
    await advanceTime(10 * SECOND_MS);
    await tapControls('Discard');
    await scanPayload(CAFE_PAYLOAD);
    expect(screen.queryByText('Wi-Fi code found')).toBeNull();

    await advanceTime(3 * SECOND_MS);
    await scanPayload(CAFE_PAYLOAD);
    expect(screen.getByText('Wi-Fi code found')).toBeOnTheScreen();
  });

  test.each([
    ['https://example.com', 'Not a Wi-Fi code'],
    ['WIFI:T:nopass;;', 'This Wi-Fi code has no network name'],
    [`WIFI:S:${'x'.repeat(33)};;`, 'The network name in this code is too long'],
    ['WIFI:T:WPA;S:CafeNet;;', 'This Wi-Fi code is missing its password'],
    [
      'WIFI:T:WPA2-EAP;S:CafeNet;;',
      'This code uses enterprise or unknown security, which isn’t supported',
    ],
  ])('shows and announces why it rejects %s', async (payload, expectedMessage) => {
    await scanPayload(payload);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(expectedMessage);
  });

  test('keeps scanning after a rejected code', async () => {
    await scanPayload('https://example.com');
    await scanPayload(CAFE_PAYLOAD);
    expect(screen.getByText('Wi-Fi code found')).toBeOnTheScreen();
  });
});

test('prompts only once if the host refuses and the system would ask again', async () => {
  const requestPermission = jest
    .spyOn(phone.services.camera, 'requestPermission')
    .mockResolvedValue({ granted: false, canAskAgain: true });
  await launchApp('/scan');
  await tapControls('History', 'Scan');
  expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
  expect(requestPermission).toHaveBeenCalledTimes(1);
});

test('starts the camera after the permission is granted in the system settings', async () => {
  phone.device.permissions.camera = 'denied';
  await launchApp('/scan');
  await setAppState('background');
  phone.device.permissions.camera = 'granted';
  await setAppState('active');
  expect(phone.device.viewfinder).not.toBeNull();
});

test('opens the permanent code for a duplicate', async () => {
  await installCodes(ACTIVE_PASS, { ...PERMANENT_CODE, ageMinutes: 60 });
  await launchApp('/scan');
  await scanPayload(CAFE_PAYLOAD);
  expect(screen.getByText('Already saved')).toBeOnTheScreen();
  expect(screen.getByText('WPA/WPA2 · Counter')).toBeOnTheScreen();
});

describe('image import', () => {
  beforeEach(() => launchApp('/scan'));

  test('lets the host choose among several Wi-Fi codes', async () => {
    phone.device.pickedImagePayloads = [CAFE_PAYLOAD, 'WIFI:T:nopass;S:CafeNet Guest;;'];
    await tapControls('Import image', 'CafeNet Guest', 'Save');
    expect(await decodeQrCode()).toBe('WIFI:T:nopass;S:CafeNet Guest;;');
  });

  test.each([
    [[], 'No QR code found in this image'],
    [['https://example.com'], 'The QR code in this image is not a Wi-Fi code'],
    [['https://example.com', 'WIFI:T:WPA;S:CafeNet;;'], 'This Wi-Fi code is missing its password'],
  ])('names the cause for an image with the payloads %j', async (payloads, expectedMessage) => {
    phone.device.pickedImagePayloads = payloads;
    await tapControls('Import image');
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('reports an unreadable image', async () => {
    failNextCall(phone.services.imageScanner, 'scanPickedImage');
    await tapControls('Import image');
    expect(screen.getByText(/This image couldn’t be read/)).toBeOnTheScreen();
  });
});
