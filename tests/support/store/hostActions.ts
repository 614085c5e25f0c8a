// Each function dispatches what a screen dispatches for one action of the host.
import { createDraftFromCode, getCodeEdit } from '@/domain/codeDraft';
import { updateDraft } from '@/store/reducers/formSlice';
import { createBackup } from '@/store/thunks/backupThunks';
import { saveDraft, saveGuestList } from '@/store/thunks/createThunks';
import { editCode } from '@/store/thunks/editThunks';
import { changeNetworkPassword, fillDraftFromNetwork } from '@/store/thunks/networkThunks';
import { openBackup, restoreBackup } from '@/store/thunks/restoreThunks';

import { getStoredPassword } from './deviceState';

export const RECOVERY_KEY = '0011-2233-4455-6677-8899-AABB-CCDD-EEFF';
export const BACKUP_KEY = Uint8Array.from(Buffer.from('00112233445566778899aabbccddeeff', 'hex'));

/** Types `draftFields` on Create and saves. Returns the code's id. */
export async function saveCode(app, draftFields) {
  await app.dispatch(updateDraft(draftFields));
  return app.dispatch(saveDraft());
}

/** Taps the chip of `networkId`, types `draftFields` and saves. Returns the code's id. */
export async function saveCodeFromChip(app, networkId, draftFields = {}) {
  await app.dispatch(fillDraftFromNetwork(networkId));
  return saveCode(app, draftFields);
}

/** Returns the ids of the passes, in the order of `guestNames`. */
export async function saveGuests(app, guestNames, draftFields) {
  await app.dispatch(updateDraft(draftFields));
  const guestListId = await app.dispatch(saveGuestList(guestNames));
  const { codes } = app.getState().records;
  return codes.filter((code) => code.guestListId === guestListId).map(({ id }) => id);
}

/** Changes `draftFields` in the edit form and saves. */
export function saveEdit(app, codeId, draftFields) {
  const password = getStoredPassword(app.device, codeId);
  const savedDraft = createDraftFromCode(app.getCode(codeId), password);
  return app.dispatch(editCode(codeId, getCodeEdit({ ...savedDraft, ...draftFields }, savedDraft)));
}

/** Changes the password of the network of `codeId`, and requests it for every code of the app. */
export function changeRouterPassword(app, codeId, password) {
  const { networkId } = app.getCode(codeId);
  const codeIds = app.getState().records.codes.map(({ id }) => id);
  return app.dispatch(changeNetworkPassword({ networkId, password, codeIds }));
}

/** Returns the bytes of a backup that `RECOVERY_KEY` opens. */
export async function createBackupFile(app) {
  const { uri } = await app.dispatch(createBackup(BACKUP_KEY));
  return app.device.cachedFiles.get(uri);
}

/** Returns the restore's summary. */
export async function restoreBackupFile(app, file) {
  const result = await app.dispatch(openBackup(file, RECOVERY_KEY));
  if (!result.ok) throw new Error(`openBackup refused the file: ${result.error}`);
  return app.dispatch(restoreBackup(result.backup));
}
