import { openBackup } from '@/store/thunks/restoreThunks';

import { createBackupFile, RECOVERY_KEY, saveCode } from '../support/store/hostActions';
import { LOFT } from '../support/store/networks';
import { launchApp } from '../support/store/testApp';

let app, file;

beforeAll(async () => {
  app = await launchApp();
  await saveCode(app, LOFT);
  file = await createBackupFile(app);
});

async function getOpenResult(candidateFile) {
  const result = await app.dispatch(openBackup(candidateFile, RECOVERY_KEY));
  return result.ok ? 'accepted' : result.error;
}

/** Returns the result of opening `damageFile(offset)` for each offset of the file. */
function listOpenResults(damageFile) {
  return Promise.all(Array.from(file, (_byte, offset) => getOpenResult(damageFile(offset))));
}

test('accepts the intact file', async () => {
  expect(await getOpenResult(file)).toBe('accepted');
});

test('refuses every truncation', async () => {
  const results = await listOpenResults((offset) => file.slice(0, offset));

  expect(results).toEqual([
    ...Array(10).fill('not-a-backup'),
    ...Array(file.length - 10).fill('wrong-key-or-damaged'),
  ]);
});

test.each([
  { bitMask: 0x01, versionResult: 'wrong-key-or-damaged' },
  { bitMask: 0x80, versionResult: 'newer-format' },
  { bitMask: 0xff, versionResult: 'newer-format' },
])('refuses every byte changed by XOR $bitMask', async ({ bitMask, versionResult }) => {
  const results = await listOpenResults((offset) => file.with(offset, file[offset] ^ bitMask));

  expect(results).toEqual([
    ...Array(10).fill('not-a-backup'),
    versionResult,
    ...Array(file.length - 11).fill('wrong-key-or-damaged'),
  ]);
});

test('refuses an appended byte', async () => {
  expect(await getOpenResult(Uint8Array.of(...file, 0))).toBe('wrong-key-or-damaged');
});
