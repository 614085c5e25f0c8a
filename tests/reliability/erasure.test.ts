import { toDuration } from '@/domain/duration';
import { setGuestListText, updateDraft } from '@/store/reducers/formSlice';
import { setQuery } from '@/store/reducers/historySlice';
import { deleteCodes } from '@/store/thunks/codeThunks';
import { renameNetwork } from '@/store/thunks/networkThunks';
import { changeSetting, deleteAllData } from '@/store/thunks/settingsThunks';

import { selectRows } from '../support/store/deviceState';
import { failMethod } from '../support/store/faults';
import { saveCode, saveGuests } from '../support/store/hostActions';
import { launchApp, relaunchApp } from '../support/store/testApp';

const SSID = 'Harbor Loft';
const PASSWORD = 'blue-anchor-27';
const LABEL = 'Terrasse côté mer';
const GUEST_NAME = 'Gästehaus Süd';
const NETWORK_NAME = 'Beach house';
const PRIVATE_VALUES = [SSID, PASSWORD, LABEL, GUEST_NAME, NETWORK_NAME];
const DRAFT = { ssid: SSID, password: PASSWORD, label: LABEL, guestName: GUEST_NAME };

let app;

beforeEach(async () => {
  app = await launchApp();
  const codeId = await saveCode(app, { ...DRAFT, duration: toDuration(30) });
  // These rows fill several pages, which their deletion moves to the free list.
  await saveGuests(app, Array(100).fill(GUEST_NAME), DRAFT);
  await app.dispatch(renameNetwork(app.getCode(codeId).networkId, NETWORK_NAME));
  await app.dispatch(updateDraft(DRAFT));
  await app.dispatch(setGuestListText(GUEST_NAME));
  await app.dispatch(setQuery(GUEST_NAME));
  await app.services.printer.createPdf(PRIVATE_VALUES.join());
});

/** Returns the private values that each location contains. */
function findPrivateValues({ device, getState }) {
  const findValues = (content) =>
    PRIVATE_VALUES.filter((value) => Buffer.from(content).includes(value));
  return {
    databaseFile: findValues(device.sqlite.export()),
    secureStore: findValues(JSON.stringify([...device.secureItems])),
    notifications: findValues(JSON.stringify([...device.scheduledNotifications])),
    cache: findValues(Buffer.concat([...device.cachedFiles.values()])),
    reduxState: findValues(JSON.stringify(getState())),
  };
}

test('each location contains private values before a deletion', () => {
  expect(findPrivateValues(app)).toEqual({
    databaseFile: [SSID, LABEL, GUEST_NAME, NETWORK_NAME],
    secureStore: [PASSWORD],
    notifications: [GUEST_NAME],
    cache: PRIVATE_VALUES,
    reduxState: PRIVATE_VALUES,
  });
});

test('deleting codes overwrites their text in the database file', async () => {
  await app.dispatch(deleteCodes(app.getState().records.codes.map(({ id }) => id)));

  expect(findPrivateValues(app).databaseFile).toEqual([]);
});

describe('"Delete all data"', () => {
  test('leaves no private value in any location', async () => {
    await app.dispatch(deleteAllData());

    expect(findPrivateValues(app)).toEqual({
      databaseFile: [],
      secureStore: [],
      notifications: [],
      cache: [],
      reduxState: [],
    });
  });

  test('erases the other locations when the secure store fails', async () => {
    failMethod(app.services.secureStore, 'deleteItem');

    await expect(app.dispatch(deleteAllData())).rejects.toThrow('deleteItem failed');

    expect(Object.values(findPrivateValues(app)).flat()).toEqual([PASSWORD]);
  });

  test('deletes the password index', async () => {
    await app.dispatch(deleteAllData());

    expect([...app.device.secureItems.keys()]).toEqual([]);
  });

  test('leaves no free page in the database file', async () => {
    await app.dispatch(deleteAllData());

    expect(selectRows(app.device, 'PRAGMA freelist_count')).toEqual([{ freelist_count: 0 }]);
  });

  test('clears the delivered notifications too', async () => {
    const clearNotifications = jest.spyOn(app.services.notifications, 'clear');

    await app.dispatch(deleteAllData());

    expect(clearNotifications).toHaveBeenCalledTimes(1);
  });

  test('empties the crash queue', async () => {
    app.services.crashReporter.record(new TypeError());
    expect(app.device.queuedCrashEvents).toHaveLength(1);

    await app.dispatch(deleteAllData());

    expect(app.device.queuedCrashEvents).toEqual([]);
  });

  test('resets the settings, also for the next launch', async () => {
    await app.dispatch(changeSetting('language', 'de'));

    await app.dispatch(deleteAllData());

    expect(app.getState().settings.language).toBe('en');
    expect((await relaunchApp(app)).getState().settings.language).toBe('en');
  });
});
