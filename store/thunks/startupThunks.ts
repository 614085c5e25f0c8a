import { NewerSchemaError, openDatabase } from '@/services/storage/openDatabase';
import { readRecords } from '@/services/storage/recordTables';
import { readSettings } from '@/services/storage/settingsTable';
import type { Settings } from '@/types/Settings';

import type { AppThunk } from '..';
import { createMutation } from './createMutation';
import { applySettings } from '../operations/applySettings';
import { cleanUpPasswords } from '../operations/commitChanges';
import { createQueuedThunk } from '../operations/queuedThunk';
import { setRecords } from '../reducers/recordsSlice';
import { setStartupStatus } from '../reducers/startupSlice';

/** Loads the settings and records, and sets the startup status. Reads no password. */
export function loadApp(): AppThunk {
  return createMutation(async (context) => {
    const { dispatch, services } = context;
    let savedSettings: Partial<Settings> = {};
    try {
      await openDatabase(services.database);
      savedSettings = await readSettings(services.database);
      await applySettings(context, savedSettings);
      dispatch(setRecords(await readRecords(services.database)));
      dispatch(setStartupStatus('ready'));
      void dispatch(deleteStaleData());
    } catch (error) {
      services.crashReporter.record(error);
      await applySettings(context, savedSettings);
      dispatch(setStartupStatus(error instanceof NewerSchemaError ? 'newer-schema' : 'failed'));
    }
  });
}

/** Deletes the temporary files and orphaned passwords of earlier runs. */
function deleteStaleData(): AppThunk {
  return createQueuedThunk(async (context) => {
    const { fileCache, crashReporter } = context.services;
    await fileCache.clear().catch(crashReporter.record);
    await cleanUpPasswords(context);
  });
}
