import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  getControl,
  launchApp,
  tapControls,
  typeNetwork,
  typeText,
} from '@/tests/support/app';
import { decodeQrCode } from '@/tests/support/decodeQrCode';
import { CAFE, SECOND_MS } from '@/tests/support/records';

test('check 1: a fresh install shows the empty History with a button to Create', async () => {
  await launchApp();
  await tapControls('History');
  expect(screen.getByText('No codes yet')).toBeOnTheScreen();

  await tapControls('Create a code');
  expect(screen.getByLabelText('Network name')).toBeOnTheScreen();
});

test('check 2: the preview decodes to the typed WPA network', async () => {
  await launchApp();
  await typeText('Network name', 'CafeNet');
  await typeText('Password', 'sunny-day-42');
  expect(await decodeQrCode()).toBe('WIFI:T:WPA;S:CafeNet;P:sunny-day-42;;');
});

test('check 3: a short WPA password disables Save and shows the length error', async () => {
  await launchApp();
  await typeNetwork({ ssid: 'CafeNet', password: 'abc' });
  expect(getControl('Save')).toBeDisabled();
  expect(
    screen.getByText('A WPA password has 8 to 63 characters, or exactly 64 hex digits.'),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('img')).toBeNull();
});

test('check 4: an open hidden network has T:nopass, H:true and no P field', async () => {
  await launchApp();
  await typeNetwork(CAFE);
  await tapControls('Open', 'Hidden network');
  expect(await decodeQrCode()).toBe('WIFI:T:nopass;S:CafeNet;H:true;;');
});

test('check 5: a 30-minute pass is active and counts down from 00:30:00', async () => {
  await launchApp();
  await typeNetwork(CAFE);
  await typeText('Guest name', 'Room 4');
  await tapControls('30 min', 'Save');
  expect(screen.getByText('Room 4')).toBeOnTheScreen();
  expect(screen.getByText('Active')).toBeOnTheScreen();
  expect(screen.getByText('00:30:00')).toBeOnTheScreen();

  await advanceTime(SECOND_MS);
  expect(screen.getByText('00:29:59')).toBeOnTheScreen();
  await advanceTime(SECOND_MS);
  expect(screen.getByText('00:29:58')).toBeOnTheScreen();
});
