import { createBackup } from '@/store/thunks/backupThunks';

import { losePassword } from '../support/store/faults';
import { BACKUP_KEY, createBackupFile, saveCode } from '../support/store/hostActions';
import { LOBBY, LOFT } from '../support/store/networks';
import { launchApp } from '../support/store/testApp';

let app, codeId;

beforeEach(async () => {
  app = await launchApp();
  codeId = await saveCode(app, { ...LOFT, guestName: 'Attic Suite' });
});

test('writes one file, named after the local time', async () => {
  await app.dispatch(createBackup(BACKUP_KEY));

  expect([...app.device.cachedFiles.keys()]).toEqual([
    'file:///cache/porchlight-2027-01-10-1100.backup',
  ]);
});

test('writes no plain text', async () => {
  const file = await createBackupFile(app);

  expect(Buffer.from(file).toString('latin1')).not.toMatch(/loft-password|Attic Suite|"ssid"/);
});

test('counts a code without its password as unreadable, but not an open one', async () => {
  await saveCode(app, LOFT);
  await saveCode(app, LOBBY);
  losePassword(app.device, codeId);

  expect((await app.dispatch(createBackup(BACKUP_KEY))).unreadableCodeCount).toBe(1);
});

test('writes no file that is too large to restore', async () => {
  const sealedContent = new Uint8Array(32 * 1024 * 1024);
  jest.spyOn(app.services.cryptography, 'encrypt').mockResolvedValue(sealedContent);

  await expect(app.dispatch(createBackup(BACKUP_KEY))).rejects.toThrow('the limit is 33554432');

  expect([...app.device.cachedFiles.keys()]).toEqual([]);
});
