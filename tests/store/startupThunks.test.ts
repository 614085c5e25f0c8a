import { toDuration } from '@/domain/duration';
import { changeSetting } from '@/store/thunks/settingsThunks';
import { loadApp } from '@/store/thunks/startupThunks';

import { readDeviceState, selectRows } from '../support/store/deviceState';
import { failMethod } from '../support/store/faults';
import { createBackupFile, saveCode } from '../support/store/hostActions';
import { CABIN, LOFT } from '../support/store/networks';
import { createApp, launchApp } from '../support/store/testApp';
import { createDevice } from '../support/store/testDevice';

// `previousApp` has saved one pass on `device`, and `app` is the next launch, not yet loaded.
let device, previousApp, app;

beforeEach(async () => {
  device = await createDevice();
  previousApp = await launchApp(device);
  await saveCode(previousApp, { ...LOFT, duration: toDuration(30) });
  app = createApp(device);
});

/** Makes a service method reject whenever its first parameter contains `text`. */
function failMatchingCalls(service, methodName, text) {
  const callMethod = service[methodName];
  service[methodName] = (parameter) =>
    parameter.includes(text) ? Promise.reject(new Error('I/O error')) : callMethod(parameter);
}

describe('a launch', () => {
  test('reads no password', async () => {
    const getItem = jest.spyOn(app.services.secureStore, 'getItem');

    await app.dispatch(loadApp());

    expect(app.getState().startupStatus).toBe('ready');
    expect(getItem).not.toHaveBeenCalledWith(expect.stringMatching(/^password\./));
  });

  test('deletes the temporary files of the previous run', async () => {
    await createBackupFile(previousApp);

    await app.dispatch(loadApp());

    expect([...device.cachedFiles.keys()]).toEqual([]);
  });

  test('succeeds while the database refuses writes', async () => {
    device.sqlite.exec('PRAGMA query_only = ON');

    await app.dispatch(loadApp());

    expect(app.getState().startupStatus).toBe('ready');
  });

  test('succeeds while the queue of disabled crash reports cannot be emptied', async () => {
    await previousApp.dispatch(changeSetting('crashReports', false));
    Object.defineProperty(app.device, 'queuedCrashEvents', {
      get: () => [],
      set() {
        throw new Error('disk is full');
      },
    });

    await app.dispatch(loadApp());

    expect(app.getState().startupStatus).toBe('ready');
  });
});

describe('a database from a newer version', () => {
  beforeEach(() => {
    device.sqlite.exec('PRAGMA user_version = 99');
  });

  test('gives the newer-schema status', async () => {
    await app.dispatch(loadApp());

    expect(app.getState().startupStatus).toBe('newer-schema');
  });

  test('keeps its version, rows, passwords and reminders', async () => {
    const stateBefore = readDeviceState(device);

    await app.dispatch(loadApp());

    expect(selectRows(device, 'PRAGMA user_version')).toEqual([{ user_version: 99 }]);
    expect(readDeviceState(device)).toEqual(stateBefore);
  });
});

describe('a database that fails to open', () => {
  let open;

  beforeEach(() => {
    open = failMethod(app.services.database, 'open');
  });

  test("gives the failed status, in the phone's language", async () => {
    device.languageCodes = ['fr'];

    await app.dispatch(loadApp());

    expect(app.getState()).toMatchObject({ startupStatus: 'failed', settings: { language: 'fr' } });
  });

  test('keeps its rows, passwords and reminders', async () => {
    const stateBefore = readDeviceState(device);

    await app.dispatch(loadApp());

    expect(readDeviceState(device)).toEqual(stateBefore);
  });

  test('is loaded by a retry once it opens', async () => {
    await app.dispatch(loadApp());
    open.mockRestore();

    await app.dispatch(loadApp());

    expect(app.getState()).toMatchObject({
      startupStatus: 'ready',
      records: { codes: [{ ssid: 'Loft' }] },
    });
  });
});

test('a corrupt database file gives the failed status and keeps the passwords', async () => {
  const corruptDevice = await createDevice(device.sqlite.export().fill(0xff, 0, 100));
  corruptDevice.secureItems = new Map(device.secureItems);

  const { getState } = await launchApp(corruptDevice);

  expect(getState().startupStatus).toBe('failed');
  expect(corruptDevice.secureItems).toEqual(device.secureItems);
});

test('a failure to read the records leaves the saved settings in effect', async () => {
  await previousApp.dispatch(changeSetting('language', 'de'));
  await previousApp.dispatch(changeSetting('crashReports', false));
  failMatchingCalls(app.services.database, 'selectRows', 'FROM codes');

  await app.dispatch(loadApp());

  expect(app.getState()).toMatchObject({
    startupStatus: 'failed',
    settings: { language: 'de', crashReports: false },
  });
});

describe('the orphan cleanup', () => {
  test('empties a Keychain that has outlived an iOS reinstall', async () => {
    const reinstalledDevice = await createDevice();
    reinstalledDevice.secureItems = device.secureItems;
    expect([...reinstalledDevice.secureItems.values()]).toContain('loft-password');

    await launchApp(reinstalledDevice);

    expect([...reinstalledDevice.secureItems]).toEqual([]);
  });

  describe('with two needed and two orphaned passwords', () => {
    const listPasswords = () =>
      [...device.secureItems.values()].filter((value) => value.endsWith('-password'));

    beforeEach(async () => {
      await saveCode(previousApp, CABIN);
      device.sqlite.exec(`DELETE FROM codes WHERE ssid = 'Cabin'`);
      device.sqlite.exec(`DELETE FROM networks WHERE ssid = 'Cabin'`);
    });

    test('deletes only the orphans', async () => {
      await app.dispatch(loadApp());

      expect(listPasswords()).toEqual(['loft-password', 'loft-password']);
    });

    test.each([
      ['the row ids', 'database', 'selectRows', 'SELECT id'],
      ['an index bucket', 'secureStore', 'getItem', 'index.f'],
    ])('deletes nothing if it cannot read %s', async (_source, serviceName, methodName, text) => {
      failMatchingCalls(app.services[serviceName], methodName, text);

      await app.dispatch(loadApp());

      expect(app.getState().startupStatus).toBe('ready');
      expect(listPasswords()).toHaveLength(4);
    });
  });
});
