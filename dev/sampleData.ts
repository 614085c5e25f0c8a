import type { Backup } from '@/types/Backup';
import { minutesInDay } from 'date-fns/constants';

import { buildRecords, createWpaNetwork } from './buildRecords';

const LOFT = createWpaNetwork('Harbor Loft', 'blue-anchor-27');
const CAFE = createWpaNetwork('CafeNet', 'sunny-day-42');
const STUDIO = createWpaNetwork('Studio 5G', 'paper-kite-88');
const HALL = { ssid: 'Garden Hall', security: 'nopass', password: null, hidden: false } as const;

/** Returns a few codes that cover every status. */
export function createSampleRecords(nowMs: number): Backup {
  return buildRecords(
    [
      { network: LOFT, guestName: 'Room 4', label: 'Upstairs', durationMinutes: 30 },
      { network: CAFE, guestName: 'Table 12', ageMinutes: 48, durationMinutes: 120 },
      { network: STUDIO, ageMinutes: 90, isScanned: true },
      { network: HALL, label: 'Front desk', ageMinutes: 200 },
      {
        network: LOFT,
        guestName: 'Room 2',
        label: 'Upstairs',
        ageMinutes: minutesInDay + 30,
        durationMinutes: 30,
      },
      {
        network: CAFE,
        guestName: 'Table 3',
        ageMinutes: 2 * minutesInDay,
        durationMinutes: 120,
        isRevoked: true,
      },
      {
        network: LOFT,
        guestName: 'Room 1',
        ageMinutes: 3 * minutesInDay,
        durationMinutes: 7 * minutesInDay,
      },
    ],
    nowMs,
  );
}
