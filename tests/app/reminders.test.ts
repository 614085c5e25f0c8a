import { screen } from '@testing-library/react-native';

import { tapNotification } from '@/dev/fakes/fakeDevice';
import {
  installCodes,
  launchApp,
  listHistoryRows,
  openCode,
  phone,
  runEvent,
  setAppState,
  tapControls,
  typeNetwork,
  typeText,
} from '@/tests/support/app';
import { ACTIVE_PASS, CAFE, MINUTE_MS, NOW_MS, PERMANENT_CODE } from '@/tests/support/records';

function getScheduledNotification() {
  const [notification] = phone.device.scheduledNotifications.values();
  return notification;
}

test('does not ask for the notification permission after a permanent code', async () => {
  await launchApp();
  await typeNetwork(CAFE);
  await tapControls('Save');
  expect(phone.device.permissions.notifications).toBe('undetermined');
});

test('asks for the permission after the first timed pass and schedules its reminder', async () => {
  await launchApp();
  await typeNetwork(CAFE);
  await typeText('Guest name', 'Room 4');
  await tapControls('30 min', 'Save');
  expect(getScheduledNotification()).toMatchObject({
    title: 'Guest pass for Room 4 has expired',
    triggerAtMs: Date.parse('2027-01-08T10:11:00+01:00'),
  });
});

test('schedules on foregrounding once the permission is granted in the system settings', async () => {
  phone.device.permissions.notifications = 'denied';
  await openCode(ACTIVE_PASS);
  await setAppState('background');
  phone.device.permissions.notifications = 'granted';
  await setAppState('active');
  expect(phone.device.scheduledNotifications.size).toBe(1);
});

test('opens the pass of a tapped reminder, also over an open sheet', async () => {
  await installCodes(ACTIVE_PASS);
  await launchApp();
  await tapControls('Custom');
  await runEvent(() => tapNotification(phone.device, getScheduledNotification()));
  expect(screen.getByText('Room 4')).toBeOnTheScreen();
});

test('opens the pass of the reminder that launched the app', async () => {
  await installCodes(ACTIVE_PASS);
  tapNotification(phone.device, getScheduledNotification());
  await launchApp();
  expect(screen.getByText('Room 4')).toBeOnTheScreen();
});

test('opens the Expired filter for the reminder of a guest list', async () => {
  await installCodes(PERMANENT_CODE);
  phone.device.clipboardText = 'Table 1\nTable 2';
  await launchApp();
  await tapControls('CafeNet', '30 min', 'Several guests', 'Paste', 'Save 2 passes', 'Not now');
  screen.unmount();

  jest.setSystemTime(NOW_MS + 30 * MINUTE_MS);
  tapNotification(phone.device, getScheduledNotification());
  await launchApp();
  expect(listHistoryRows()).toEqual(['CafeNet · Table 1 · Expired', 'CafeNet · Table 2 · Expired']);
});
