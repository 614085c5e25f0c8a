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
 * Returns the state in which every mutation starts. Entry's password is lost, and `backup` has that
 * password and the deleted codes of Foyer and Garage.
 */
export async function createScenario() {
  scenarioTemplate ??= await buildScenarioTemplate();
  const { device, ids, backup } = scenarioTemplate;
  return { app: await launchApp(await copyDevice(device)), ids, backup };
}

async function buildScenarioTemplate() {
  const app = await launchApp();
  const ids = {
    attic: await saveCode(app, { ...LOFT, guestName: 'Attic', duration: toDuration(30) }),
    barn: await saveCode(app, { ...LOFT, guestName: 'Barn' }),
    cellar: await saveCode(app, { ...CABIN, guestName: 'Cellar', duration: toDuration(120) }),
    deck: await saveCode(app, { ...LOBBY, guestName: 'Deck' }),
    entry: await saveCode(app, { ...LOFT, guestName: 'Entry' }),
    foyer: await saveCode(app, { ...LOFT, guestName: 'Foyer' }),
    garage: await saveCode(app, { ...STUDIO, guestName: 'Garage', duration: toDuration(30) }),
  };
  const { backup } = await app.dispatch(openBackup(await createBackupFile(app), RECOVERY_KEY));
  await app.dispatch(deleteCodes([ids.foyer, ids.garage]));
  losePassword(app.device, ids.entry);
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
      saveCode(app, { ...STUDIO, guestName: 'Hall', duration: toDuration(30) }),
    expectedChanges: { Hall: { ...STUDIO, expiresAt: '2027-01-10T10:30:00.000Z' } },
  },
  {
    name: 'create on a saved network',
    runMutation: ({ app }) => saveCode(app, { ...LOFT, guestName: 'Hall' }),
    expectedChanges: { Hall: LOFT },
  },
  {
    name: 'batch create',
    runMutation: ({ app }) =>
      saveGuests(app, ['Hall', 'Inn', 'Jetty'], { ...STUDIO, duration: toDuration(30) }),
    expectedChanges: { Hall: STUDIO, Inn: STUDIO, Jetty: STUDIO },
  },
  {
    name: 'edit of the text',
    runMutation: ({ app, ids }) => saveEdit(app, ids.attic, { label: 'Upstairs' }),
    expectedChanges: { Attic: { ...LOFT, label: 'Upstairs' } },
  },
  describeCredentialEdit('edit of the SSID', 'Cellar', { ...CABIN, ssid: 'Chalet' }),
  describeCredentialEdit('edit to Open', 'Cellar', { security: 'nopass', password: null }),
  ...[
    describeCredentialEdit('edit of the password', 'Attic', { ...LOFT, password: 'new-password' }),
    describeCredentialEdit('edit of SSID and password', 'Cellar', STUDIO),
    describeCredentialEdit('edit to another saved network', 'Cellar', LOFT),
    describeCredentialEdit('edit from Open', 'Deck', { security: 'WPA', password: 'new-password' }),
  ].map((edit) => ({ ...edit, replacesPassword: true })),
  {
    name: 'extend',
    runMutation: ({ app, ids }) => app.dispatch(extendCode(ids.attic, toDuration(30))),
    expectedChanges: { Attic: { expiresAt: '2027-01-10T11:00:00.000Z', durationMinutes: 60 } },
  },
  {
    name: 'revoke',
    runMutation: ({ app, ids }) => app.dispatch(revokeCode(ids.attic)),
    expectedChanges: { Attic: { revokedAt: '2027-01-10T10:00:00.000Z' } },
  },
  {
    name: 'delete',
    runMutation: ({ app, ids }) => app.dispatch(deleteCodes([ids.attic, ids.cellar])),
    expectedChanges: { Attic: undefined, Cellar: undefined },
  },
  {
    name: 'password change',
    runMutation: ({ app, ids }) => changeRouterPassword(app, ids.attic, 'new-password'),
    expectedChanges: {
      Attic: { password: 'new-password' },
      Barn: { password: 'new-password' },
      Entry: { password: 'new-password' },
    },
    hasSeveralCommits: true,
  },
  {
    name: 'restore',
    runMutation: ({ app, backup }) => app.dispatch(restoreBackup(backup)),
    expectedChanges: { Entry: LOFT, Foyer: LOFT, Garage: STUDIO },
    hasSeveralCommits: true,
  },
  {
    name: 'delete all',
    runMutation: ({ app }) => app.dispatch(deleteAllData()),
    expectedChanges: {
      Attic: undefined,
      Barn: undefined,
      Cellar: undefined,
      Deck: undefined,
      Entry: undefined,
    },
    hasSeveralCommits: true,
  },
];
