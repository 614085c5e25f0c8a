import { screen } from '@testing-library/react-native';

import {
  getControl,
  installCodes,
  launchApp,
  phone,
  relaunchApp,
  tapControls,
} from '@/tests/support/app';
import { ACTIVE_PASS } from '@/tests/support/records';

test.each([
  [['nl', 'fr', 'en'], 'Historique'],
  [['ja'], 'History'],
])('picks the language for a device set to %j', async (languageCodes, expectedTabLabel) => {
  phone.device.languageCodes = languageCodes;
  await launchApp();
  expect(getControl(expectedTabLabel)).toBeOnTheScreen();
});

test('keeps the chosen language after a restart', async () => {
  await launchApp('/settings');
  await tapControls('Language', 'Italiano');
  await relaunchApp();
  expect(getControl('Cronologia')).toBeOnTheScreen();
});

test('applies the dark appearance', async () => {
  await launchApp('/settings');
  await tapControls('Appearance', 'Dark');
  expect(screen.getByText('Appearance')).toHaveStyle({ color: '#FFFFFF' });
  expect(phone.device.appearance).toBe('dark');
});

test('preselects the default duration on Create', async () => {
  await launchApp();
  await tapControls('Settings', 'Default duration', '2 h', 'Create');
  expect(getControl('2 h')).toBeChecked();
});

test('puts the password text on cards by default once the host asks for it', async () => {
  await installCodes(ACTIVE_PASS);
  await launchApp('/settings');
  await tapControls('Include password on cards', 'History', /Room 4/, 'Share card');
  expect(screen.getByText('sunny-day-42')).toBeOnTheScreen();
});

test('cancels the reminders when their toggle goes off', async () => {
  await installCodes(ACTIVE_PASS);
  await launchApp('/settings');
  await tapControls('Expiry reminders');
  expect(phone.device.scheduledNotifications.size).toBe(0);
});

test('links to the system settings while notifications are denied', async () => {
  phone.device.permissions.notifications = 'denied';
  await launchApp('/settings');
  await tapControls('Notifications off in system settings');
  expect(phone.device.systemSettingsOpenCount).toBe(1);
});

test('does not call notifications off before the first prompt', async () => {
  await launchApp('/settings');
  expect(screen.queryByText('Notifications off in system settings')).toBeNull();
});

test('composes a mail to the support address', async () => {
  await launchApp('/settings');
  await tapControls('Contact support');
  expect(phone.device.composedMessages).toEqual([
    { recipient: 'support@porchlight.example', subject: 'Porchlight 1.0.0-dev support' },
  ]);
});

test('offers to copy the support address if there is no mail app', async () => {
  phone.device.hasMailApp = false;
  await launchApp('/settings');
  await tapControls('Contact support', 'Copy address');
  expect(phone.device.clipboardText).toBe('support@porchlight.example');
});

test('states the limitation in About', async () => {
  await launchApp('/settings');
  await tapControls('About');
  expect(screen.getByText(/the only true cutoff/)).toBeOnTheScreen();
});

test('returns to the state of a fresh install after Delete all data', async () => {
  await installCodes(ACTIVE_PASS);
  await launchApp();
  await tapControls(
    'CafeNet',
    'Settings',
    'Include password on cards',
    'Delete all data',
    'Delete everything',
  );
  expect(getControl('Include password on cards')).not.toBeChecked();
  await tapControls('History', 'Create a code');
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('');
});
