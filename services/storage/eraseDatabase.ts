import type { Database } from '@/types/Services';

import { runTransaction } from './transaction';

export function deleteAllRows(database: Database): Promise<void> {
  return runTransaction(database, () =>
    database.executeScript('DELETE FROM codes; DELETE FROM networks; DELETE FROM settings'),
  );
}

/** Rebuilds the file without its free pages. */
export function vacuumDatabase(database: Database): Promise<void> {
  return database.executeScript('VACUUM');
}
