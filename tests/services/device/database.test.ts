import { openDatabaseAsync } from 'expo-sqlite';

import { createDatabase } from '@/services/device/database';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

function mockNextConnection(rows = []) {
  const connection = {
    execAsync: jest.fn(),
    runAsync: jest.fn(),
    getAllAsync: async () => rows,
    closeAsync: jest
      .fn()
      .mockResolvedValueOnce()
      .mockRejectedValue(new Error('Access to closed resource')),
  };
  openDatabaseAsync.mockResolvedValueOnce(connection);
  return connection;
}

async function createOpenDatabase(rows = []) {
  const connection = mockNextConnection(rows);
  const database = createDatabase();
  await database.open();
  return { database, connection };
}

test('opens porchlight.db in the default directory', async () => {
  await createOpenDatabase();

  expect(openDatabaseAsync).toHaveBeenLastCalledWith('porchlight.db');
});

test('rejects a query before the connection is open', async () => {
  await expect(createDatabase().selectRows('SELECT 1')).rejects.toThrow('not open');
});

test('runs a script with execAsync, which accepts several statements', async () => {
  const { database, connection } = await createOpenDatabase();

  await database.executeScript('DELETE FROM codes; VACUUM');

  expect(connection.execAsync.mock.calls).toEqual([['DELETE FROM codes; VACUUM']]);
});

test('binds the parameters of a statement', async () => {
  const { database, connection } = await createOpenDatabase();

  await database.runStatement('INSERT INTO t VALUES (?, ?, ?)', ["Joe's", 30, null]);

  expect(connection.runAsync).toHaveBeenCalledWith('INSERT INTO t VALUES (?, ?, ?)', [
    "Joe's",
    30,
    null,
  ]);
});

test('rejects if a statement fails', async () => {
  const { database, connection } = await createOpenDatabase();
  connection.runAsync.mockRejectedValue(new Error('database or disk is full'));

  await expect(database.runStatement('DELETE FROM codes', [])).rejects.toThrow('disk is full');
});

test('returns the selected rows', async () => {
  const { database } = await createOpenDatabase([{ ssid: 'CafeNet' }]);

  expect(await database.selectRows('SELECT ssid FROM codes')).toEqual([{ ssid: 'CafeNet' }]);
});

test('closes the previous connection when opened again', async () => {
  const { database, connection } = await createOpenDatabase();
  mockNextConnection();

  await database.open();

  expect(connection.closeAsync).toHaveBeenCalledTimes(1);
});

test('opens after an attempt to reopen has failed', async () => {
  const { database } = await createOpenDatabase();
  openDatabaseAsync.mockRejectedValueOnce(new Error('unable to open database file'));
  await expect(database.open()).rejects.toThrow('unable to open');
  mockNextConnection([{ ssid: 'CafeNet' }]);

  await database.open();

  expect(await database.selectRows('SELECT ssid FROM codes')).toEqual([{ ssid: 'CafeNet' }]);
});
