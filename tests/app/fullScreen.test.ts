import { screen } from '@testing-library/react-native';

import { openCode, phone, setAppState, tapControls } from '@/tests/support/app';
import { decodeQrCode } from '@/tests/support/decodeQrCode';
import { ACTIVE_PASS, CAFE_PAYLOAD } from '@/tests/support/records';

beforeEach(async () => {
  await openCode(ACTIVE_PASS);
  await tapControls('Full screen');
});

test('shows only the QR code, at maximum brightness', async () => {
  expect(await decodeQrCode()).toBe(CAFE_PAYLOAD);
  expect(screen.queryByText('CafeNet')).toBeNull();
  expect(phone.device.isPresenting).toBe(true);
});

test('restores the brightness on exit', async () => {
  await tapControls('Close');
  expect(phone.device.isPresenting).toBe(false);
});

test('restores the brightness for as long as the app is inactive', async () => {
  await setAppState('inactive');
  expect(phone.device.isPresenting).toBe(false);
  await setAppState('active');
  expect(phone.device.isPresenting).toBe(true);
});
