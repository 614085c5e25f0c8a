import { createCrashReporter } from '@/services/crashReporter';
import type { AppInfo, Clock, CrashReporter } from '@/types/Services';

import type { FakeDevice } from './fakeDevice';

/** The real queue logic, with the queue and its destination in memory. */
export function createFakeCrashReporter(
  device: FakeDevice,
  clock: Clock,
  appInfo: AppInfo,
): CrashReporter {
  return createCrashReporter({
    clock,
    appInfo,
    storage: {
      readEvents: () => device.queuedCrashEvents,
      writeEvents: (events) => void (device.queuedCrashEvents = [...events]),
    },
    async sendEvents(events) {
      if (!device.isOnline) throw new Error('device is offline');
      device.sentCrashEvents.push(...events);
    },
  });
}
