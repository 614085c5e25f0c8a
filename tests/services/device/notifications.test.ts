import { createNotifications } from '@/services/device/notifications';

import { describePlatform, platform as mockPlatform } from './platformTests';

let mockSystem;

jest.mock('expo-notifications', () => {
  function getDeliveryTime({ type, date }) {
    if (type !== 'date') return 'immediately';
    return mockPlatform === 'ios' ? Math.floor(date / 1000) * 1000 : date;
  }

  return {
    AndroidImportance: { HIGH: 6 },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    // Android 13 reports this before the first prompt.
    getPermissionsAsync: async () => ({ status: 'denied', granted: false, canAskAgain: true }),
    requestPermissionsAsync: async () => ({ status: 'granted', granted: true, canAskAgain: true }),
    setNotificationHandler: (handler) => (mockSystem.handler = handler),
    setNotificationChannelAsync: async (id, channel) => (mockSystem.channels[id] = channel),
    async scheduleNotificationAsync({ identifier, content, trigger }) {
      const deliveryTime = getDeliveryTime(trigger);
      mockSystem.pending.set(identifier, {
        identifier,
        content,
        deliveryTime,
        channelId: trigger.channelId,
      });
    },
    getAllScheduledNotificationsAsync: async () => [...mockSystem.pending.values()],
    cancelScheduledNotificationAsync: async (id) => mockSystem.pending.delete(id),
    cancelAllScheduledNotificationsAsync: async () => mockSystem.pending.clear(),
    dismissAllNotificationsAsync: async () => (mockSystem.deliveredCount = 0),
    getLastNotificationResponse: () => mockSystem.lastResponse,
    clearLastNotificationResponse: () => (mockSystem.lastResponse = null),
    addNotificationResponseReceivedListener(listener) {
      mockSystem.listeners.add(listener);
      return { remove: () => mockSystem.listeners.delete(listener) };
    },
  };
});

const REMINDER = {
  id: 'reminder-1',
  title: 'Guest pass for Room 4 has expired',
  body: 'The guest may still be connected.',
  triggerAtMs: 1_800_000_000_250,
  codeId: 'code-1',
};
const GROUP_REMINDER = { ...REMINDER, id: 'reminder-2', codeId: null };

let notifications;

beforeEach(() => {
  mockSystem = { channels: {}, pending: new Map(), listeners: new Set(), lastResponse: null };
  notifications = createNotifications();
});

test('reads the permission without prompting', async () => {
  expect(await notifications.getPermission()).toMatchObject({ granted: false, canAskAgain: true });
});

test('returns the answer to the permission prompt', async () => {
  expect(await notifications.requestPermission()).toMatchObject({ granted: true });
});

test('shows a banner with sound while the app is open', async () => {
  expect(await mockSystem.handler.handleNotification()).toEqual({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  });
});

describe('scheduling', () => {
  test('delivers at the first whole second after the trigger time', async () => {
    await notifications.schedule(REMINDER);

    expect(mockSystem.pending.get('reminder-1').deliveryTime).toBe(1_800_000_001_000);
  });

  test('lists the values that were scheduled', async () => {
    await notifications.schedule(REMINDER);
    await notifications.schedule(GROUP_REMINDER);

    expect(await notifications.listScheduled()).toEqual([REMINDER, GROUP_REMINDER]);
  });

  test('stores no null in the data of a group reminder', async () => {
    await notifications.schedule(GROUP_REMINDER);

    expect(mockSystem.pending.get('reminder-2').content.data).toStrictEqual({
      triggerAtMs: 1_800_000_000_250,
    });
  });

  test('replaces a notification that has the same id', async () => {
    await notifications.schedule(REMINDER);
    await notifications.schedule({ ...REMINDER, title: 'Gastzugang abgelaufen' });

    expect(await notifications.listScheduled()).toMatchObject([{ title: 'Gastzugang abgelaufen' }]);
  });

  test('cancels only the given notification', async () => {
    await notifications.schedule(REMINDER);
    await notifications.schedule(GROUP_REMINDER);

    await notifications.cancel('reminder-1');

    expect(await notifications.listScheduled()).toMatchObject([{ id: 'reminder-2' }]);
  });

  test('clears pending notifications', async () => {
    await notifications.schedule(REMINDER);

    await notifications.clear();

    expect(await notifications.listScheduled()).toEqual([]);
  });

  test('clears delivered notifications', async () => {
    mockSystem.deliveredCount = 2;

    await notifications.clear();

    expect(mockSystem.deliveredCount).toBe(0);
  });
});

describe('taps', () => {
  const listener = jest.fn();

  async function storeResponse(reminder) {
    await notifications.schedule(reminder);
    mockSystem.lastResponse = { notification: { request: mockSystem.pending.get(reminder.id) } };
    return mockSystem.lastResponse;
  }

  function emitResponse(response) {
    mockSystem.listeners.forEach((responseListener) => responseListener(response));
  }

  async function tapReminder(reminder) {
    emitResponse(await storeResponse(reminder));
  }

  beforeEach(() => listener.mockClear());

  test('reports the code id of each tap, also for a repeated identifier', async () => {
    notifications.subscribeToTaps(listener);

    await tapReminder(REMINDER);
    await tapReminder(REMINDER);

    expect(listener.mock.calls).toEqual([['code-1'], ['code-1']]);
  });

  test('reports null for a group reminder', async () => {
    notifications.subscribeToTaps(listener);

    await tapReminder(GROUP_REMINDER);

    expect(listener.mock.calls).toEqual([[null]]);
  });

  test('reports the tap that launched the app to the first subscription only', async () => {
    await tapReminder(REMINDER);

    notifications.subscribeToTaps(listener);
    notifications.subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([['code-1']]);
  });

  test('reports a tap once if its event arrives just after subscribing', async () => {
    const response = await storeResponse(REMINDER);

    notifications.subscribeToTaps(listener);
    emitResponse(response);

    expect(listener.mock.calls).toEqual([['code-1']]);
  });

  test('reports nothing after unsubscribing', async () => {
    const unsubscribe = notifications.subscribeToTaps(listener);

    unsubscribe();
    await tapReminder(REMINDER);

    expect(listener).not.toHaveBeenCalled();
  });
});

describePlatform('android', () => {
  test('schedules on the named high-importance channel', async () => {
    await notifications.setChannelName('Expiry reminders');
    await notifications.schedule(REMINDER);

    const { channelId } = mockSystem.pending.get('reminder-1');
    expect(mockSystem.channels[channelId]).toEqual({ name: 'Expiry reminders', importance: 6 });
  });
});

describePlatform('ios', () => {
  test('creates no channel', async () => {
    await notifications.setChannelName('Expiry reminders');

    expect(mockSystem.channels).toEqual({});
  });
});
