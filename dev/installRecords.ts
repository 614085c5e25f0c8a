import { createStore } from '@/store';
import { requestReminderPermission, syncReminders } from '@/store/thunks/reminderThunks';
import { restoreBackup } from '@/store/thunks/restoreThunks';
import { loadApp } from '@/store/thunks/startupThunks';
import type { Backup } from '@/types/Backup';

import { createFakeServices } from './createFakeServices';
import type { FakeDevice } from './fakes/fakeDevice';

/** Writes `records` to `device` through the app's own restore. The next launch shows them. */
export async function installRecords(device: FakeDevice, records: Backup): Promise<void> {
  const { dispatch } = createStore(createFakeServices(device));
  await dispatch(loadApp());
  await dispatch(restoreBackup(records));
  await dispatch(requestReminderPermission());
  await dispatch(syncReminders());
}
