import {
  deleteOrphanedPasswords,
  writePasswords,
  type PasswordEntry,
} from '@/services/storage/passwordStore';
import { writeRecordChanges } from '@/services/storage/recordTables';
import type { ProgressListener } from '@/types/Progress';
import type { RecordChanges } from '@/types/Records';

import type { TaskContext } from './queuedThunk';
import { changeRecords } from '../reducers/recordsSlice';

/** Writes `changes` to the database, then to the store. */
export async function commitChanges(
  { dispatch, services }: TaskContext,
  changes: RecordChanges,
): Promise<void> {
  await writeRecordChanges(services.database, changes);
  dispatch(changeRecords(changes));
}

/** Writes `passwords` before the rows, so that a new row never lacks its password. */
export async function commitWithPasswords(
  context: TaskContext,
  changes: RecordChanges,
  passwords: readonly PasswordEntry[],
  onProgress?: ProgressListener,
): Promise<void> {
  try {
    await writePasswords(context.services.secureStore, passwords, onProgress);
    await commitChanges(context, changes);
  } catch (error) {
    await cleanUpPasswords(context);
    throw error;
  }
}

/** Deletes the passwords that no row needs. Never rejects: the next launch tries again. */
export async function cleanUpPasswords({ services }: TaskContext): Promise<void> {
  await deleteOrphanedPasswords(services.secureStore, services.database).catch(
    services.crashReporter.record,
  );
}
