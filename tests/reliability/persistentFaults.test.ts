import { selectDraft } from '@/store/selectors';
import { deleteCodes } from '@/store/thunks/codeThunks';
import { readCodeNetwork } from '@/store/thunks/lookupThunks';
import { deleteAllData } from '@/store/thunks/settingsThunks';

import { runWithoutFault } from './faultRuns';
import { createScenario, MUTATIONS } from './mutations';
import { findDifferences, takeSnapshot } from './snapshot';
import { getStoredPassword, listOrphanedKeys, readDeviceState } from '../support/store/deviceState';
import { failMethod, ignoreDeletions } from '../support/store/faults';
import { saveCode, saveEdit, saveGuests } from '../support/store/hostActions';
import { CABIN, LOFT } from '../support/store/networks';
import { launchApp, relaunchApp } from '../support/store/testApp';

/** Each fault lasts until the relaunch. */
const FAULTS = {
  'the database refuses writes': ({ device }) => device.sqlite.exec('PRAGMA query_only = ON'),
  'the secure store refuses writes': ({ services }) => failMethod(services.secureStore, 'setItem'),
  'the secure store refuses reads': ({ services }) => failMethod(services.secureStore, 'getItem'),
  'the secure store refuses deletions': ({ services }) =>
    failMethod(services.secureStore, 'deleteItem'),
  'the secure store ignores deletions': ({ services }) => ignoreDeletions(services.secureStore),
};

describe.each(Object.entries(FAULTS))('while %s', (_faultName, injectFault) => {
  test.each(MUTATIONS)('$name leaves consistent data', async ({ runMutation }) => {
    const { before, after } = await runWithoutFault(runMutation);
    const scenario = await createScenario();
    injectFault(scenario.app);

    await Promise.allSettled([runMutation(scenario)]);
    const { device } = await relaunchApp(scenario.app);

    const { codes, networks, orphanedKeys } = takeSnapshot(device);
    expect(findDifferences(codes, before.codes, after.codes)).toStrictEqual({});
    expect(findDifferences(networks, before.networks, after.networks)).toStrictEqual({});
    expect(orphanedKeys).toEqual([]);
  });
});

describe('a guest list that fills the disk', () => {
  const GUEST_NAMES = Array.from({ length: 100 }, (_, index) => `Guest ${index}`);
  let app;

  beforeEach(async () => {
    app = await launchApp();
    await saveCode(app, LOFT);
    // SQLite raises this limit to the current page count, so the file cannot grow.
    app.device.sqlite.exec('PRAGMA max_page_count = 1');
  });

  test('saves no pass and no password', async () => {
    const stateBefore = readDeviceState(app.device);

    await expect(saveGuests(app, GUEST_NAMES, CABIN)).rejects.toThrow('database or disk is full');

    expect(readDeviceState(app.device)).toEqual(stateBefore);
  });

  test('keeps the draft', async () => {
    await expect(saveGuests(app, GUEST_NAMES, CABIN)).rejects.toThrow('database or disk is full');

    expect(selectDraft(app.getState())).toMatchObject(CABIN);
  });

  test('is saved without a relaunch once there is space', async () => {
    await expect(saveGuests(app, GUEST_NAMES, CABIN)).rejects.toThrow('database or disk is full');
    app.device.sqlite.exec('PRAGMA max_page_count = 1000');

    await saveGuests(app, GUEST_NAMES, CABIN);

    expect(readDeviceState(app.device).codes).toHaveLength(101);
  });
});

describe('a secure store that ignores deletions', () => {
  let app, codeId;

  beforeEach(async () => {
    app = await launchApp();
    codeId = await saveCode(app, LOFT);
    ignoreDeletions(app.services.secureStore);
  });

  test("keeps a deleted code's passwords only until the next launch", async () => {
    await app.dispatch(deleteCodes([codeId]));
    expect(listOrphanedKeys(app.device)).toHaveLength(2);

    await relaunchApp(app);

    expect(app.device.secureItems.size).toBe(0);
  });

  test('makes "Delete all data" report a failure', async () => {
    await expect(app.dispatch(deleteAllData())).rejects.toThrow('deleted 0 of 2 passwords');
  });

  test('makes an edit of SSID and password fail with the old credentials kept', async () => {
    await expect(saveEdit(app, codeId, CABIN)).rejects.toThrow('deleted 0 of 1 passwords');

    expect(readDeviceState(app.device).codes).toMatchObject([LOFT]);
  });

  test('does not put the old password into a code that was edited to Open', async () => {
    await saveEdit(app, codeId, { security: 'nopass' });
    expect(getStoredPassword(app.device, codeId)).toBe('loft-password');

    const { network } = await app.dispatch(readCodeNetwork(codeId));

    expect(network).toEqual({ ssid: 'Loft', security: 'nopass', password: null, hidden: false });
  });
});
