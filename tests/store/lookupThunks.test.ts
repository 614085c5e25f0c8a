import { toDuration } from '@/domain/duration';
import { revokeCode } from '@/store/thunks/codeThunks';
import { findDuplicateCode, readCodeNetwork } from '@/store/thunks/lookupThunks';

import { failMethod, losePassword } from '../support/store/faults';
import { changeRouterPassword, saveCode, saveGuests } from '../support/store/hostActions';
import { LOBBY, LOFT } from '../support/store/networks';
import { launchApp } from '../support/store/testApp';
import { advanceClock } from '../support/store/testDevice';

let app, codeId;

beforeEach(async () => {
  app = await launchApp();
  codeId = await saveCode(app, LOFT);
});

describe('readCodeNetwork', () => {
  const AVAILABLE = { kind: 'available', network: { ...LOFT, hidden: false }, isOutdated: false };

  test("returns the code's network with its password", async () => {
    expect(await app.dispatch(readCodeNetwork(codeId))).toEqual(AVAILABLE);
  });

  test('reports a missing password as unavailable', async () => {
    losePassword(app.device, codeId);

    expect(await app.dispatch(readCodeNetwork(codeId))).toEqual({ kind: 'unavailable' });
  });

  test('reports a failed read as unavailable', async () => {
    failMethod(app.services.secureStore, 'getItem');

    expect(await app.dispatch(readCodeNetwork(codeId))).toEqual({ kind: 'unavailable' });
  });

  test("does not flag a code whose network's password is unreadable", async () => {
    losePassword(app.device, app.getCode(codeId).networkId);

    expect(await app.dispatch(readCodeNetwork(codeId))).toEqual(AVAILABLE);
  });
});

describe('findDuplicateCode', () => {
  async function findDuplicateId(credentials) {
    return (await app.dispatch(findDuplicateCode(credentials)))?.id ?? null;
  }

  function saveNewerPass() {
    advanceClock(app.device, 1);
    return saveCode(app, { ...LOFT, duration: toDuration(30) });
  }

  test.each([{ ssid: 'loft' }, { security: 'WEP' }, { password: 'Loft-password' }])(
    'finds nothing for credentials that differ in %j',
    async (difference) => {
      expect(await findDuplicateId({ ...LOFT, ...difference })).toBeNull();
    },
  );

  test('prefers the permanent code to a newer pass', async () => {
    await saveNewerPass();

    expect(await findDuplicateId(LOFT)).toBe(codeId);
  });

  test('returns the newest code if none is permanent', async () => {
    await app.dispatch(revokeCode(codeId));
    await saveNewerPass();
    const newestId = await saveNewerPass();

    expect(await findDuplicateId(LOFT)).toBe(newestId);
  });

  test('finds the code of an open network', async () => {
    const openCodeId = await saveCode(app, LOBBY);

    expect(await findDuplicateId(LOBBY)).toBe(openCodeId);
  });

  test('finds a revoked pass by the password that it kept after a password change', async () => {
    await app.dispatch(revokeCode(codeId));
    await changeRouterPassword(app, codeId, 'new-password');

    expect(await findDuplicateId(LOFT)).toBe(codeId);
  });

  test('skips a code whose password is unreadable', async () => {
    losePassword(app.device, codeId);

    expect(await findDuplicateId(LOFT)).toBeNull();
  });

  test("finds a code whose network's password is unreadable", async () => {
    losePassword(app.device, app.getCode(codeId).networkId);

    expect(await findDuplicateId(LOFT)).toBe(codeId);
  });

  test("excludes all of a network's codes with one read", async () => {
    await saveGuests(app, ['Attic', 'Barn'], LOFT);
    const getItem = jest.spyOn(app.services.secureStore, 'getItem');

    await findDuplicateId({ ...LOFT, password: 'other-password' });

    expect(getItem).toHaveBeenCalledTimes(1);
  });
});
