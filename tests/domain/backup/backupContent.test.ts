import { buildRecords, createWpaNetwork } from '@/dev/buildRecords';
import { decodeBackup, encodeBackup } from '@/domain/backup/backupContent';

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

let backup;

beforeEach(() => {
  const network = createWpaNetwork('é'.repeat(16), ' "pass\\word" ');
  backup = buildRecords([{ network, guestName: '🏠'.repeat(40), durationMinutes: 30 }], 0);
});

const runRoundTrip = () => decodeBackup(encodeBackup(backup));

test('round-trips a backup with the longest SSID and guest name', () => {
  expect(runRoundTrip()).toEqual(backup);
});

test('accepts a backup without records', () => {
  expect(decodeBackup(Buffer.from('{"networks":[],"codes":[]}'))).toEqual({
    networks: [],
    codes: [],
  });
});

test.each(['null', '[]', '{"networks":[]}', '{"networks":[],"codes":[null]}'])(
  'refuses the content %s',
  (json) => {
    expect(() => decodeBackup(Buffer.from(json))).toThrow('missing or invalid field');
  },
);

test.each(['codes', 'networks'])('refuses %s that lack any one field', (listName) => {
  const [entry] = backup[listName];
  const { record } = entry;
  for (const fieldName of Object.keys(record)) {
    entry.record = { ...record, [fieldName]: undefined };

    expect(runRoundTrip).toThrow('missing or invalid field');
  }
});

test.each([
  ['id', 'A0000000-0000-4000-8000-000000000000'],
  ['ssid', ''],
  ['ssid', 'é'.repeat(17)],
  ['security', 'WPA2'],
  ['hidden', 1],
  ['guestName', 'a'.repeat(41)],
  ['source', 'imported'],
  ['createdAt', '2027-01-10T11:00:00+01:00'],
  ['expiresAt', '2027-02-30T10:00:00.000Z'],
  ['durationMinutes', 30.5],
])('refuses a code whose %s is %j', (fieldName, value) => {
  backup.codes[0].record[fieldName] = value;

  expect(runRoundTrip).toThrow('missing or invalid field');
});

test('refuses an empty password', () => {
  backup.codes[0].password = '';

  expect(runRoundTrip).toThrow('missing or invalid field');
});

test.each([
  ['appears twice', (code) => backup.codes.push({ record: code, password: null })],
  ["has its network's id", (code) => (code.id = code.networkId)],
  ['links to no network', (code) => (code.networkId = UNKNOWN_ID)],
  ['links to a network with another SSID', (code) => (code.ssid = 'Other')],
])('refuses a code that %s', (_defect, addDefect) => {
  addDefect(backup.codes[0].record);

  expect(runRoundTrip).toThrow('duplicate id or an invalid networkId');
});
