import { BACKUP_HEADER, buildBackupFile } from '@/domain/backup/backupFile';
import { toDuration } from '@/domain/duration';
import { deleteCodes, revokeCode } from '@/store/thunks/codeThunks';
import { readCodeNetwork } from '@/store/thunks/lookupThunks';
import {
  openBackup,
  pickBackupFile,
  previewRestore,
  restoreBackup,
} from '@/store/thunks/restoreThunks';

import {
  getStoredPassword,
  listReminders,
  readDeviceState,
  readStoredRecords,
} from '../support/store/deviceState';
import { ignoreDeletions, losePassword } from '../support/store/faults';
import {
  BACKUP_KEY,
  changeRouterPassword,
  createBackupFile,
  RECOVERY_KEY,
  restoreBackupFile,
  saveCode,
  saveEdit,
} from '../support/store/hostActions';
import { CABIN, LOBBY, LOFT } from '../support/store/networks';
import { launchApp } from '../support/store/testApp';

// `file` is a backup of the three codes of `app`, each on its own network.
let app, file, loftId, cabinId;

beforeEach(async () => {
  app = await launchApp();
  loftId = await saveCode(app, { ...LOFT, guestName: 'Attic', duration: toDuration(30) });
  cabinId = await saveCode(app, CABIN);
  await saveCode(app, LOBBY);
  file = await createBackupFile(app);
});

describe('pickBackupFile', () => {
  test('returns a file that has a valid header', async () => {
    app.device.pickedFile = file;

    expect(await app.dispatch(pickBackupFile())).toEqual({ ok: true, file });
  });

  test('returns null if the host cancels', async () => {
    expect(await app.dispatch(pickBackupFile())).toBeNull();
  });

  test.each([
    ['not-a-backup', () => Buffer.from('%PDF-1.7 and more')],
    ['newer-format', () => file.with(10, 2)],
    ['too-large', () => Buffer.concat([file], 32 * 1024 * 1024 + 1)],
  ])('refuses a file as %s and changes nothing', async (error, buildFile) => {
    const stateBefore = readDeviceState(app.device);
    app.device.pickedFile = buildFile();

    expect(await app.dispatch(pickBackupFile())).toEqual({ ok: false, error });
    expect(readDeviceState(app.device)).toEqual(stateBefore);
  });
});

describe('openBackup', () => {
  test.each([
    '0011-2233-4455-6677-8899-aabb-ccdd-eeff',
    '00112233445566778899AABBCCDDEEFF',
    ' 0011 2233 4455 6677\n8899 AaBb cCdD EEff ',
  ])('accepts the key spelled %j', async (keyText) => {
    expect((await app.dispatch(openBackup(file, keyText))).ok).toBe(true);
  });

  test.each([
    ['invalid-key', '0011-2233-4455-6677-8899-AABB-CCDD'],
    ['wrong-key-or-damaged', '0011-2233-4455-6677-8899-AABB-CCDD-EEF0'],
  ])('refuses a key as %s and changes nothing', async (error, keyText) => {
    await app.dispatch(deleteCodes([loftId]));
    const stateBefore = readDeviceState(app.device);

    expect(await app.dispatch(openBackup(file, keyText))).toEqual({ ok: false, error });
    expect(readDeviceState(app.device)).toEqual(stateBefore);
  });

  test('refuses a correctly encrypted file whose last record is invalid', async () => {
    const { backup } = await app.dispatch(openBackup(file, RECOVERY_KEY));
    backup.codes.at(-1).record.expiresAt = 'tomorrow';
    const content = new TextEncoder().encode(JSON.stringify(backup));
    const sealed = await app.services.cryptography.encrypt(content, BACKUP_KEY, BACKUP_HEADER);

    expect(await app.dispatch(openBackup(buildBackupFile(sealed), RECOVERY_KEY))).toEqual({
      ok: false,
      error: 'wrong-key-or-damaged',
    });
  });
});

describe('with one code deleted and one unavailable', () => {
  const SUMMARY = { addedCount: 1, repairedCount: 1, skippedCount: 1 };
  let backup;

  beforeEach(async () => {
    await app.dispatch(deleteCodes([loftId]));
    losePassword(app.device, cabinId);
    ({ backup } = await app.dispatch(openBackup(file, RECOVERY_KEY)));
  });

  test('a preview counts the codes and changes nothing', async () => {
    const stateBefore = readDeviceState(app.device);

    expect(await app.dispatch(previewRestore(backup))).toEqual(SUMMARY);
    expect(readDeviceState(app.device)).toEqual(stateBefore);
  });

  test('a restore adds the first and repairs the second', async () => {
    expect(await app.dispatch(restoreBackup(backup))).toEqual(SUMMARY);
    expect(readStoredRecords(app.device, 'codes')).toMatchObject([CABIN, LOBBY, LOFT]);
  });

  test('a restore reports progress after each password', async () => {
    const onProgress = jest.fn();

    await app.dispatch(restoreBackup(backup, onProgress));

    expect(onProgress.mock.calls.flat()).toEqual([1 / 3, 2 / 3, 1]);
  });

  test('a second restore changes nothing', async () => {
    await app.dispatch(restoreBackup(backup));
    const stateBefore = readDeviceState(app.device);

    const summary = await app.dispatch(restoreBackup(backup));

    expect(summary).toEqual({ addedCount: 0, repairedCount: 0, skippedCount: 3 });
    expect(readDeviceState(app.device)).toEqual(stateBefore);
  });
});

describe('restoreBackup', () => {
  test.each([
    ['a revocation', () => app.dispatch(revokeCode(loftId))],
    ['an edit of the credentials', () => saveEdit(app, loftId, CABIN)],
    ['a password change', () => changeRouterPassword(app, loftId, 'new-password')],
    ['a new code', () => saveCode(app, LOFT)],
  ])('does not undo %s', async (_changeName, makeChange) => {
    await makeChange();
    const stateBefore = readDeviceState(app.device);

    await restoreBackupFile(app, file);

    expect(readDeviceState(app.device)).toEqual(stateBefore);
  });

  test("repairs a network's password without counting it as a code", async () => {
    const { networkId } = app.getCode(loftId);
    losePassword(app.device, networkId);

    expect((await restoreBackupFile(app, file)).repairedCount).toBe(0);
    expect(getStoredPassword(app.device, networkId)).toBe('loft-password');
  });

  test.each([
    ['code', 'id'],
    ['network', 'networkId'],
  ])('does not repair a %s whose password changed after the backup', async (_kind, idField) => {
    const id = app.getCode(loftId)[idField];
    await changeRouterPassword(app, loftId, 'new-password');
    losePassword(app.device, id);

    await restoreBackupFile(app, file);

    expect(getStoredPassword(app.device, id)).toBeNull();
  });

  test('does not repair a code from a backup of its later version', async () => {
    const otherApp = await launchApp();
    await restoreBackupFile(otherApp, file);
    losePassword(otherApp.device, loftId);
    await saveEdit(app, loftId, CABIN);

    await restoreBackupFile(otherApp, await createBackupFile(app));

    expect(getStoredPassword(otherApp.device, loftId)).toBeNull();
  });

  test("adds a deleted code as outdated if its network's password has changed", async () => {
    await saveCode(app, LOFT);
    await changeRouterPassword(app, loftId, 'new-password');
    await app.dispatch(deleteCodes([loftId]));

    await restoreBackupFile(app, file);

    expect(getStoredPassword(app.device, app.getCode(loftId).networkId)).toBe('new-password');
    expect((await app.dispatch(readCodeNetwork(loftId))).isOutdated).toBe(true);
  });

  test('does not offer an older password to a code from a backup with a newer one', async () => {
    const newApp = await launchApp();
    newApp.device.createdIdCount = 100;
    await restoreBackupFile(newApp, file);
    await changeRouterPassword(app, loftId, 'new-password');
    const codeId = await saveCode(app, { ...LOFT, password: 'new-password' });

    await restoreBackupFile(newApp, await createBackupFile(app));

    expect(getStoredPassword(newApp.device, newApp.getCode(codeId).networkId)).toBe('new-password');
  });

  test('does not pair a code that has no password with an orphan under its id', async () => {
    losePassword(app.device, loftId);
    const fileWithoutPassword = await createBackupFile(app);
    await saveEdit(app, loftId, CABIN);
    const deleteItem = ignoreDeletions(app.services.secureStore);
    await app.dispatch(deleteCodes([loftId]));
    deleteItem.mockRestore();

    await restoreBackupFile(app, fileWithoutPassword);

    expect(await app.dispatch(readCodeNetwork(loftId))).toEqual({ kind: 'unavailable' });
  });

  test('requests the permission and schedules the reminders on a new phone', async () => {
    const newApp = await launchApp();
    newApp.device.permissions.notifications = 'undetermined';

    await restoreBackupFile(newApp, file);

    expect(listReminders(newApp.device)).toEqual([
      '2027-01-10T10:30:00.000Z Guest pass for Attic has expired',
    ]);
  });
});
