import { DurationRangeError, toDuration } from '@/domain/duration';
import { selectDraft } from '@/store/selectors';
import { saveScannedCode } from '@/store/thunks/createThunks';

import { readStoredRecords } from '../support/store/deviceState';
import { saveCode, saveGuests } from '../support/store/hostActions';
import { LOFT } from '../support/store/networks';
import { launchApp, relaunchApp } from '../support/store/testApp';
import { advanceClock } from '../support/store/testDevice';

let app;

beforeEach(async () => {
  app = await launchApp();
});

describe('saveDraft', () => {
  test('stores a pass that the next launch loads', async () => {
    const codeId = await saveCode(app, {
      ...LOFT,
      hidden: true,
      label: 'Upstairs',
      guestName: 'Attic',
      duration: toDuration(30),
    });

    expect((await relaunchApp(app)).getCode(codeId)).toEqual({
      id: '10000000-0000-4000-8000-000000000001',
      networkId: '20000000-0000-4000-8000-000000000002',
      guestListId: null,
      ssid: 'Loft',
      security: 'WPA',
      hidden: true,
      label: 'Upstairs',
      guestName: 'Attic',
      source: 'created',
      createdAt: '2027-01-10T10:00:00.000Z',
      updatedAt: '2027-01-10T10:00:00.000Z',
      expiresAt: '2027-01-10T10:30:00.000Z',
      durationMinutes: 30,
      revokedAt: null,
      notificationId: '10000000-0000-4000-8000-000000000001@2027-01-10T10:30:00.000Z',
    });
  });

  test('stores the SSID and password exactly as typed', async () => {
    await saveCode(app, { ssid: ' Loft ', password: ' "pass;word" ' });

    expect(readStoredRecords(app.device, 'codes')).toMatchObject([
      { ssid: ' Loft ', password: ' "pass;word" ' },
    ]);
  });

  test('trims the label and guest name, and stores an empty one as null', async () => {
    const codeId = await saveCode(app, { ...LOFT, label: '  ', guestName: ' Attic ' });

    expect(app.getCode(codeId)).toMatchObject({ label: null, guestName: 'Attic' });
  });

  test('discards a password typed for an open network', async () => {
    await saveCode(app, { ...LOFT, security: 'nopass' });

    expect([...app.device.secureItems]).toEqual([]);
  });

  test('clears the draft', async () => {
    await saveCode(app, { ...LOFT, guestName: 'Attic' });

    expect(selectDraft(app.getState())).toMatchObject({ ssid: '', password: '', guestName: '' });
  });

  test('leaves no password in the Redux state', async () => {
    await saveCode(app, LOFT);

    expect(JSON.stringify(app.getState())).not.toContain('loft-password');
  });

  test('refuses an end that has come closer than 5 minutes since it was chosen', async () => {
    const duration = { kind: 'until', untilMs: Date.parse('2027-01-10T10:30:00Z') };
    advanceClock(app.device, 26);

    await expect(saveCode(app, { ...LOFT, duration })).rejects.toThrow(DurationRangeError);
  });
});

describe('saveGuestList', () => {
  test('saves one pass for each name, with the same expiry', async () => {
    await saveGuests(app, ['Attic', 'Attic'], { ...LOFT, duration: toDuration(120) });

    const expectedPass = { ...LOFT, guestName: 'Attic', expiresAt: '2027-01-10T12:00:00.000Z' };
    expect(readStoredRecords(app.device, 'codes')).toMatchObject([expectedPass, expectedPass]);
  });

  test('lists the passes in the typed order, before and after a relaunch', async () => {
    const listGuestNames = ({ getState }) => getState().records.codes.map((code) => code.guestName);
    await saveCode(app, { ...LOFT, guestName: 'Earlier' });
    advanceClock(app.device, 1);

    await saveGuests(app, ['Cellar', 'Attic', 'Barn'], LOFT);

    expect(listGuestNames(app)).toEqual(['Cellar', 'Attic', 'Barn', 'Earlier']);
    expect(listGuestNames(await relaunchApp(app))).toEqual(['Cellar', 'Attic', 'Barn', 'Earlier']);
  });
});

describe('saveScannedCode', () => {
  test('stores a permanent code, even with a password that the form would refuse', async () => {
    await app.dispatch(saveScannedCode({ ...LOFT, password: 'é', hidden: false }));

    expect(readStoredRecords(app.device, 'codes')).toMatchObject([
      { source: 'scanned', expiresAt: null, password: 'é' },
    ]);
  });

  test('links two simultaneous saves to one new network', async () => {
    const saveLoft = () => app.dispatch(saveScannedCode({ ...LOFT, hidden: false }));

    await Promise.all([saveLoft(), saveLoft()]);

    expect(readStoredRecords(app.device, 'codes')).toMatchObject([LOFT, LOFT]);
    expect(readStoredRecords(app.device, 'networks')).toMatchObject([LOFT]);
  });
});

test('refuses an SSID that SQLite on iOS would truncate', async () => {
  await expect(saveCode(app, { ...LOFT, ssid: '\0Loft' })).rejects.toThrow('U+0000');
});
