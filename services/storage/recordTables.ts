import type { RecordChanges, Records } from '@/types/Records';
import type { SavedNetwork } from '@/types/SavedNetwork';
import type { Database } from '@/types/Services';
import type { WifiCode } from '@/types/WifiCode';

import { runTransaction } from './transaction';

/** SQLite stores a boolean as 0 or 1. */
export type Row<Value> = Omit<Value, 'hidden'> & { readonly hidden: number };

type Table<Value> = { readonly name: string; readonly columns: readonly (keyof Value & string)[] };

const NETWORKS: Table<SavedNetwork> = {
  name: 'networks',
  columns: ['id', 'name', 'ssid', 'security', 'hidden', 'createdAt', 'updatedAt', 'lastUsedAt'],
};

const CODES: Table<WifiCode> = {
  name: 'codes',
  columns: [
    'id',
    'networkId',
    'guestListId',
    'ssid',
    'security',
    'hidden',
    'label',
    'guestName',
    'source',
    'createdAt',
    'updatedAt',
    'expiresAt',
    'durationMinutes',
    'revokedAt',
    'notificationId',
  ],
};

export async function readRecords(database: Database): Promise<Records> {
  // rowid keeps the passes of a guest list, which share `createdAt`, in the order typed.
  const codeRows = await database.selectRows<Row<WifiCode>>(
    'SELECT * FROM codes ORDER BY createdAt DESC, rowid',
  );
  const networkRows = await database.selectRows<Row<SavedNetwork>>(
    'SELECT * FROM networks ORDER BY rowid',
  );
  return {
    codes: codeRows.map((row) => ({ ...row, hidden: row.hidden === 1 })),
    networks: networkRows.map((row) => ({ ...row, hidden: row.hidden === 1 })),
  };
}

/** Returns the id of every code and network that has a password. */
export async function readProtectedRecordIds(database: Database): Promise<Set<string>> {
  const rows = await database.selectRows<{ id: string }>(
    `SELECT id FROM codes WHERE security != 'nopass'
     UNION ALL SELECT id FROM networks WHERE security != 'nopass'`,
  );
  return new Set(rows.map(({ id }) => id));
}

export function writeRecordChanges(database: Database, changes: RecordChanges): Promise<void> {
  return runTransaction(database, async () => {
    await upsertRows(database, NETWORKS, changes.savedNetworks);
    await upsertRows(database, CODES, changes.addedCodes);
    await upsertRows(database, CODES, changes.updatedCodes);
    await deleteRows(database, CODES, changes.deletedCodeIds);
    await deleteRows(database, NETWORKS, changes.deletedNetworkIds);
  });
}

/** The values travel as one JSON parameter, so any number of rows takes one native call. */
async function upsertRows<Value>(
  database: Database,
  { name, columns }: Table<Value>,
  values: readonly Value[] = [],
): Promise<void> {
  if (values.length === 0) return;
  const selections = columns.map((column) => `value ->> '${column}'`);
  const assignments = columns
    .filter((column) => column !== 'id')
    .map((column) => `${column} = excluded.${column}`);
  // SQLite's parser requires a WHERE clause between SELECT and ON CONFLICT.
  await database.runStatement(
    `INSERT INTO ${name} (${columns.join()})
     SELECT ${selections.join()} FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET ${assignments.join()}`,
    [JSON.stringify(values, replaceLoneSurrogates)],
  );
}

/**
 * SQLite stores half an emoji as invalid UTF-8, which reads back as three characters. The text can
 * then exceed its length limit, and Restore would refuse every backup that contains it.
 */
function replaceLoneSurrogates(_key: string, value: unknown): unknown {
  return typeof value === 'string' ? value.replace(/[\ud800-\udfff]/gu, '\ufffd') : value;
}

async function deleteRows<Value>(
  database: Database,
  { name }: Table<Value>,
  ids: readonly string[] = [],
): Promise<void> {
  if (ids.length === 0) return;
  await database.runStatement(`DELETE FROM ${name} WHERE id IN (SELECT value FROM json_each(?))`, [
    JSON.stringify(ids),
  ]);
}
