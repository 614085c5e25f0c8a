import { buildRecords, createWpaNetwork } from '@/dev/buildRecords';

/** Friday, 9:41 in the time zone of the tests. */
export const NOW_MS = Date.parse('2027-01-08T09:41:00+01:00');
export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;

export const CAFE = createWpaNetwork('CafeNet', 'sunny-day-42');
export const CAFE_PAYLOAD = 'WIFI:T:WPA;S:CafeNet;P:sunny-day-42;;';
export const LOFT = createWpaNetwork('Harbor Loft', 'blue-anchor-27');

export const PERMANENT_CODE = { network: CAFE, label: 'Counter' };
export const ACTIVE_PASS = { network: CAFE, guestName: 'Room 4', durationMinutes: 30 };
export const EXPIRED_PASS = {
  network: CAFE,
  guestName: 'Room 2',
  durationMinutes: 30,
  ageMinutes: 60,
};
export const REVOKED_PASS = {
  network: CAFE,
  guestName: 'Room 3',
  durationMinutes: 30,
  ageMinutes: 10,
  isRevoked: true,
};

export function buildTestCode(description, overrides = {}) {
  return { ...buildRecords([description], NOW_MS).codes[0].record, ...overrides };
}
