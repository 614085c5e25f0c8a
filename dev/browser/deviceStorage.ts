import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';
import type { SqlJsStatic } from 'sql.js';

import { createFakeDevice, type FakeDevice } from '../fakes/fakeDevice';

const DATABASE_KEY = 'porchlight.database';
const STATE_KEY = 'porchlight.device';

/** Returns the device of the previous page load, or a new one. It is saved whenever the page hides. */
export function loadPersistentDevice(sql: SqlJsStatic): FakeDevice {
  const device = createFakeDevice(new sql.Database(readItem(DATABASE_KEY)));
  const stateBytes = readItem(STATE_KEY);
  if (stateBytes) {
    const state = JSON.parse(strFromU8(stateBytes));
    Object.assign(device, state, {
      secureItems: new Map(state.secureItems),
      scheduledNotifications: new Map(state.scheduledNotifications),
    });
  }
  document.addEventListener('visibilitychange', () => document.hidden && saveDevice(device));
  return device;
}

function saveDevice(device: FakeDevice): void {
  const state = {
    secureItems: [...device.secureItems],
    scheduledNotifications: [...device.scheduledNotifications],
    queuedCrashEvents: device.queuedCrashEvents,
    permissions: device.permissions,
    clockOffsetMs: device.clockOffsetMs,
  };
  writeItem(DATABASE_KEY, device.sqlite.export());
  writeItem(STATE_KEY, strToU8(JSON.stringify(state)));
}

// Only synchronous storage works while a page unloads. Compression fits 10,000 codes into its quota.
function writeItem(key: string, bytes: Uint8Array): void {
  localStorage.setItem(key, strFromU8(deflateSync(bytes, { level: 1 }), true));
}

function readItem(key: string): Uint8Array | null {
  const item = localStorage.getItem(key);
  return item === null ? null : inflateSync(strToU8(item, true));
}
