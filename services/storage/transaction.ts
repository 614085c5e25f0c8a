import type { Database } from '@/types/Services';

/** Commits the statements of `writeRows` together, or none of them. */
export async function runTransaction(
  database: Database,
  writeRows: () => Promise<void>,
): Promise<void> {
  try {
    await database.executeScript('BEGIN');
    await writeRows();
    await database.executeScript('COMMIT');
  } catch (error) {
    // ROLLBACK fails if SQLite has already rolled back, as it does when the disk is full.
    await database.executeScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
