import type { Notifications } from '@/types/Services';

import type { FakeDevice } from './fakeDevice';
import { createFakePermission } from './fakePermission';

export function createFakeNotifications(device: FakeDevice): Notifications {
  return {
    ...createFakePermission(device, 'notifications'),
    setChannelName: () => Promise.resolve(),
    listScheduled: async () => [...device.scheduledNotifications.values()],
    schedule: async (notification) =>
      void device.scheduledNotifications.set(notification.id, notification),
    cancel: async (id) => void device.scheduledNotifications.delete(id),
    clear: async () => device.scheduledNotifications.clear(),
    subscribeToTaps(listener) {
      function reportTap(): void {
        const notification = device.tappedNotification;
        device.tappedNotification = null;
        if (notification) listener(notification.codeId);
      }
      reportTap();
      return device.notificationTaps.subscribe(reportTap);
    },
  };
}
