import { applyChanges } from '@/domain/codeLifecycle';
import { listCurrentCodes } from '@/domain/savedNetwork';
import { trimToNull } from '@/domain/text';
import { getNextUpdatedAt } from '@/domain/timestamp';
import { readPassword, writePasswords } from '@/services/storage/passwordStore';
import type { ProgressListener } from '@/types/Progress';

import type { AppThunk } from '..';
import { commitChanges } from '../operations/commitChanges';
import { createQueuedThunk, type TaskContext } from '../operations/queuedThunk';
import { fillDraft } from '../reducers/formSlice';
import { selectCodes, selectRequiredCode, selectRequiredNetwork } from '../selectors';

type PasswordChange = {
  readonly networkId: string;
  readonly password: string;
  readonly codeIds: readonly string[];
};

/** Fills the Create draft from a saved network. Returns false if its password is unreadable. */
export function fillDraftFromNetwork(networkId: string): AppThunk<boolean> {
  return createQueuedThunk(async ({ dispatch, getState, services }) => {
    const { ssid, security, hidden } = selectRequiredNetwork(getState(), networkId);
    const password =
      security === 'nopass' ? '' : await readPassword(services.secureStore, networkId);
    dispatch(
      fillDraft({ networkId, fields: { ssid, security, hidden, password: password ?? '' } }),
    );
    return password !== null;
  });
}

/** An empty `name` removes the network's name. */
export function renameNetwork(networkId: string, name: string): AppThunk {
  return createQueuedThunk(async (context) => {
    const network = selectRequiredNetwork(context.getState(), networkId);
    await commitChanges(context, { savedNetworks: [{ ...network, name: trimToNull(name) }] });
  });
}

/**
 * Updates the saved network, then the given codes, and returns the number of updated codes.
 * Each `updatedAt` changes before its password, so an older backup never repairs a changed record.
 */
export function changeNetworkPassword(
  change: PasswordChange,
  onProgress?: ProgressListener,
): AppThunk<number> {
  return createQueuedThunk(async (context) => {
    const { dispatch, getState, services } = context;
    const { networkId, password } = change;
    const network = selectRequiredNetwork(getState(), networkId);
    const updatedAt = getNextUpdatedAt(network.updatedAt, services.clock.getNowMs());
    await commitChanges(context, { savedNetworks: [{ ...network, updatedAt }] });
    await writePasswords(services.secureStore, [{ id: networkId, password }]);
    if (getState().form.networkId === networkId)
      dispatch(fillDraft({ networkId, fields: { password } }));
    return updateCodePasswords(context, change, onProgress);
  });
}

/** Gives a permanent or active code its saved network's current password. */
export function updateCodePassword(codeId: string): AppThunk {
  return createQueuedThunk(async (context) => {
    const { networkId } = selectRequiredCode(context.getState(), codeId);
    const password = await readPassword(context.services.secureStore, networkId);
    if (password === null) throw new Error(`password of network ${networkId} is unreadable`);
    await updateCodePasswords(context, { networkId, password, codeIds: [codeId] });
  });
}

/** Skips expired and revoked passes: keeping the old password is what ends their access. */
async function updateCodePasswords(
  context: TaskContext,
  { networkId, password, codeIds }: PasswordChange,
  onProgress?: ProgressListener,
): Promise<number> {
  const { secureStore, clock } = context.services;
  const nowMs = clock.getNowMs();
  const requestedIds = new Set(codeIds);
  const codes = listCurrentCodes(selectCodes(context.getState()), networkId, nowMs).filter(
    ({ id }) => requestedIds.has(id),
  );
  await commitChanges(context, {
    updatedCodes: codes.map((code) => applyChanges(code, {}, nowMs)),
  });
  await writePasswords(
    secureStore,
    codes.map(({ id }) => ({ id, password })),
    onProgress,
  );
  return codes.length;
}
