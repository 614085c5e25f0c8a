import { createDecipheriv } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { getStoredPassword, selectRows } from '../support/store/deviceState';
import { BACKUP_KEY, createBackupFile, restoreBackupFile } from '../support/store/hostActions';
import { launchApp } from '../support/store/testApp';
import { advanceClock, createDevice } from '../support/store/testDevice';

function readFixture(fileName) {
  return readFileSync(join(__dirname, '../fixtures/version-1', fileName));
}

/** The networks, codes and passwords that both fixtures hold. */
const EXPECTED_ENTRIES = JSON.parse(readFixture('records.json'));

/** The fixtures were written at this time; at another, the reminders would differ. */
function launchAtFixtureTime(device) {
  advanceClock(device, 60);
  return launchApp(device);
}

async function launchWithFixtureDatabase() {
  const device = await createDevice(readFixture('porchlight.db'));
  device.secureItems = new Map(Object.entries(JSON.parse(readFixture('secure-store.json'))));
  return launchAtFixtureTime(device);
}

function readEntries({ device, getState }) {
  const toEntry = (record) => ({ record, password: getStoredPassword(device, record.id) });
  const { networks, codes } = getState().records;
  return { networks: networks.map(toEntry), codes: codes.map(toEntry) };
}

describe('a version-1 database', () => {
  let app;

  beforeEach(async () => {
    app = await launchWithFixtureDatabase();
  });

  test('opens with its records and passwords', () => {
    expect(readEntries(app)).toEqual(EXPECTED_ENTRIES);
  });

  test('opens with its settings', () => {
    expect(app.getState().settings).toEqual({
      language: 'de',
      appearance: 'dark',
      defaultDurationMinutes: 120,
      includePasswordOnCard: true,
      expiryReminders: true,
      crashReports: false,
    });
  });

  test('has the schema of a new database once opened', async () => {
    const readSchema = ({ device }) =>
      selectRows(device, 'SELECT name, sql FROM sqlite_schema ORDER BY name');

    expect(readSchema(app)).toEqual(readSchema(await launchApp()));
  });
});

test('a version-1 backup restores its records and passwords', async () => {
  const app = await launchAtFixtureTime(await createDevice());

  await restoreBackupFile(app, Uint8Array.from(readFixture('porchlight.backup')));

  expect(readEntries(app)).toEqual(EXPECTED_ENTRIES);
});

test('a new backup has the layout that docs/formats.md describes', async () => {
  const file = Buffer.from(await createBackupFile(await launchWithFixtureDatabase()));

  const decipher = createDecipheriv('aes-128-gcm', BACKUP_KEY, file.subarray(11, 23));
  decipher.setAAD(file.subarray(0, 11)).setAuthTag(file.subarray(-16));
  const content = Buffer.concat([decipher.update(file.subarray(23, -16)), decipher.final()]);

  expect(JSON.parse(content)).toEqual(EXPECTED_ENTRIES);
});
