import { screen } from '@testing-library/react-native';

import { getControl, installCodes, launchApp, tapControls, typeText } from '@/tests/support/app';
import { decodeQrCode } from '@/tests/support/decodeQrCode';
import {
  ACTIVE_PASS,
  CAFE_PAYLOAD,
  EXPIRED_PASS,
  LOFT,
  PERMANENT_CODE,
  REVOKED_PASS,
} from '@/tests/support/records';

const NEW_PAYLOAD = 'WIFI:T:WPA;S:CafeNet;P:winter-sun-77;;';

beforeEach(async () => {
  await installCodes(EXPIRED_PASS, ACTIVE_PASS, PERMANENT_CODE, REVOKED_PASS, { network: LOFT });
  await launchApp('/history');
  await tapControls(/Room 2/, 'I changed the router password');
  await typeText('New password', 'winter-sun-77');
});

test('preselects the permanent and active codes of the network', () => {
  const labels = screen
    .getAllByRole('checkbox', { checked: true })
    .map(({ props }) => props.accessibilityLabel);
  expect(labels).toEqual(['Room 4', 'Counter']);
});

test('refuses an invalid password', async () => {
  await typeText('New password', 'short');
  expect(getControl('Update 2 codes')).toBeDisabled();
});

test('reminds the host to share the updated codes again', async () => {
  await tapControls('Update 2 codes');
  expect(
    screen.getByText(/^2 codes now have the new password. Share or print them again/),
  ).toBeOnTheScreen();
});

test('leaves an expired pass with the old password and says that it no longer works', async () => {
  await tapControls('Update 2 codes', 'Done');
  expect(await decodeQrCode()).toBe(CAFE_PAYLOAD);
  expect(screen.getByText('This pass no longer works')).toBeOnTheScreen();
  expect(screen.queryByText('This code has an old password')).toBeNull();
});

test('flags an unchecked code and updates it in one tap', async () => {
  await tapControls(
    'Counter',
    'Update 1 code',
    'Done',
    'Back',
    /Counter/,
    'Use the current password',
  );
  expect(await decodeQrCode()).toBe(NEW_PAYLOAD);
});

test('flags an old pass once it is extended', async () => {
  await tapControls('Update 2 codes', 'Done', 'Extend', 'Extend');
  expect(screen.getByText('This code has an old password')).toBeOnTheScreen();
});

test('starts a new pass from an old one with the new password', async () => {
  await tapControls('Update 2 codes', 'Done', 'More actions', 'New pass for this network');
  expect(await decodeQrCode()).toBe(NEW_PAYLOAD);
});
