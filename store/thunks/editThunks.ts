import type { CodeEdit } from '@/domain/codeDraft';
import { applyEdit } from '@/domain/codeLifecycle';
import { findUnusedNetworkIds } from '@/domain/savedNetwork';
import { deletePasswords, readPassword, writePasswords } from '@/services/storage/passwordStore';
import type { RecordChanges } from '@/types/Records';
import type { WifiCode } from '@/types/WifiCode';
import type { Credentials } from '@/types/WifiNetwork';

import type { AppThunk } from '..';
import { createMutation } from './createMutation';
import { requestReminderPermission } from './reminderThunks';
import { cleanUpPasswords, commitChanges } from '../operations/commitChanges';
import type { TaskContext } from '../operations/queuedThunk';
import { resolveNetwork } from '../operations/resolveNetwork';
import { selectCodes, selectRequiredCode, selectRequiredNetwork } from '../selectors';

/** The rows and the password of one version of a code. */
type CodeVersion = { readonly rows: RecordChanges; readonly password: string | null };

export function editCode(codeId: string, edit: CodeEdit): AppThunk {
  return createMutation(async (context) => {
    const code = selectRequiredCode(context.getState(), codeId);
    if (edit.credentials) await commitCredentialEdit(context, code, edit, edit.credentials);
    else await commitRowEdit(context, code, edit);
    if (edit.duration && edit.duration.kind !== 'none')
      void context.dispatch(requestReminderPermission());
  });
}

function commitRowEdit(context: TaskContext, code: WifiCode, edit: CodeEdit): Promise<void> {
  const network = selectRequiredNetwork(context.getState(), code.networkId);
  return commitChanges(context, {
    savedNetworks: edit.hidden === code.hidden ? [] : [{ ...network, hidden: edit.hidden }],
    updatedCodes: [applyEdit(code, edit, network, context.services.clock.getNowMs())],
  });
}

/** Also links `code` to the network that has `credentials`. */
async function commitCredentialEdit(
  context: TaskContext,
  code: WifiCode,
  edit: CodeEdit,
  credentials: Credentials,
): Promise<void> {
  const { secureStore, clock } = context.services;
  const state = context.getState();
  const wifiNetwork = { ...credentials, hidden: edit.hidden };
  const { network, isNew } = await resolveNetwork(context, wifiNetwork, code.networkId);
  const unusedNetworkIds = findUnusedNetworkIds(selectCodes(state), [code.id]);

  const oldVersion: CodeVersion = {
    password: await readPassword(secureStore, code.id),
    rows: {
      savedNetworks: [selectRequiredNetwork(state, code.networkId)],
      updatedCodes: [code],
      deletedNetworkIds: isNew ? [network.id] : [],
    },
  };
  const newVersion: CodeVersion = {
    password: credentials.password,
    rows: {
      savedNetworks: [network],
      updatedCodes: [applyEdit(code, edit, network, clock.getNowMs())],
      deletedNetworkIds: unusedNetworkIds.filter((id) => id !== network.id),
    },
  };

  try {
    // An existing network's password is rewritten too, so that a secure store that refuses writes
    // fails the edit before the code's password is deleted.
    await writePasswords(secureStore, [{ id: network.id, password: credentials.password }]);
    const hasNewPassword =
      newVersion.password !== null && newVersion.password !== oldVersion.password;
    if (hasNewPassword) await replaceVersion(context, code.id, oldVersion, newVersion);
    else await commitChanges(context, newVersion.rows);
  } finally {
    await cleanUpPasswords(context);
  }
}

/**
 * The code has no password while its row changes. An interruption can therefore make the code
 * unavailable, but never pairs one network's SSID with another's password.
 */
async function replaceVersion(
  context: TaskContext,
  id: string,
  oldVersion: CodeVersion,
  newVersion: CodeVersion,
): Promise<void> {
  const { secureStore } = context.services;
  let hasNewRows = false;
  try {
    await deletePasswords(secureStore, [id]);
    await commitChanges(context, newVersion.rows);
    hasNewRows = true;
    await writePasswords(secureStore, [{ id, password: newVersion.password }]);
  } catch (error) {
    if (hasNewRows) await commitChanges(context, oldVersion.rows);
    await writePasswords(secureStore, [{ id, password: oldVersion.password }]);
    throw error;
  }
}
