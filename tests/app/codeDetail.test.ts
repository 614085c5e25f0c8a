import { screen } from '@testing-library/react-native';
import QrCodeSvg from 'react-native-qrcode-svg';

import {
  advanceTime,
  deleteStoredPassword,
  failNextCall,
  getControl,
  installCodes,
  launchApp,
  listControls,
  openCode,
  phone,
  pickDateTime,
  setAppState,
  tapControls,
} from '@/tests/support/app';
import { decodeQrCode } from '@/tests/support/decodeQrCode';
import {
  ACTIVE_PASS,
  CAFE_PAYLOAD,
  EXPIRED_PASS,
  HOUR_MS,
  MINUTE_MS,
  NOW_MS,
  PERMANENT_CODE,
  REVOKED_PASS,
  SECOND_MS,
} from '@/tests/support/records';

test('masks the password until the host reveals it', async () => {
  await openCode(ACTIVE_PASS);
  expect(screen.queryByText('sunny-day-42')).toBeNull();
  await tapControls('Show password');
  expect(screen.getByText('sunny-day-42')).toBeOnTheScreen();
});

test('copies the password', async () => {
  await openCode(ACTIVE_PASS);
  await tapControls('Copy password');
  expect(phone.device.clipboardText).toBe('sunny-day-42');
});

test('changes to Expired when the countdown reaches zero', async () => {
  await openCode(ACTIVE_PASS);
  jest.setSystemTime(NOW_MS + 30 * MINUTE_MS - SECOND_MS);
  await advanceTime(SECOND_MS);
  expect(screen.getByText('00:00:00')).toBeOnTheScreen();
  expect(screen.getByText('Expired')).toBeOnTheScreen();
  expect(screen.getByText('Room 4 may still be connected')).toBeOnTheScreen();
});

test('recomputes the status on foregrounding', async () => {
  await openCode(ACTIVE_PASS);
  await setAppState('background');
  jest.setSystemTime(NOW_MS + HOUR_MS);
  await setAppState('active');
  expect(screen.getByText('Expired')).toBeOnTheScreen();
});

test('stops the countdown timer in the background', async () => {
  await openCode(ACTIVE_PASS);
  await setAppState('background');
  await advanceTime(5 * SECOND_MS);
  expect(screen.getByText('00:30:00')).toBeOnTheScreen();
});

test('does not re-render the QR code on a countdown tick', async () => {
  await openCode(ACTIVE_PASS);
  const propsBeforeTick = screen.UNSAFE_getByType(QrCodeSvg).props;
  await advanceTime(SECOND_MS);
  expect(screen.getByText('00:29:59')).toBeOnTheScreen();
  expect(screen.UNSAFE_getByType(QrCodeSvg).props).toBe(propsBeforeTick);
});

test('shows the resulting expiry before extending', async () => {
  await openCode(ACTIVE_PASS);
  await tapControls('Extend', '2 h');
  expect(screen.getByText('Ends today, 12:11 PM')).toBeOnTheScreen();
});

test('offers every duration but None for an extension', async () => {
  await openCode(ACTIVE_PASS);
  await tapControls('Extend');
  expect(screen.getByLabelText('Duration')).toHaveTextContent('30 min2 h24 hCustomUntil…');
});

test.each([
  ['an active pass from its expiry', ACTIVE_PASS, '02:30:00'],
  ['an expired pass from the current time', EXPIRED_PASS, '02:00:00'],
])('extends %s', async (_title, pass, expectedCountdown) => {
  await openCode(pass);
  await tapControls('Extend', '2 h', 'Extend');
  expect(screen.getByText(expectedCountdown)).toBeOnTheScreen();
});

test('measures the range of an extension from the current expiry', async () => {
  await openCode(ACTIVE_PASS);
  await tapControls('Extend', 'Until…');
  await pickDateTime('2027-01-08T10:15');
  expect(screen.getByText(/^Add at least 5 minutes to the current end/)).toBeOnTheScreen();
  expect(getControl('Done')).toBeDisabled();
  await pickDateTime('2027-01-08T10:16');
  await tapControls('Done', 'Extend');
  expect(screen.getByText('00:35:00')).toBeOnTheScreen();
});

test.each([
  ['permanent', PERMANENT_CODE, ['Revoke']],
  ['expired', EXPIRED_PASS, ['Extend', 'Revoke']],
  ['revoked', REVOKED_PASS, []],
])(
  'offers only the allowed actions on a code that is %s',
  async (_status, description, expectedLabels) => {
    await openCode(description);
    expect(listControls(/^(Extend|Revoke)$/).map(({ props }) => props.accessibilityLabel)).toEqual(
      expectedLabels,
    );
  },
);

test('repeats the limitation note in the revoke dialog', async () => {
  await openCode(ACTIVE_PASS);
  await tapControls('Revoke');
  expect(screen.getByLabelText('Revoke this pass?')).toHaveTextContent(/the only true cutoff/);
});

test('keeps the pass active if the host cancels revoking', async () => {
  await openCode(ACTIVE_PASS);
  await tapControls('Revoke', 'Cancel');
  expect(screen.getByText('Active')).toBeOnTheScreen();
});

test('deletes the code after a confirmation', async () => {
  await openCode(ACTIVE_PASS);
  await tapControls('More actions', 'Delete', 'Delete', 'History');
  expect(screen.getByText('No codes yet')).toBeOnTheScreen();
});

test.each([
  '/code/1',
  '/code/1/edit',
  '/code/1/card',
  '/code/1/full-screen',
  '/print?codeId=1',
  '/network/1/password',
])('offers a way back from the unknown id in %s', async (url) => {
  await launchApp(url);
  expect(screen.getByText('This code was deleted')).toBeOnTheScreen();
  await tapControls('Back to History');
  expect(screen.getByText('No codes yet')).toBeOnTheScreen();
});

test.each(['', '/card', '/full-screen'])(
  'shows no QR code on /code/[id]%s if the password is unreadable',
  async (subroute) => {
    const [code] = await installCodes(ACTIVE_PASS);
    deleteStoredPassword(code.id);
    await launchApp(`/code/${code.id}${subroute}`);
    expect(screen.getByText('Code unavailable')).toBeOnTheScreen();
    expect(screen.queryByRole('img')).toBeNull();
  },
);

test('recovers from a failed password read on Retry', async () => {
  await installCodes(ACTIVE_PASS);
  await launchApp('/history');
  failNextCall(phone.services.secureStore, 'getItem');
  await tapControls(/Room 4/, 'Retry');
  expect(await decodeQrCode()).toBe(CAFE_PAYLOAD);
});
