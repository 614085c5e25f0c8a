import { fireEvent, screen } from '@testing-library/react-native';
import QrEncoder from 'qrcode';
import { AccessibilityInfo } from 'react-native';

import { setKeyboardVisible } from '@/dev/fakes/fakeDevice';
import {
  failNextCall,
  getControl,
  launchApp,
  listHistoryRows,
  phone,
  pickDateTime,
  relaunchApp,
  runEvent,
  tapControls,
  typeNetwork,
  typeText,
} from '@/tests/support/app';
import { decodeQrCode } from '@/tests/support/decodeQrCode';
import { CAFE, CAFE_PAYLOAD, HOUR_MS, MINUTE_MS, NOW_MS } from '@/tests/support/records';

const SAVE_FAILED = 'That couldn’t be saved. Please try again.';

test('prompts for the network name on an untouched form, without announcing an error', async () => {
  await launchApp();
  expect(screen.getByText('Enter the network name to see its QR code.')).toBeOnTheScreen();
  expect(getControl('Save')).toBeDisabled();
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});

test('shows an error beside its field once the host leaves the field', async () => {
  await launchApp();
  await typeText('Label', 'x'.repeat(41));
  await runEvent(() => fireEvent(screen.getByLabelText('Label'), 'blur'));
  expect(screen.getByText('Names and labels can have up to 40 characters.')).toBeOnTheScreen();
});

test('hints at a trailing space and saves it as typed', async () => {
  await launchApp();
  await typeNetwork({ ssid: 'CafeNet ', password: 'sunny-day-42' });
  expect(screen.getByText(/starts or ends with a space/)).toBeOnTheScreen();
  await tapControls('Save');
  expect(await decodeQrCode()).toBe('WIFI:T:WPA;S:CafeNet ;P:sunny-day-42;;');
});

test('has no password field for an open network', async () => {
  await launchApp();
  await tapControls('Open');
  expect(screen.queryByLabelText('Password')).toBeNull();
});

test('reveals the password for editing and masks it on request', async () => {
  await launchApp();
  await typeText('Password', 'sunny');
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  await tapControls('Hide password');
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
});

test('replaces the large preview with a docked one while the keyboard is open', async () => {
  await launchApp();
  await runEvent(() => setKeyboardVisible(phone.device, true));
  await typeNetwork(CAFE);
  expect(screen.queryByText('Live preview')).toBeNull();
  expect(await decodeQrCode()).toBe(CAFE_PAYLOAD);
  expect(getControl('Save')).toBeEnabled();
});

test('encodes for a credential, but not for a label or a guest name', async () => {
  const encode = jest.spyOn(QrEncoder, 'create');
  await launchApp();
  await typeNetwork(CAFE);
  await typeText('Label', 'Upstairs');
  await typeText('Guest name', 'Room 4');
  expect(encode.mock.calls).toEqual([[CAFE_PAYLOAD, { errorCorrectionLevel: 'M' }]]);
});

test('saves a custom duration', async () => {
  await launchApp();
  await typeNetwork(CAFE);
  await tapControls('Custom');
  await typeText('Days', '3');
  await tapControls('Hours: decrease', 'Minutes: increase', 'Done', 'Save');
  expect(screen.getByText('72:05:00')).toBeOnTheScreen();
});

test('refuses a custom duration over 30 days', async () => {
  await launchApp();
  await tapControls('Custom');
  await typeText('Days', '30');
  expect(screen.getByText('That’s too long. The limit is 30 days.')).toBeOnTheScreen();
  expect(getControl('Done')).toBeDisabled();
});

test('ends a pass at the picked time, however long the host takes to save', async () => {
  await launchApp();
  await typeNetwork(CAFE);
  await tapControls('Until…');
  await pickDateTime('2027-01-10T11:00');
  await tapControls('Done');
  jest.setSystemTime(NOW_MS + 19 * MINUTE_MS);
  await tapControls('Save');
  expect(screen.getByText('Ends Sun, Jan 10, 11:00 AM')).toBeOnTheScreen();
});

test('refuses to save a picked time that has passed in the meantime', async () => {
  await launchApp();
  await typeNetwork(CAFE);
  await tapControls('Until…');
  await pickDateTime('2027-01-08T10:00');
  await tapControls('Done');
  jest.setSystemTime(NOW_MS + HOUR_MS);
  await tapControls('Save', 'History');
  expect(screen.getByText('That’s too soon. Allow at least 5 minutes.')).toBeOnTheScreen();
  expect(listHistoryRows()).toEqual([]);
});

test('ignores a second tap on Save', async () => {
  await launchApp();
  await typeNetwork(CAFE);
  await runEvent(() => {
    fireEvent.press(getControl('Save'));
    fireEvent.press(getControl('Save'));
  });
  await tapControls('Back', 'History');
  expect(listHistoryRows()).toEqual(['CafeNet · Permanent']);
});

test('clears the draft after saving', async () => {
  await launchApp();
  await typeNetwork(CAFE);
  await tapControls('Save', 'Back');
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('');
});

test('keeps the draft and shows an error if storage fails', async () => {
  await launchApp();
  await typeNetwork(CAFE);
  failNextCall(phone.services.secureStore, 'setItem');
  await tapControls('Save');
  expect(screen.getByText(SAVE_FAILED)).toBeOnTheScreen();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('sunny-day-42');
});

test('finds a saved code in History after a restart', async () => {
  await launchApp();
  await typeNetwork(CAFE);
  await tapControls('Save');
  await relaunchApp();
  await tapControls('History', 'CafeNet · Permanent');
  expect(await decodeQrCode()).toBe(CAFE_PAYLOAD);
});
