import { millisecondsInSecond } from 'date-fns/constants';
import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Notifications, ScheduledNotification, Unsubscribe } from '@/types/Services';

const CHANNEL_ID = 'expiry-reminders';

type NotificationData = {
  /** Stored here because iOS reports a date trigger as a time interval. */
  triggerAtMs: number;
  /** Omitted instead of null, because iOS stores the data as a property list. */
  codeId?: string;
};

function parseRequest({
  identifier,
  content,
}: ExpoNotifications.NotificationRequest): ScheduledNotification {
  const { triggerAtMs, codeId = null } = content.data as NotificationData;
  return {
    id: identifier,
    title: content.title ?? '',
    body: content.body ?? '',
    triggerAtMs,
    codeId,
  };
}

async function setChannelName(name: string): Promise<void> {
  if (Platform.OS !== 'android') return;
  await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
    name,
    importance: ExpoNotifications.AndroidImportance.HIGH,
  });
}

async function listScheduled(): Promise<ScheduledNotification[]> {
  const requests = await ExpoNotifications.getAllScheduledNotificationsAsync();
  return requests.map(parseRequest);
}

async function scheduleNotification(notification: ScheduledNotification): Promise<void> {
  const { id, title, body, triggerAtMs, codeId } = notification;
  const data: NotificationData = codeId === null ? { triggerAtMs } : { triggerAtMs, codeId };
  await ExpoNotifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data, sound: true },
    trigger: {
      type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
      // iOS truncates to whole seconds, which would deliver before `triggerAtMs`.
      date: Math.ceil(triggerAtMs / millisecondsInSecond) * millisecondsInSecond,
      channelId: CHANNEL_ID,
    },
  });
}

async function clearNotifications(): Promise<void> {
  await ExpoNotifications.cancelAllScheduledNotificationsAsync();
  await ExpoNotifications.dismissAllNotificationsAsync();
}

function subscribeToTaps(listener: (codeId: string | null) => void): Unsubscribe {
  // A tap is stored as the last response and then emitted. Reading only the stored one reports it
  // once, even if the subscription starts between those two steps.
  function reportPendingTap(): void {
    const response = ExpoNotifications.getLastNotificationResponse();
    if (!response) return;
    ExpoNotifications.clearLastNotificationResponse();
    listener(parseRequest(response.notification.request).codeId);
  }

  const subscription = ExpoNotifications.addNotificationResponseReceivedListener(reportPendingTap);
  reportPendingTap();
  return () => subscription.remove();
}

export function createNotifications(): Notifications {
  // Without a handler, nothing is shown while the app is open. Android's banner needs the sound.
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: () => ExpoNotifications.getPermissionsAsync(),
    requestPermission: () => ExpoNotifications.requestPermissionsAsync(),
    setChannelName,
    listScheduled,
    schedule: scheduleNotification,
    cancel: (id) => ExpoNotifications.cancelScheduledNotificationAsync(id),
    clear: clearNotifications,
    subscribeToTaps,
  };
}
