import { changeSetting } from '@/store/thunks/settingsThunks';

import { failMethod } from '../support/store/faults';
import { launchApp, relaunchApp } from '../support/store/testApp';

let app;

beforeEach(async () => {
  app = await launchApp();
});

test.each([
  ['language', 'pt'],
  ['appearance', 'dark'],
  ['defaultDurationMinutes', 120],
  ['includePasswordOnCard', true],
  ['expiryReminders', false],
  ['crashReports', false],
])('keeps %s = %j across a relaunch', async (key, value) => {
  await app.dispatch(changeSetting(key, value));

  expect((await relaunchApp(app)).getState().settings[key]).toBe(value);
});

test("follows the phone's language until the host chooses one", async () => {
  await app.dispatch(changeSetting('appearance', 'dark'));
  app.device.languageCodes = ['it'];

  expect((await relaunchApp(app)).getState().settings.language).toBe('it');
});

test('keeps the previous value when the write fails', async () => {
  failMethod(app.services.database, 'runStatement');

  await expect(app.dispatch(changeSetting('language', 'de'))).rejects.toThrow(
    'runStatement failed',
  );

  expect(app.getState().settings.language).toBe('en');
});

test('empties the crash queue when crash reports are turned off', async () => {
  app.services.crashReporter.record(new TypeError());

  await app.dispatch(changeSetting('crashReports', false));

  expect(app.device.queuedCrashEvents).toEqual([]);
});
