import { buildRecords, createWpaNetwork } from '@/dev/buildRecords';
import { createFakeDatabase } from '@/dev/fakes/fakeStorage';
import { openDatabase } from '@/services/storage/openDatabase';
import { readRecords, writeRecordChanges } from '@/services/storage/recordTables';

import { createDevice, START_MS } from '../../support/store/testDevice';

const records = buildRecords([{ network: createWpaNetwork('Loft', 'loft-password') }], START_MS);
const NETWORK = records.networks[0].record;
const CODE = records.codes[0].record;

let database;

beforeEach(async () => {
  database = createFakeDatabase(await createDevice());
  await openDatabase(database);
  await writeRecordChanges(database, { savedNetworks: [NETWORK], addedCodes: [CODE] });
});

test.each([
  `Chef's table's "Loft"`,
  `'); DROP TABLE codes; --`,
  '? :name $1 %_',
  'back\\slash \\u0041',
  'line\nbreak\ttab',
  '👩‍👩‍👧 喫茶店 é',
  '007',
  '1e5',
  '12345678901234567890123',
  'null',
  'true',
  '{"ssid": [1]}',
  '  spaces  ',
])('reads back the text %j unchanged from every free-text column', async (text) => {
  const network = { ...NETWORK, ssid: text, name: text };
  const code = { ...CODE, ssid: text, label: text, guestName: text };

  await writeRecordChanges(database, { savedNetworks: [network], updatedCodes: [code] });

  expect(await readRecords(database)).toEqual({ networks: [network], codes: [code] });
});

test('stores a lone surrogate as one replacement character', async () => {
  await writeRecordChanges(database, { updatedCodes: [{ ...CODE, label: 'Party \ud83c' }] });

  expect((await readRecords(database)).codes[0].label).toBe('Party \ufffd');
});

test('keeps the position of an updated code among codes with equal createdAt', async () => {
  await writeRecordChanges(database, { addedCodes: [{ ...CODE, id: '0', label: 'Second' }] });

  await writeRecordChanges(database, { updatedCodes: [{ ...CODE, label: 'First' }] });

  const { codes } = await readRecords(database);
  expect(codes.map(({ label }) => label)).toEqual(['First', 'Second']);
});

test('refuses the whole change if it deletes a network that a code links to', async () => {
  const changes = { updatedCodes: [{ ...CODE, label: 'New' }], deletedNetworkIds: [NETWORK.id] };

  await expect(writeRecordChanges(database, changes)).rejects.toThrow('FOREIGN KEY');

  expect(await readRecords(database)).toEqual({ networks: [NETWORK], codes: [CODE] });
});

test("deletes more ids than SQLite's limit of 32,766 parameters", async () => {
  const deletedCodeIds = [...Array.from({ length: 33_000 }, (_, index) => `${index}`), CODE.id];

  await writeRecordChanges(database, { deletedCodeIds });

  expect((await readRecords(database)).codes).toEqual([]);
});
