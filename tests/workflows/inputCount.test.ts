import { screen } from '@testing-library/react-native';

import {
  installCodes,
  launchApp,
  listExportDestinations,
  phone,
  readExportedText,
  tapControls,
  typeText,
} from '@/tests/support/app';
import { ACTIVE_PASS, PERMANENT_CODE } from '@/tests/support/records';
import { getStoredPassword } from '@/tests/support/store/deviceState';

// Each count starts at launch and includes the tap that focuses a text field.

test('a pass for a new guest on a saved network reaches the share sheet in 6 taps', async () => {
  await installCodes(PERMANENT_CODE);
  await launchApp();
  await tapControls('CafeNet', '24 h');
  await typeText('Guest name', 'Room 4');
  await tapControls('Save', 'Share card', 'Share');

  expect(screen.getByText('Room 4')).toBeOnTheScreen();
  expect(listExportDestinations()).toEqual(['share-sheet']);
  expect(phone.tapCount).toBeLessThanOrEqual(6);
});

test('40 pasted guests reach the print dialog in 7 taps', async () => {
  const guestNames = Array.from({ length: 40 }, (_, index) => `Table ${index + 1}`);
  phone.device.clipboardText = guestNames.join('\r\n');
  await installCodes(PERMANENT_CODE);
  await launchApp();
  await tapControls(
    'CafeNet',
    '2 h',
    'Several guests',
    'Paste',
    'Save 40 passes',
    'Print',
    'Print',
  );

  expect(listExportDestinations()).toEqual(['printer']);
  expect(readExportedText().match(/Table \d+/g)).toEqual(guestNames);
  expect(phone.tapCount).toBeLessThanOrEqual(7);
});

test('a password change across 20 codes takes 7 taps', async () => {
  const codes = await installCodes(PERMANENT_CODE, ...Array(19).fill(ACTIVE_PASS));
  await launchApp();
  await tapControls('History', /Counter/, 'More actions', 'I changed the router password');
  await typeText('New password', 'winter-sun-77');
  await tapControls('Update 20 codes', 'Done');

  expect(codes.map(({ id }) => getStoredPassword(phone.device, id))).toEqual(
    Array(20).fill('winter-sun-77'),
  );
  expect(phone.tapCount).toBeLessThanOrEqual(7);
});
