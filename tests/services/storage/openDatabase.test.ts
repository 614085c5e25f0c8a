import { createFakeDatabase } from '@/dev/fakes/fakeStorage';
import { openDatabase } from '@/services/storage/openDatabase';

import { selectRows } from '../../support/store/deviceState';
import { createDevice } from '../../support/store/testDevice';

let device, database;

beforeEach(async () => {
  device = await createDevice();
  database = createFakeDatabase(device);
});

function readSchema() {
  const tables = selectRows(device, `SELECT name FROM sqlite_schema WHERE type = 'table'`);
  const [{ user_version: version }] = selectRows(device, 'PRAGMA user_version');
  return { version, tableNames: tables.map(({ name }) => name) };
}

test('creates the schema in an empty database', async () => {
  await openDatabase(database);

  expect(readSchema()).toEqual({ version: 1, tableNames: ['networks', 'codes', 'settings'] });
});

test('rolls back a migration whose last statement fails', async () => {
  device.sqlite.exec('CREATE TABLE settings (key)');

  await expect(openDatabase(database)).rejects.toThrow('table settings already exists');

  expect(readSchema()).toEqual({ version: 0, tableNames: ['settings'] });
});
