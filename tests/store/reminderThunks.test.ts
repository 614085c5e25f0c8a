import { toDuration } from '@/domain/duration';
import { deleteCodes, extendCode, revokeCode } from '@/store/thunks/codeThunks';
import { syncReminders } from '@/store/thunks/reminderThunks';
import { changeSetting } from '@/store/thunks/settingsThunks';

import { listReminders, readStoredRecords } from '../support/store/deviceState';
import { failMethod } from '../support/store/faults';
import { saveCode, saveEdit, saveGuests } from '../support/store/hostActions';
import { LOFT } from '../support/store/networks';
import { createApp, launchApp, relaunchApp } from '../support/store/testApp';
import { advanceClock } from '../support/store/testDevice';

const ANA_REMINDER = '2027-01-10T10:30:00.000Z Guest pass for Attic has expired';

let app;

beforeEach(async () => {
  app = await launchApp();
});

function savePass(guestName, minutes) {
  return saveCode(app, { ...LOFT, guestName, duration: toDuration(minutes) });
}

describe('the reminder of one pass', () => {
  let passId;

  beforeEach(async () => {
    passId = await savePass('Attic', 30);
  });

  test("is scheduled at the expiry, under the pass's notificationId", () => {
    expect(app.device.scheduledNotifications.get(app.getCode(passId).notificationId)).toMatchObject(
      {
        title: 'Guest pass for Attic has expired',
        triggerAtMs: Date.parse('2027-01-10T10:30:00Z'),
        codeId: passId,
      },
    );
  });

  test.each([
    ['revoking the pass', () => app.dispatch(revokeCode(passId))],
    ['deleting the pass', () => app.dispatch(deleteCodes([passId]))],
    ['making the pass permanent', () => saveEdit(app, passId, { duration: toDuration(null) })],
    ['turning reminders off', () => app.dispatch(changeSetting('expiryReminders', false))],
  ])('is canceled by %s', async (_actionName, runAction) => {
    await runAction();

    expect(listReminders(app.device)).toEqual([]);
  });

  test('returns when reminders are turned on again', async () => {
    await app.dispatch(changeSetting('expiryReminders', false));

    await app.dispatch(changeSetting('expiryReminders', true));

    expect(listReminders(app.device)).toEqual([ANA_REMINDER]);
  });

  test('moves with an extension', async () => {
    await app.dispatch(extendCode(passId, toDuration(120)));

    expect(listReminders(app.device)).toEqual([
      '2027-01-10T12:30:00.000Z Guest pass for Attic has expired',
    ]);
  });

  test('follows an edited guest name', async () => {
    await saveEdit(app, passId, { guestName: 'Barn' });

    expect(listReminders(app.device)).toEqual([
      '2027-01-10T10:30:00.000Z Guest pass for Barn has expired',
    ]);
  });

  test('follows the language', async () => {
    await app.dispatch(changeSetting('language', 'de'));

    expect(listReminders(app.device)).toEqual([
      '2027-01-10T10:30:00.000Z Der Gastpass für Attic ist abgelaufen',
    ]);
  });

  test('is scheduled again at launch if the system has lost it', async () => {
    app.device.scheduledNotifications.clear();

    await relaunchApp(app);

    expect(listReminders(app.device)).toEqual([ANA_REMINDER]);
  });

  test('is not scheduled again while it is unchanged', async () => {
    const schedule = jest.spyOn(app.services.notifications, 'schedule');

    await app.dispatch(syncReminders());

    expect(schedule).not.toHaveBeenCalled();
  });

  test('is not canceled by a sync that precedes loading the records', async () => {
    await createApp(app.device).dispatch(syncReminders());

    expect(listReminders(app.device)).toEqual([ANA_REMINDER]);
  });

  test('changes notificationId without changing updatedAt', async () => {
    advanceClock(app.device, 5);

    await app.dispatch(changeSetting('expiryReminders', false));

    expect(readStoredRecords(app.device, 'codes')).toMatchObject([
      { notificationId: null, updatedAt: '2027-01-10T10:00:00.000Z' },
    ]);
  });
});

describe('the reminder of a guest list', () => {
  let passIds;

  beforeEach(async () => {
    passIds = await saveGuests(app, ['Attic', 'Barn', 'Cellar'], {
      ...LOFT,
      duration: toDuration(30),
    });
  });

  test('covers all its passes', () => {
    expect(listReminders(app.device)).toEqual([
      '2027-01-10T10:30:00.000Z 3 guest passes have expired',
    ]);
  });

  test('no longer covers an extended pass', async () => {
    await app.dispatch(extendCode(passIds[1], toDuration(30)));

    expect(listReminders(app.device)).toEqual([
      '2027-01-10T10:30:00.000Z 2 guest passes have expired',
      '2027-01-10T11:00:00.000Z Guest pass for Barn has expired',
    ]);
  });

  test('names the guest of its only remaining pass', async () => {
    await app.dispatch(deleteCodes(passIds.slice(1)));

    expect(listReminders(app.device)).toEqual([ANA_REMINDER]);
  });
});

describe('with 61 passes that expire a minute apart', () => {
  beforeEach(async () => {
    for (let minutes = 10; minutes <= 70; minutes++) await savePass(`Guest ${minutes}`, minutes);
  });

  test('only the earliest 60 have a reminder', () => {
    const reminders = listReminders(app.device);

    expect(reminders).toHaveLength(60);
    expect(reminders.at(-1)).toBe('2027-01-10T11:09:00.000Z Guest pass for Guest 69 has expired');
  });

  test('the last gets its reminder once the first has expired', async () => {
    advanceClock(app.device, 10);

    await app.dispatch(syncReminders());

    expect(listReminders(app.device).at(-1)).toBe(
      '2027-01-10T11:10:00.000Z Guest pass for Guest 70 has expired',
    );
  });
});

describe('the notification permission', () => {
  let requestPermission;

  beforeEach(() => {
    app.device.permissions.notifications = 'undetermined';
    requestPermission = jest.spyOn(app.services.notifications, 'requestPermission');
  });

  test('is requested for the first timed pass, which then gets its reminder', async () => {
    await savePass('Attic', 30);

    expect(requestPermission).toHaveBeenCalledTimes(1);
    expect(listReminders(app.device)).toEqual([ANA_REMINDER]);
  });

  test('is not requested for a permanent code', async () => {
    await saveCode(app, LOFT);

    expect(requestPermission).not.toHaveBeenCalled();
  });

  test('is not requested while reminders are off', async () => {
    await app.dispatch(changeSetting('expiryReminders', false));

    await savePass('Attic', 30);

    expect(requestPermission).not.toHaveBeenCalled();
  });

  test('leaves a pass without a reminder if denied', async () => {
    app.device.permissions.notifications = 'denied';

    const passId = await savePass('Attic', 30);

    expect(app.getCode(passId).notificationId).toBeNull();
    expect(listReminders(app.device)).toEqual([]);
  });
});

describe('a notification failure', () => {
  test.each(['getPermission', 'requestPermission', 'setChannelName', 'listScheduled', 'schedule'])(
    'in %s does not fail a save',
    async (methodName) => {
      app.device.permissions.notifications = 'undetermined';
      failMethod(app.services.notifications, methodName);

      await savePass('Attic', 30);

      expect(readStoredRecords(app.device, 'codes')).toMatchObject([
        { guestName: 'Attic', notificationId: null },
      ]);
    },
  );

  test('in cancel does not fail a revocation, and the next sync cancels the reminder', async () => {
    const passId = await savePass('Attic', 30);
    const cancel = failMethod(app.services.notifications, 'cancel');
    await app.dispatch(revokeCode(passId));
    cancel.mockRestore();

    await app.dispatch(syncReminders());

    expect(listReminders(app.device)).toEqual([]);
  });
});
