import { createFakeDatabase } from '@/dev/fakes/fakeStorage';
import { runTransaction } from '@/services/storage/transaction';

import { createDevice, resetConnection } from '../../support/store/testDevice';

let device, database;

beforeEach(async () => {
  device = await createDevice();
  database = createFakeDatabase(device);
  await database.executeScript('CREATE TABLE numbers (value UNIQUE)');
});

const runScript = (sql) => runTransaction(database, () => database.executeScript(sql));

test('commits its statements', async () => {
  await runScript('INSERT INTO numbers VALUES (1)');
  await resetConnection(device);

  expect(await database.selectRows('SELECT * FROM numbers')).toEqual([{ value: 1 }]);
});

test('rolls back the earlier statements when one fails', async () => {
  await expect(
    runScript('INSERT INTO numbers VALUES (1); INSERT INTO numbers VALUES (1)'),
  ).rejects.toThrow('UNIQUE constraint failed');

  expect(await database.selectRows('SELECT * FROM numbers')).toEqual([]);
});

test('rejects with the original error when SQLite has already rolled back', async () => {
  await expect(runScript('INSERT OR ROLLBACK INTO numbers VALUES (1), (1)')).rejects.toThrow(
    'UNIQUE constraint failed',
  );
});
