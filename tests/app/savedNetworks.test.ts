import { screen } from '@testing-library/react-native';

import { createWpaNetwork } from '@/dev/buildRecords';
import {
  deleteStoredPassword,
  installCodes,
  launchApp,
  listControls,
  openCode,
  tapControls,
  typeText,
} from '@/tests/support/app';
import { decodeQrCode } from '@/tests/support/decodeQrCode';
import { CAFE, CAFE_PAYLOAD, EXPIRED_PASS, LOFT, PERMANENT_CODE } from '@/tests/support/records';

const OTHER_CAFE = createWpaNetwork('CafeNet', 'rainy-day-17');

test('fills the SSID, security, password and hidden flag in one tap', async () => {
  await installCodes({
    network: { ssid: 'Workshop', security: 'WEP', password: 'lathe', hidden: true },
  });
  await launchApp();
  await tapControls('Workshop');
  expect(await decodeQrCode()).toBe('WIFI:T:WEP;S:Workshop;P:lathe;H:true;;');
});

test('lists the most recently used network first', async () => {
  await installCodes({ network: CAFE, ageMinutes: 20 }, { network: LOFT, ageMinutes: 10 });
  await launchApp();
  await tapControls('CafeNet', 'Save', 'Back');
  expect(listControls(/CafeNet|Harbor Loft/).map(({ props }) => props.accessibilityLabel)).toEqual([
    'CafeNet',
    'Harbor Loft',
  ]);
});

test('numbers the chips of two networks with the same SSID', async () => {
  await installCodes({ network: CAFE, ageMinutes: 10 }, { network: OTHER_CAFE });
  await launchApp();
  await tapControls('CafeNet (2)');
  expect(await decodeQrCode()).toBe('WIFI:T:WPA;S:CafeNet;P:rainy-day-17;;');
});

test('renames the chip of a network, but not its SSID', async () => {
  await openCode(PERMANENT_CODE);
  await tapControls('More actions', 'Rename network');
  await typeText('Your name for this network', 'Beach house');
  await tapControls('Save', 'Back', 'Beach house');
  expect(await decodeQrCode()).toBe(CAFE_PAYLOAD);
});

test('starts a new pass for the network of a code', async () => {
  await installCodes(EXPIRED_PASS);
  await launchApp('/history');
  await tapControls(/Room 2/, 'More actions', 'New pass for this network');
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('sunny-day-42');
});

test('asks for the password of a network whose password is unreadable', async () => {
  const [code] = await installCodes(PERMANENT_CODE, { network: LOFT });
  deleteStoredPassword(code.networkId);
  await launchApp();
  await tapControls('Harbor Loft', 'CafeNet');
  expect(screen.getByText(/This network’s password can’t be read/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('');
});

test('tells two networks with the same SSID apart in History and on Code Detail', async () => {
  await installCodes({ network: CAFE, ageMinutes: 10 }, { network: OTHER_CAFE });
  await launchApp('/history');
  await tapControls('CafeNet · CafeNet (2) · Permanent');
  expect(screen.getByText('WPA/WPA2 · CafeNet (2)')).toBeOnTheScreen();
});
