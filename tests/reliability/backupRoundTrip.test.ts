import { generateRecords } from '@/dev/generatedData';
import { restoreBackup } from '@/store/thunks/restoreThunks';

import { getStoredPassword, readDeviceState } from '../support/store/deviceState';
import { createBackupFile, restoreBackupFile } from '../support/store/hostActions';
import { launchApp, relaunchApp } from '../support/store/testApp';
import { START_MS } from '../support/store/testDevice';

describe('a backup of 1,000 codes, restored on a new phone', () => {
  const generated = generateRecords(1000, START_MS);
  let oldApp, newApp, summary;

  beforeAll(async () => {
    oldApp = await launchApp();
    await oldApp.dispatch(restoreBackup(generated));
    const file = await createBackupFile(oldApp);

    newApp = await launchApp();
    summary = await restoreBackupFile(newApp, file);
    newApp = await relaunchApp(newApp);
  });

  const toEntry = (record) => ({ record, password: getStoredPassword(newApp.device, record.id) });

  test('reports every code as added', () => {
    expect(summary).toEqual({ addedCount: 1000, repairedCount: 0, skippedCount: 0 });
  });

  test('has every code with its password, in the same order', () => {
    const { codes } = newApp.getState().records;

    expect(codes.map((code) => toEntry({ ...code, notificationId: null }))).toEqual(
      generated.codes,
    );
  });

  test('has every network with its password', () => {
    expect(newApp.getState().records.networks.map(toEntry)).toEqual(generated.networks);
  });

  test("equals the old phone's rows, secure store and reminders", () => {
    expect(readDeviceState(newApp.device)).toEqual(readDeviceState(oldApp.device));
  });
});
