import { millisecondsInMinute } from 'date-fns/constants';
import * as fc from 'fast-check';

import { toDuration } from '@/domain/duration';
import { deleteCodes, extendCode, revokeCode } from '@/store/thunks/codeThunks';
import { syncReminders } from '@/store/thunks/reminderThunks';
import { changeSetting, deleteAllData } from '@/store/thunks/settingsThunks';

import * as Model from './model';
import { listOrphanedKeys, readStoredRecords } from '../support/store/deviceState';
import {
  changeRouterPassword,
  createBackupFile,
  restoreBackupFile,
  saveCode,
  saveEdit,
  saveGuests,
} from '../support/store/hostActions';
import { CABIN, LOBBY, LOFT } from '../support/store/networks';
import { launchApp, relaunchApp } from '../support/store/testApp';
import { advanceClock, START_MS } from '../support/store/testDevice';

/** Each action changes the app and the model. It does nothing where no screen offers it. */
const ACTIONS = {
  async createCode({ app, model }, { guestName, credentials, minutes }) {
    await saveCode(app, { ...credentials, guestName, duration: toDuration(minutes) });
    Model.addCodes(model, [guestName], credentials, minutes);
  },
  async createGuestList({ app, model }, { guestName, credentials, minutes }) {
    const guestNames = [`${guestName}a`, `${guestName}b`, `${guestName}c`];
    await saveGuests(app, guestNames, { ...credentials, duration: toDuration(minutes) });
    Model.addCodes(model, guestNames, credentials, minutes);
  },
  async editCredentials({ app, model }, { code, codeId, credentials }) {
    if (!code || code.isRevoked) return;
    await saveEdit(app, codeId, credentials);
    Model.editCredentials(model, code, credentials);
  },
  async editDuration({ app, model }, { code, codeId, minutes }) {
    if (!code || code.isRevoked || app.getCode(codeId).durationMinutes === minutes) return;
    await saveEdit(app, codeId, { duration: toDuration(minutes) });
    Model.editDuration(model, code, minutes);
  },
  async extendCode({ app, model }, { code, codeId, minutes }) {
    if (!code || code.isRevoked || code.expiry === null || minutes === null) return;
    await app.dispatch(extendCode(codeId, toDuration(minutes)));
    Model.extendCode(model, code, minutes);
  },
  async revokeCode({ app }, { code, codeId }) {
    if (!code) return;
    await app.dispatch(revokeCode(codeId));
    code.isRevoked = true;
  },
  async deleteCode({ app, model }, { code, codeId }) {
    if (!code) return;
    await app.dispatch(deleteCodes([codeId]));
    Model.deleteCode(model, code);
  },
  async changePassword({ app, model }, { code, codeId, password }) {
    if (!code || code.security === 'nopass') return;
    await changeRouterPassword(app, codeId, password);
    Model.changePassword(model, code, password);
  },
  async createBackup(context) {
    context.backupFile = await createBackupFile(context.app);
    Model.createBackup(context.model);
  },
  async restoreBackup({ app, model, backupFile }) {
    if (!backupFile) return;
    await restoreBackupFile(app, backupFile);
    Model.restoreBackup(model);
  },
  async toggleReminders({ app, model }) {
    model.hasReminders = !model.hasReminders;
    await app.dispatch(changeSetting('expiryReminders', model.hasReminders));
  },
  async deleteAllData({ app, model }) {
    await app.dispatch(deleteAllData());
    Model.deleteAllData(model);
  },
  /** The sync is what the app does when it returns to the foreground. */
  async changeClock({ app, model }, { clockChangeMinutes }) {
    advanceClock(app.device, clockChangeMinutes);
    await app.dispatch(syncReminders());
    model.nowMinutes += clockChangeMinutes;
  },
  async restartApp(context, { clockChangeMinutes }) {
    advanceClock(context.app.device, clockChangeMinutes);
    context.app = await relaunchApp(context.app);
    context.model.nowMinutes += clockChangeMinutes;
  },
};

// The value sets are small, so that equal SSIDs, equal passwords and exact expiries are frequent.
const stepArbitrary = fc.record({
  actionName: fc.oneof(
    ...Object.keys(ACTIONS).map((actionName) => ({
      arbitrary: fc.constant(actionName),
      weight: ['deleteAllData', 'toggleReminders'].includes(actionName) ? 1 : 4,
    })),
  ),
  codeIndex: fc.nat(99),
  credentials: fc.constantFrom(LOFT, { ...LOFT, password: 'other-password' }, CABIN, LOBBY),
  password: fc.constantFrom('loft-password', 'other-password', 'new-password'),
  minutes: fc.constantFrom(null, 30, 120, 1440),
  clockChangeMinutes: fc.constantFrom(0, 1, 29, 30, 120, -30, -120),
});

async function runStep(context, step, stepIndex) {
  const { app, model } = context;
  const code = model.codes[step.codeIndex % model.codes.length];
  const record = app.getState().records.codes.find((other) => other.guestName === code?.guestName);
  const guestName = `Guest ${stepIndex}`;
  await ACTIONS[step.actionName](context, { ...step, guestName, code, codeId: record?.id });
}

function toTimeMs(modelMinutes) {
  return START_MS + modelMinutes * millisecondsInMinute;
}

function sortByGuestName(codes) {
  return codes.toSorted((left, right) => left.guestName.localeCompare(right.guestName));
}

function assertRecordsMatch({ device }, model) {
  const networks = readStoredRecords(device, 'networks');
  expect(networks).toMatchObject(model.networks.map(({ id, ...credentials }) => credentials));
  expect(sortByGuestName(readStoredRecords(device, 'codes'))).toMatchObject(
    sortByGuestName(model.codes).map((code) => ({
      guestName: code.guestName,
      ssid: code.ssid,
      security: code.security,
      password: code.password,
      networkId: networks[model.networks.indexOf(Model.getNetwork(model, code))].id,
      expiresAt: code.expiry === null ? null : new Date(toTimeMs(code.expiry)).toISOString(),
      revokedAt: code.isRevoked ? expect.any(String) : null,
    })),
  );
  expect(listOrphanedKeys(device)).toEqual([]);
}

function assertRemindersMatch({ device }, model) {
  const notificationIds = sortByGuestName(readStoredRecords(device, 'codes')).map(
    (code) => code.notificationId,
  );
  expect(notificationIds.map((id) => id && device.scheduledNotifications.get(id))).toMatchObject(
    sortByGuestName(model.codes)
      .map((code) => Model.getReminder(model, code))
      .map(
        (reminder) => reminder && { title: reminder.title, triggerAtMs: toTimeMs(reminder.time) },
      ),
  );
  const scheduledIds = [...device.scheduledNotifications.keys()];
  expect(scheduledIds.filter((id) => !notificationIds.includes(id))).toEqual([]);
}

test('records, passwords and reminders match the model after every step', async () => {
  const sequenceArbitrary = fc.array(stepArbitrary, { maxLength: 60, size: 'max' });
  const property = fc.asyncProperty(sequenceArbitrary, async (steps) => {
    const context = { app: await launchApp(), model: Model.createModel(), backupFile: null };
    for (const [stepIndex, step] of steps.entries()) {
      await runStep(context, step, stepIndex);
      assertRecordsMatch(context.app, context.model);
      assertRemindersMatch(context.app, context.model);
    }
  });

  await fc.assert(property, { seed: 1, numRuns: 40 });
});
