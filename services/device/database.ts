import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { Database } from '@/types/Services';

const DATABASE_FILE_NAME = 'porchlight.db';

export function createDatabase(): Database {
  let connection: SQLiteDatabase | null = null;

  function getConnection(): SQLiteDatabase {
    if (connection === null) throw new Error('database connection is not open');
    return connection;
  }

  return {
    async open() {
      const previousConnection = connection;
      // If a step below fails, the next call must not close the same connection again.
      connection = null;
      await previousConnection?.closeAsync();
      connection = await openDatabaseAsync(DATABASE_FILE_NAME);
    },
    async executeScript(sql) {
      await getConnection().execAsync(sql);
    },
    async runStatement(sql, parameters) {
      await getConnection().runAsync(sql, [...parameters]);
    },
    async selectRows(sql) {
      return getConnection().getAllAsync(sql);
    },
  };
}
