import { millisecondsInMinute } from 'date-fns/constants';
import initSqlJs from 'sql.js';

import { createFakeDevice } from '@/dev/fakes/fakeDevice';
import { createFakeDatabase } from '@/dev/fakes/fakeStorage';

/** The time on a new device. Only `advanceClock` changes it. */
export const START_MS = Date.parse('2027-01-10T10:00:00.000Z');

/** Returns a device that allows notifications. Without `databaseFile`, its database is empty. */
export async function createDevice(databaseFile?) {
  const device = createFakeDevice(await openConnection(databaseFile));
  device.permissions.notifications = 'granted';
  return { ...device, createdIdCount: 0 };
}

/** Returns an independent device with the same rows, secure items and notifications. */
export async function copyDevice(device) {
  return {
    ...(await createDevice(device.sqlite.export())),
    secureItems: new Map(device.secureItems),
    scheduledNotifications: new Map(device.scheduledNotifications),
    createdIdCount: device.createdIdCount,
  };
}

/** Discards what ends with the app's process: an open transaction and the connection's pragmas. */
export async function resetConnection(device) {
  const { sqlite } = device;
  await createFakeDatabase(device).open();
  device.sqlite = await openConnection(sqlite.export());
  sqlite.close();
}

export function advanceClock(device, minutes) {
  device.clockOffsetMs += minutes * millisecondsInMinute;
}

async function openConnection(databaseFile) {
  const { Database } = await initSqlJs();
  return new Database(databaseFile);
}
