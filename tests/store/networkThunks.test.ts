import { toDuration } from '@/domain/duration';
import { selectDraft, selectNamedNetworks } from '@/store/selectors';
import { deleteCodes, extendCode, revokeCode } from '@/store/thunks/codeThunks';
import { readCodeNetwork } from '@/store/thunks/lookupThunks';
import {
  changeNetworkPassword,
  fillDraftFromNetwork,
  renameNetwork,
  updateCodePassword,
} from '@/store/thunks/networkThunks';

import { getStoredPassword } from '../support/store/deviceState';
import { losePassword } from '../support/store/faults';
import { changeRouterPassword, saveCode, saveCodeFromChip } from '../support/store/hostActions';
import { launchApp } from '../support/store/testApp';
import { advanceClock } from '../support/store/testDevice';

// Every test has two networks with the same SSID, each with one 30-minute pass.
let app, beach, city;

beforeEach(async () => {
  app = await launchApp();
  beach = await saveNetworkWithPass('beach-password');
  city = await saveNetworkWithPass('city-password');
});

async function saveNetworkWithPass(password) {
  const passId = await saveCode(app, { ssid: 'Guest', password, duration: toDuration(30) });
  advanceClock(app.device, 1);
  return { passId, networkId: app.getCode(passId).networkId };
}

async function getChipPassword(networkId) {
  await app.dispatch(fillDraftFromNetwork(networkId));
  return selectDraft(app.getState()).password;
}

const getPassword = (id) => getStoredPassword(app.device, id);
const listChipNames = () => selectNamedNetworks(app.getState()).map((chip) => chip.displayName);
const changeBeachPassword = () => changeRouterPassword(app, beach.passId, 'new-password');

describe('chips', () => {
  test('have distinct names, most recently used first', async () => {
    expect(listChipNames()).toEqual(['Guest (2)', 'Guest']);

    await saveCodeFromChip(app, beach.networkId);

    expect(listChipNames()).toEqual(['Guest', 'Guest (2)']);
  });

  test("show the host's name for a network", async () => {
    await app.dispatch(renameNetwork(beach.networkId, ' Beach house '));

    expect(listChipNames()).toEqual(['Guest', 'Beach house']);
  });

  test("fill in their own network's password", async () => {
    expect(await getChipPassword(beach.networkId)).toBe('beach-password');
    expect(await getChipPassword(city.networkId)).toBe('city-password');
  });

  test("clear the other chip's password when their own is unreadable", async () => {
    await app.dispatch(fillDraftFromNetwork(city.networkId));
    losePassword(app.device, beach.networkId);

    expect(await app.dispatch(fillDraftFromNetwork(beach.networkId))).toBe(false);
    expect(selectDraft(app.getState()).password).toBe('');
  });

  test('link a code to their own network when both have the same password', async () => {
    await changeRouterPassword(app, city.passId, 'beach-password');

    const codeId = await saveCodeFromChip(app, city.networkId);

    expect(app.getCode(codeId).networkId).toBe(city.networkId);
  });

  test("do not link a code whose password was retyped as the other network's", async () => {
    const codeId = await saveCodeFromChip(app, beach.networkId, { password: 'city-password' });

    expect(app.getCode(codeId).networkId).toBe(city.networkId);
  });
});

describe('a password change', () => {
  test('updates the active, permanent and unavailable codes, and counts them', async () => {
    const permanentId = await saveCodeFromChip(app, beach.networkId);
    const unavailableId = await saveCodeFromChip(app, beach.networkId);
    losePassword(app.device, unavailableId);

    expect(await changeBeachPassword()).toBe(3);
    expect([beach.passId, permanentId, unavailableId].map(getPassword)).toEqual(
      Array(3).fill('new-password'),
    );
  });

  test("leaves the other network alone, even if the request has that network's code", async () => {
    await changeBeachPassword();

    expect(getPassword(city.passId)).toBe('city-password');
    expect(await getChipPassword(city.networkId)).toBe('city-password');
  });

  test('leaves the old password on an expired pass', async () => {
    advanceClock(app.device, 30);

    await changeBeachPassword();

    expect(getPassword(beach.passId)).toBe('beach-password');
  });

  test('leaves the old password on a revoked pass', async () => {
    await app.dispatch(revokeCode(beach.passId));

    await changeBeachPassword();

    expect(getPassword(beach.passId)).toBe('beach-password');
  });

  test('leaves an unticked code with the old password, flagged as outdated', async () => {
    const change = { networkId: beach.networkId, password: 'new-password', codeIds: [] };

    await app.dispatch(changeNetworkPassword(change));

    expect(await app.dispatch(readCodeNetwork(beach.passId))).toMatchObject({
      network: { password: 'beach-password' },
      isOutdated: true,
    });
  });

  test('replaces the old password in a draft that its chip filled', async () => {
    await app.dispatch(fillDraftFromNetwork(beach.networkId));

    await changeBeachPassword();

    expect(selectDraft(app.getState()).password).toBe('new-password');
  });

  test('keeps the password in a draft that the other chip filled', async () => {
    await app.dispatch(fillDraftFromNetwork(city.networkId));

    await changeBeachPassword();

    expect(selectDraft(app.getState()).password).toBe('city-password');
  });

  test('stays on the chip after every code with the new password is deleted', async () => {
    const permanentId = await saveCodeFromChip(app, beach.networkId);
    advanceClock(app.device, 30);
    await changeBeachPassword();

    await app.dispatch(deleteCodes([permanentId]));

    expect(await getChipPassword(beach.networkId)).toBe('new-password');
  });
});

describe('a pass that expired before a password change', () => {
  beforeEach(async () => {
    advanceClock(app.device, 30);
    await changeBeachPassword();
  });

  test('cannot be given the new password while it is expired', async () => {
    await app.dispatch(updateCodePassword(beach.passId));

    expect(getPassword(beach.passId)).toBe('beach-password');
  });

  describe('once extended', () => {
    beforeEach(() => app.dispatch(extendCode(beach.passId, toDuration(30))));

    test('is flagged as outdated', async () => {
      expect((await app.dispatch(readCodeNetwork(beach.passId))).isOutdated).toBe(true);
    });

    test('does not put its old password back on the chip', async () => {
      expect(await getChipPassword(beach.networkId)).toBe('new-password');
    });

    test('is updated from its own network, not from the most recently used one', async () => {
      await saveCodeFromChip(app, city.networkId);

      await app.dispatch(updateCodePassword(beach.passId));

      expect(getPassword(beach.passId)).toBe('new-password');
    });

    test("keeps its password if the network's is unreadable", async () => {
      losePassword(app.device, beach.networkId);

      await expect(app.dispatch(updateCodePassword(beach.passId))).rejects.toThrow('unreadable');

      expect(getPassword(beach.passId)).toBe('beach-password');
    });
  });
});
