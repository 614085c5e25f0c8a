import { screen, within } from '@testing-library/react-native';

import {
  installCodes,
  launchApp,
  listExportDestinations,
  listHistoryRows,
  openCode,
  phone,
  tapControls,
} from '@/tests/support/app';
import { decodeQrCode } from '@/tests/support/decodeQrCode';
import { ACTIVE_PASS, CAFE, CAFE_PAYLOAD, MINUTE_MS, NOW_MS } from '@/tests/support/records';

test('check 6: after the clock moves 31 minutes, the pass is expired and listed as such', async () => {
  await openCode(ACTIVE_PASS);
  await tapControls('Back');
  jest.setSystemTime(NOW_MS + 31 * MINUTE_MS);

  await tapControls('History', 'Expired');
  expect(listHistoryRows()).toEqual(['CafeNet · Room 4 · Expired']);
  await tapControls('CafeNet · Room 4 · Expired');
  expect(screen.getByText('Expired')).toBeOnTheScreen();
});

test('check 7: revoking shows the badge and the password note, and cancels the reminder', async () => {
  await openCode(ACTIVE_PASS);
  expect(phone.device.scheduledNotifications.size).toBe(1);

  await tapControls('Revoke', 'Revoke');
  expect(screen.getByText('Revoked')).toBeOnTheScreen();
  expect(
    screen.getByText(/Changing your router password is the only true cutoff/),
  ).toBeOnTheScreen();
  expect(phone.device.scheduledNotifications.size).toBe(0);
});

test('check 8: the shared card has the QR code, guest, network and expiry, but no password text', async () => {
  const capturePng = jest.spyOn(phone.services.viewCapture, 'capturePng');
  await openCode(ACTIVE_PASS);
  await tapControls('Share card', 'Share');

  const [capturedView] = capturePng.mock.lastCall;
  const card = within(screen.UNSAFE_root.find((element) => element.instance === capturedView));
  expect(await decodeQrCode(card.getByRole('img'))).toBe(CAFE_PAYLOAD);
  expect(card.getByText('Room 4')).toBeOnTheScreen();
  expect(card.getByText('CafeNet')).toBeOnTheScreen();
  expect(card.getByText('January 8, 2027, 10:11 AM (UTC+1)')).toBeOnTheScreen();
  expect(card.queryByText(/sunny-day-42/)).toBeNull();
  expect(listExportDestinations()).toEqual(['share-sheet']);
});

test('check 11: deleting 3 of 5 codes leaves 2 and removes the 3 passwords', async () => {
  const codes = await installCodes(
    ...[1, 2, 3, 4, 5].map((number) => ({ network: CAFE, guestName: `Room ${number}` })),
  );
  await launchApp('/history');
  await tapControls('Select', /Room 1/, /Room 3/, /Room 5/, 'Delete (3)', 'Delete');

  expect(listHistoryRows()).toEqual([
    'CafeNet · Room 2 · Permanent',
    'CafeNet · Room 4 · Permanent',
  ]);
  expect(codes.map(({ id }) => phone.device.secureItems.has(`password.${id}`))).toEqual([
    false,
    true,
    false,
    true,
    false,
  ]);
});
