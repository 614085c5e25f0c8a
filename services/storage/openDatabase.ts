import type { Database } from '@/types/Services';

import { MIGRATIONS } from './migrations';
import { runTransaction } from './transaction';

export class NewerSchemaError extends Error {
  constructor(version: number) {
    super(`user_version ${version} is above the supported version ${MIGRATIONS.length}`);
  }
}

/** Opens the connection and applies the pending migrations. Throws `NewerSchemaError`. */
export async function openDatabase(database: Database): Promise<void> {
  await database.open();
  // secure_delete overwrites deleted rows, which would otherwise stay readable in the file.
  await database.executeScript('PRAGMA secure_delete = ON; PRAGMA foreign_keys = ON');

  const [row] = await database.selectRows<{ user_version: number }>('PRAGMA user_version');
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) throw new NewerSchemaError(version);
  if (version === MIGRATIONS.length) return;

  await runTransaction(database, async () => {
    for (const migration of MIGRATIONS.slice(version)) await database.executeScript(migration);
    await database.executeScript(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
