import type { Database, SecureStore } from '@/types/Services';

import type { FakeDevice } from './fakeDevice';

/** Real SQLite, compiled to WebAssembly, with its file in memory. */
export function createFakeDatabase(device: FakeDevice): Database {
  return {
    // A new connection has no open transaction. SAVEPOINT lets ROLLBACK succeed if there was none.
    open: async () => void device.sqlite.exec('SAVEPOINT reopen; ROLLBACK'),
    executeScript: async (sql) => void device.sqlite.exec(sql),
    runStatement: async (sql, parameters) => void device.sqlite.run(sql, [...parameters]),
    async selectRows<Row>(sql: string) {
      const [{ columns, values } = { columns: [], values: [] }] = device.sqlite.exec(sql);
      return values.map(
        (row) => Object.fromEntries(columns.map((column, index) => [column, row[index]])) as Row,
      );
    },
  };
}

export function createFakeSecureStore(device: FakeDevice): SecureStore {
  return {
    getItem: async (key) => device.secureItems.get(key) ?? null,
    async setItem(key, value) {
      if (!/^[\w.-]+$/.test(key))
        throw new Error('key must contain only ASCII letters, digits and ._-');
      device.secureItems.set(key, value);
    },
    deleteItem: async (key) => void device.secureItems.delete(key),
  };
}
