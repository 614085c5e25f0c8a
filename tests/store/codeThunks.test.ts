import { toDuration } from '@/domain/duration';
import { deleteCodes, extendCode, revokeCode } from '@/store/thunks/codeThunks';

import { getStoredPassword, readStoredRecords } from '../support/store/deviceState';
import { saveCode } from '../support/store/hostActions';
import { LOFT } from '../support/store/networks';
import { launchApp } from '../support/store/testApp';
import { advanceClock } from '../support/store/testDevice';

let app, passId;

beforeEach(async () => {
  app = await launchApp();
  passId = await saveCode(app, { ...LOFT, guestName: 'Attic', duration: toDuration(30) });
});

describe('extendCode', () => {
  test('extends an expired pass from the current time', async () => {
    advanceClock(app.device, 60);

    await app.dispatch(extendCode(passId, toDuration(30)));

    expect(app.getCode(passId).expiresAt).toBe('2027-01-10T11:30:00.000Z');
  });

  test('applies both of two simultaneous extensions', async () => {
    const extendPass = () => app.dispatch(extendCode(passId, toDuration(30)));

    await Promise.all([extendPass(), extendPass()]);

    expect(app.getCode(passId).expiresAt).toBe('2027-01-10T11:30:00.000Z');
  });

  test('refuses a revoked pass', async () => {
    await app.dispatch(revokeCode(passId));

    await expect(app.dispatch(extendCode(passId, toDuration(30)))).rejects.toThrow(
      'must be active or expired',
    );
  });

  test('does not recreate a pass whose deletion is ahead of it in the queue', async () => {
    await Promise.allSettled([
      app.dispatch(deleteCodes([passId])),
      app.dispatch(extendCode(passId, toDuration(30))),
    ]);

    expect(readStoredRecords(app.device, 'codes')).toEqual([]);
  });
});

describe('revokeCode', () => {
  test('keeps the time of the first revocation', async () => {
    await app.dispatch(revokeCode(passId));
    advanceClock(app.device, 5);

    await app.dispatch(revokeCode(passId));

    expect(app.getCode(passId).revokedAt).toBe('2027-01-10T10:00:00.000Z');
  });
});

describe('deleteCodes', () => {
  test('deletes the row and password of only the given code', async () => {
    await saveCode(app, { ...LOFT, guestName: 'Barn' });

    await app.dispatch(deleteCodes([passId]));

    expect(readStoredRecords(app.device, 'codes')).toMatchObject([{ ...LOFT, guestName: 'Barn' }]);
    expect(getStoredPassword(app.device, passId)).toBeNull();
  });

  test('keeps a network that has another code', async () => {
    await saveCode(app, LOFT);

    await app.dispatch(deleteCodes([passId]));

    expect(readStoredRecords(app.device, 'networks')).toMatchObject([LOFT]);
  });

  test('deletes a network and its password with its last code', async () => {
    await app.dispatch(deleteCodes([passId]));

    expect(readStoredRecords(app.device, 'networks')).toEqual([]);
    expect([...app.device.secureItems]).toEqual([]);
  });
});
