import { getDraftNetwork } from '@/domain/codeDraft';
import { buildCode } from '@/domain/codeLifecycle';
import { trimToNull } from '@/domain/text';
import type { Duration } from '@/types/Duration';
import type { ProgressListener } from '@/types/Progress';
import type { WifiCode } from '@/types/WifiCode';
import type { WifiNetwork } from '@/types/WifiNetwork';

import type { AppThunk } from '..';
import { createMutation } from './createMutation';
import { requestReminderPermission } from './reminderThunks';
import { commitWithPasswords } from '../operations/commitChanges';
import { resolveNetwork } from '../operations/resolveNetwork';
import { resetDraft, setGuestListText } from '../reducers/formSlice';
import { selectDraft } from '../selectors';

/** The fields that differ between the codes of one save. */
type CodeIdentity = Pick<WifiCode, 'id' | 'guestListId' | 'guestName'>;

type CommonFields = Pick<WifiCode, 'label' | 'source'> & {
  readonly wifiNetwork: WifiNetwork;
  readonly preferredNetworkId: string | null;
  readonly duration: Duration;
};

/** Saves the Create draft as one code and returns the code's id. */
export function saveDraft(): AppThunk<string> {
  return async (dispatch, getState, { services }) => {
    const id = services.cryptography.createId();
    const guestName = trimToNull(selectDraft(getState()).guestName);
    await dispatch(addDraftCodes([{ id, guestListId: null, guestName }]));
    return id;
  };
}

/** Saves the Create draft once for each name, all or none, and returns their `guestListId`. */
export function saveGuestList(
  guestNames: readonly string[],
  onProgress?: ProgressListener,
): AppThunk<string> {
  return async (dispatch, _getState, { services: { cryptography } }) => {
    const guestListId = cryptography.createId();
    const identities = guestNames.map((guestName) => ({
      id: cryptography.createId(),
      guestListId,
      guestName,
    }));
    await dispatch(addDraftCodes(identities, onProgress));
    dispatch(setGuestListText(''));
    return guestListId;
  };
}

/** Returns the new code's id. */
export function saveScannedCode(wifiNetwork: WifiNetwork): AppThunk<string> {
  return async (dispatch, _getState, { services }) => {
    const id = services.cryptography.createId();
    const fields: CommonFields = {
      wifiNetwork,
      preferredNetworkId: null,
      duration: { kind: 'none' },
      label: null,
      source: 'scanned',
    };
    await dispatch(addCodes([{ id, guestListId: null, guestName: null }], fields));
    return id;
  };
}

function addDraftCodes(
  identities: readonly CodeIdentity[],
  onProgress?: ProgressListener,
): AppThunk {
  return async (dispatch, getState) => {
    const draft = selectDraft(getState());
    const fields: CommonFields = {
      wifiNetwork: getDraftNetwork(draft),
      preferredNetworkId: getState().form.networkId,
      duration: draft.duration,
      label: trimToNull(draft.label),
      source: 'created',
    };
    await dispatch(addCodes(identities, fields, onProgress));
    dispatch(resetDraft());
    if (draft.duration.kind !== 'none') void dispatch(requestReminderPermission());
  };
}

function addCodes(
  identities: readonly CodeIdentity[],
  { wifiNetwork, preferredNetworkId, ...fields }: CommonFields,
  onProgress?: ProgressListener,
): AppThunk {
  return createMutation(async (context) => {
    const { network, isNew } = await resolveNetwork(context, wifiNetwork, preferredNetworkId);
    const nowMs = context.services.clock.getNowMs();
    const addedCodes = identities.map((identity) =>
      buildCode({ ...identity, ...fields, network }, nowMs),
    );
    const newRecords = isNew ? [network, ...addedCodes] : addedCodes;
    const passwords = newRecords.map(({ id }) => ({ id, password: wifiNetwork.password }));
    await commitWithPasswords(
      context,
      { savedNetworks: [network], addedCodes },
      passwords,
      onProgress,
    );
  });
}
