import { toDuration } from '@/domain/duration';
import { deleteCodes, extendCode, revokeCode } from '@/store/thunks/codeThunks';
import { openBackup, restoreBackup } from '@/store/thunks/restoreThunks';
import { deleteAllData } from '@/store/thunks/settingsThunks';

import { losePassword } from '../support/store/faults';
import {
  changeRouterPassword,
  createBackupFile,
  RECOVERY_KEY,
  saveCode,
  saveEdit,
  saveGuests,
} from '../support/store/hostActions';
import { CABIN, LOBBY, LOFT } from '../support/store/networks';
import { launchApp } from '../support/store/testApp';
import { copyDevice } from '../support/store/testDevice';

const STUDIO = { ssid: 'Studio', security: 'WPA', password: 'studio-password' };

let scenarioTemplate;

/**
 * Returns the state in which every mutation starts. Eve's password is lost, and `backup` has that
 * password and the deleted codes of Fay and Gus.
 */
export async function createScenario() {
  scenarioTemplate ??= await buildScenarioTemplate();
  const { device, ids, backup } = scenarioTemplate;
  return { app: await launchApp(await copyDevice(device)), ids, backup };
}

async function buildScenarioTemplate() {
  const app = await launchApp();
  const ids = {
    ana: await saveCode(app, { ...LOFT, guestName: 'Ana', duration: toDuration(30) }),
    ben: await saveCode(app, { ...LOFT, guestName: 'Ben' }),
    cal: await saveCode(app, { ...CABIN, guestName: 'Cal', duration: toDuration(120) }),
    dee: await saveCode(app, { ...LOBBY, guestName: 'Dee' }),
    eve: await saveCode(app, { ...LOFT, guestName: 'Eve' }),
    fay: await saveCode(app, { ...LOFT, guestName: 'Fay' }),
    gus: await saveCode(app, { ...STUDIO, guestName: 'Gus', duration: toDuration(30) }),
  };
  const { backup } = await app.dispatch(openBackup(await createBackupFile(app), RECOVERY_KEY));
  await app.dispatch(deleteCodes([ids.fay, ids.gus]));
  losePassword(app.device, ids.eve);
  return { device: app.device, ids, backup };
}

function describeCredentialEdit(name, guestName, draftFields) {
  return {
    name,
    runMutation: ({ app, ids }) => saveEdit(app, ids[guestName.toLowerCase()], draftFields),
    expectedChanges: { [guestName]: draftFields },
  };
}

/**
 * - `expectedChanges`: the new values of each affected code, by guest name; undefined if deleted.
 * - `replacesPassword`: an interruption may leave the affected code unavailable.
 * - `hasSeveralCommits`: a rejection may follow changes that stay.
 */
export const MUTATIONS = [
  {
    name: 'create on a new network',
    runMutation: ({ app }) =>
      saveCode(app, { ...STUDIO, guestName: 'Hal', duration: toDuration(30) }),
    expectedChanges: { Hal: { ...STUDIO, expiresAt: '2027-01-10T10:30:00.000Z' } },
  },
  {
    name: 'create on a saved network',
    runMutation: ({ app }) => saveCode(app, { ...LOFT, guestName: 'Hal' }),
    expectedChanges: { Hal: LOFT },
  },
  {
    name: 'batch create',
    runMutation: ({ app }) =>
      saveGuests(app, ['Hal', 'Ida', 'Jon'], { ...STUDIO, duration: toDuration(30) }),
    expectedChanges: { Hal: STUDIO, Ida: STUDIO, Jon: STUDIO },
  },
  {
    name: 'edit of the text',
    runMutation: ({ app, ids }) => saveEdit(app, ids.ana, { label: 'Upstairs' }),
    expectedChanges: { Ana: { ...LOFT, label: 'Upstairs' } },
  },
  describeCredentialEdit('edit of the SSID', 'Cal', { ...CABIN, ssid: 'Chalet' }),
  describeCredentialEdit('edit to Open', 'Cal', { security: 'nopass', password: null }),
  ...[
    describeCredentialEdit('edit of the password', 'Ana', { ...LOFT, password: 'new-password' }),
    describeCredentialEdit('edit of SSID and password', 'Cal', STUDIO),
    describeCredentialEdit('edit to another saved network', 'Cal', LOFT),
    describeCredentialEdit('edit from Open', 'Dee', { security: 'WPA', password: 'new-password' }),
  ].map((edit) => ({ ...edit, replacesPassword: true })),
  {
    name: 'extend',
    runMutation: ({ app, ids }) => app.dispatch(extendCode(ids.ana, toDuration(30))),
    expectedChanges: { Ana: { expiresAt: '2027-01-10T11:00:00.000Z', durationMinutes: 60 } },
  },
  {
    name: 'revoke',
    runMutation: ({ app, ids }) => app.dispatch(revokeCode(ids.ana)),
    expectedChanges: { Ana: { revokedAt: '2027-01-10T10:00:00.000Z' } },
  },
  {
    name: 'delete',
    runMutation: ({ app, ids }) => app.dispatch(deleteCodes([ids.ana, ids.cal])),
    expectedChanges: { Ana: undefined, Cal: undefined },
  },
  {
    name: 'password change',
    runMutation: ({ app, ids }) => changeRouterPassword(app, ids.ana, 'new-password'),
    expectedChanges: {
      Ana: { password: 'new-password' },
      Ben: { password: 'new-password' },
      Eve: { password: 'new-password' },
    },
    hasSeveralCommits: true,
  },
  {
    name: 'restore',
    runMutation: ({ app, backup }) => app.dispatch(restoreBackup(backup)),
    expectedChanges: { Eve: LOFT, Fay: LOFT, Gus: STUDIO },
    hasSeveralCommits: true,
  },
  {
    name: 'delete all',
    runMutation: ({ app }) => app.dispatch(deleteAllData()),
    expectedChanges: {
      Ana: undefined,
      Ben: undefined,
      Cal: undefined,
      Dee: undefined,
      Eve: undefined,
    },
    hasSeveralCommits: true,
  },
];
