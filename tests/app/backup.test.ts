import { act, screen } from '@testing-library/react-native';

import {
  advanceTime,
  deleteStoredPassword,
  getControl,
  installCodes,
  launchApp,
  listHistoryRows,
  phone,
  tapControls,
  typeText,
} from '@/tests/support/app';
import { ACTIVE_PASS, EXPIRED_PASS, LOFT, PERMANENT_CODE } from '@/tests/support/records';

/** Web Crypto runs on a thread that fake timers do not control, so the tap waits for its result. */
async function tapAndWaitFor(label, methodName) {
  const spy = jest.spyOn(phone.services.cryptography, methodName);
  await tapControls(label);
  await act(() => Promise.allSettled(spy.mock.results.map(({ value }) => value)));
  await advanceTime(0);
}

/** Backs up the phone, makes the file the next one picked, and returns its recovery key. */
async function createBackupFile() {
  await launchApp('/backup');
  const recoveryKey = screen.getByText(/^([\dA-F]{4}[-\s]){7}[\dA-F]{4}$/).props.children;
  await tapControls('I have stored this key');
  await tapAndWaitFor('Share backup file', 'encrypt');
  phone.device.pickedFile = phone.device.exportedFiles[0].bytes;
  await tapControls('Back', 'Settings');
  return recoveryKey;
}

async function openBackupFile(recoveryKey) {
  await tapControls('Restore', 'Choose backup file');
  await typeText('Recovery key', recoveryKey);
  await tapAndWaitFor('Open backup', 'decrypt');
}

test('shares no file until the host confirms having stored the key', async () => {
  await installCodes(ACTIVE_PASS);
  await launchApp('/backup');
  expect(getControl('Share backup file')).toBeDisabled();
});

test('copies the recovery key', async () => {
  await installCodes(ACTIVE_PASS);
  await launchApp('/backup');
  await tapControls('Copy recovery key');
  expect(phone.device.clipboardText).toMatch(/^([\dA-F]{4}-){7}[\dA-F]{4}$/);
});

test('counts the codes whose passwords are unreadable', async () => {
  const [code] = await installCodes(ACTIVE_PASS, EXPIRED_PASS);
  deleteStoredPassword(code.id);
  await launchApp('/backup');
  await tapControls('I have stored this key');
  await tapAndWaitFor('Share backup file', 'encrypt');
  expect(screen.getByText('1 code has an unreadable password')).toBeOnTheScreen();
});

test('says that an empty phone has nothing to back up', async () => {
  await launchApp('/backup');
  expect(screen.getByText('Nothing to back up yet')).toBeOnTheScreen();
});

test('previews a restore, then reports what it added, repaired and skipped', async () => {
  const [code] = await installCodes(
    { network: LOFT },
    ACTIVE_PASS,
    EXPIRED_PASS,
    PERMANENT_CODE,
    PERMANENT_CODE,
    PERMANENT_CODE,
  );
  const recoveryKey = await createBackupFile();
  deleteStoredPassword(code.id);
  await tapControls('History', 'Select', /Room 4/, /Room 2/, 'Delete (2)', 'Delete', 'Settings');

  await openBackupFile(recoveryKey);
  expect(screen.root).toHaveTextContent(/Codes to add2Passwords to repair1Already on this phone3/);
  await tapControls('Restore now');
  expect(screen.root).toHaveTextContent(/Added2Repaired1Skipped3/);
  await tapControls('Done');
  expect(listHistoryRows()).toHaveLength(6);
});

test.each([
  ['0'.repeat(32), 'The recovery key is wrong, or the file is damaged.'],
  ['1234', /^A recovery key has 32 characters/],
])('refuses the recovery key %s', async (recoveryKey, expectedMessage) => {
  await installCodes(ACTIVE_PASS);
  await createBackupFile();
  await openBackupFile(recoveryKey);
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test.each([
  ['another kind of file', Buffer.from('%PDF-1.7'), /isn’t a Porchlight backup/],
  ['a newer format', Buffer.from('PORCHLIGHT\x02'), /from a newer version/],
  ['a file over 32 MB', Buffer.alloc(32 * 1024 * 1024 + 1), /over 32 MB/],
])('refuses %s before asking for the key', async (_title, file, expectedMessage) => {
  phone.device.pickedFile = file;
  await launchApp('/restore');
  await tapControls('Choose backup file');
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});
