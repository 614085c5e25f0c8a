import { toDuration } from '@/domain/duration';
import { revokeCode } from '@/store/thunks/codeThunks';

import { readDeviceState, readStoredRecords } from '../support/store/deviceState';
import { losePassword } from '../support/store/faults';
import { saveCode, saveEdit } from '../support/store/hostActions';
import { CABIN, LOFT } from '../support/store/networks';
import { launchApp } from '../support/store/testApp';
import { advanceClock } from '../support/store/testDevice';

let app, passId;

beforeEach(async () => {
  app = await launchApp();
  passId = await saveCode(app, { ...LOFT, duration: toDuration(30) });
  advanceClock(app.device, 10);
});

test('keeps the expiry when the duration is unchanged', async () => {
  await saveEdit(app, passId, { label: 'Upstairs' });

  expect(app.getCode(passId).expiresAt).toBe('2027-01-10T10:30:00.000Z');
});

test('measures a changed duration from the current time', async () => {
  await saveEdit(app, passId, { duration: toDuration(120) });

  expect(app.getCode(passId).expiresAt).toBe('2027-01-10T12:10:00.000Z');
});

test('links the code to the saved network that has the new credentials', async () => {
  const cabinCodeId = await saveCode(app, CABIN);

  await saveEdit(app, passId, CABIN);

  expect(app.getCode(passId).networkId).toBe(app.getCode(cabinCodeId).networkId);
});

test('deletes the network that its last code has left, with the password', async () => {
  await saveEdit(app, passId, CABIN);

  expect(readStoredRecords(app.device, 'networks')).toMatchObject([CABIN]);
  expect([...app.device.secureItems.values()]).not.toContain('loft-password');
});

test("leaves the network and its other codes alone when one code's password changes", async () => {
  await saveCode(app, LOFT);

  await saveEdit(app, passId, { password: 'new-password' });

  expect(readDeviceState(app.device)).toMatchObject({
    codes: [{ password: 'new-password' }, { password: 'loft-password' }],
    networks: [{ password: 'loft-password' }, { password: 'new-password' }],
  });
});

test('deletes the password of a code that becomes open', async () => {
  await saveEdit(app, passId, { security: 'nopass' });

  expect([...app.device.secureItems]).toEqual([]);
});

test('stores a re-entered password without creating a network', async () => {
  const { networkId } = app.getCode(passId);
  losePassword(app.device, passId);

  await saveEdit(app, passId, { password: 'loft-password' });

  expect(readStoredRecords(app.device, 'codes')).toMatchObject([{ ...LOFT, networkId }]);
});

test('changes the label of a revoked pass', async () => {
  await app.dispatch(revokeCode(passId));

  await saveEdit(app, passId, { label: 'Left early' });

  expect(app.getCode(passId).label).toBe('Left early');
});

test('refuses new credentials for a revoked pass and writes nothing', async () => {
  await app.dispatch(revokeCode(passId));
  const stateBefore = readDeviceState(app.device);

  await expect(saveEdit(app, passId, CABIN)).rejects.toThrow('only label and guestName');

  expect(readDeviceState(app.device)).toEqual(stateBefore);
});
