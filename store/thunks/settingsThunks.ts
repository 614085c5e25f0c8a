import { deleteAllRows, vacuumDatabase } from '@/services/storage/eraseDatabase';
import { deleteOrphanedPasswords } from '@/services/storage/passwordStore';
import { writeSetting } from '@/services/storage/settingsTable';
import type { ProgressListener } from '@/types/Progress';
import type { Settings } from '@/types/Settings';

import type { AppThunk } from '..';
import { createMutation } from './createMutation';
import { applySettings } from '../operations/applySettings';
import { resetDraft, setGuestListText } from '../reducers/formSlice';
import { resetHistory } from '../reducers/historySlice';
import { NO_RECORDS, setRecords } from '../reducers/recordsSlice';

export function changeSetting<Key extends keyof Settings>(
  key: Key,
  value: Settings[Key],
): AppThunk {
  return createMutation(async (context) => {
    await writeSetting(context.services.database, key, value);
    await applySettings(context, { ...context.getState().settings, [key]: value });
  });
}

export function deleteAllData(onProgress?: ProgressListener): AppThunk {
  return createMutation(async (context) => {
    const { dispatch, services } = context;
    await deleteAllRows(services.database);
    dispatch(setRecords(NO_RECORDS));
    dispatch(resetDraft());
    dispatch(setGuestListText(''));
    dispatch(resetHistory('all'));
    await applySettings(context, {});

    await runEveryStep([
      () => deleteOrphanedPasswords(services.secureStore, services.database, onProgress),
      () => services.notifications.clear(),
      () => services.fileCache.clear(),
      () => services.crashReporter.clear(),
      () => vacuumDatabase(services.database),
    ]);
  });
}

/** Continues after a failed step, then throws the first error. */
async function runEveryStep(steps: readonly (() => Promise<void> | void)[]): Promise<void> {
  const errors: unknown[] = [];
  for (const runStep of steps) {
    try {
      await runStep();
    } catch (error) {
      errors.push(error);
    }
  }
  if (errors.length > 0) throw errors[0];
}
