import {
  fillField,
  locateApp,
  locateByRole,
  openApp,
  pressControl,
} from '@/dev/automation/appPage';
import { exportFile } from '@/dev/automation/devPanel';

import { launchApp } from './support/browser';
import { decodeQrCodes } from './support/decodeQrCodes';
import { pickFile } from './support/files';
import { createPass, TYPICAL_PASS } from './support/passes';

async function createBackup(page) {
  await openApp(page, '/settings');
  await pressControl(page, 'button', 'Back up');
  const recoveryKey = await locateApp(page)
    .getByText(/^([\dA-F]{4}-?){8}$/)
    .innerText();
  await pressControl(page, 'checkbox', 'I have stored this key');
  const file = await exportFile(page, 'Share backup file');
  await pressControl(page, 'button', 'Back');
  return { file, recoveryKey };
}

async function deleteAllData(page) {
  await pressControl(page, 'button', 'Delete all data');
  await pressControl(page, 'button', 'Delete everything');
  await pressControl(page, 'tab', 'History');
  await locateByRole(page, 'heading', 'No codes yet').waitFor();
}

async function restoreBackup(page, { file, recoveryKey }) {
  await pressControl(page, 'tab', 'Settings');
  await pressControl(page, 'button', 'Restore');
  await pickFile(page, 'Choose backup file', file);
  await fillField(page, 'Recovery key', recoveryKey);
  await pressControl(page, 'button', 'Open backup');
  await pressControl(page, 'button', 'Restore now');
  await pressControl(page, 'button', 'Done');
}

test('a backup restores a scannable pass after all data was deleted', async () => {
  const page = await launchApp();
  await createPass(page, TYPICAL_PASS);
  const backup = await createBackup(page);
  await deleteAllData(page);

  await restoreBackup(page, backup);

  await pressControl(page, 'button', 'CafeNet · Room 4 · Active');
  const screenshot = await locateByRole(page, 'img', 'Wi-Fi QR code').screenshot();
  expect(await decodeQrCodes(screenshot)).toEqual(['WIFI:T:WPA;S:CafeNet;P:sunny-day-42;;']);
});
