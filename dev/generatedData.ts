import type { Backup } from '@/types/Backup';

import { buildRecords, createWpaNetwork, type CodeDescription } from './buildRecords';

const VENUES = [
  'Harbor Loft',
  'Café Olé',
  'Gästehaus Süd',
  'Studio',
  'Pousada São João',
  'Cowork North',
  '喫茶店',
];
const GUEST_KINDS = [
  'Room',
  'Table',
  'Habitación',
  'Bühne',
  'Suite',
  'Desk',
  'Équipe',
  'Booth',
  'Cabin',
];
const LABELS = [
  undefined,
  'Upstairs',
  'Terrasse côté mer',
  undefined,
  'Conference day',
  'Front desk',
];
const DURATIONS_MINUTES = [undefined, 30, 120, 1440, 4320, 43_200];
const CODES_PER_NETWORK = 50;

/** Returns `codeCount` varied codes, newest first. Apart from the ids, equal seeds give equal records. */
export function generateRecords(codeCount: number, nowMs: number, seed: number = 1): Backup {
  const getRandomInteger = createRandomIntegerGenerator(seed);
  const pickItem = <Item>(items: readonly Item[]): Item =>
    items[getRandomInteger(items.length)] as Item;

  const networks = Array.from(
    { length: Math.ceil(codeCount / CODES_PER_NETWORK) + 2 },
    (_, index) =>
      createWpaNetwork(`${pickItem(VENUES)} ${index + 1}`, `guest-key-${getRandomInteger(1e6)}`),
  );
  const descriptions = Array.from({ length: codeCount }, (_, index): CodeDescription => ({
    network: pickItem(networks),
    guestName: `${pickItem(GUEST_KINDS)} ${index + 1}`,
    label: pickItem(LABELS),
    ageMinutes: index * 20,
    durationMinutes: pickItem(DURATIONS_MINUTES),
    isRevoked: getRandomInteger(12) === 0,
    isScanned: getRandomInteger(20) === 0,
  }));
  return buildRecords(descriptions, nowMs);
}

/** The Park–Miller generator. The returned function gives an integer from 0 to `limit` - 1. */
function createRandomIntegerGenerator(seed: number): (limit: number) => number {
  let state = seed;
  return (limit) => {
    state = (state * 48_271) % 2_147_483_647;
    return state % limit;
  };
}
