import { applyExtension, applyRevocation } from '@/domain/codeLifecycle';
import { findUnusedNetworkIds } from '@/domain/savedNetwork';
import { deletePasswords } from '@/services/storage/passwordStore';
import type { TimedDuration } from '@/types/Duration';
import type { ProgressListener } from '@/types/Progress';
import type { WifiCode } from '@/types/WifiCode';

import type { AppThunk } from '..';
import { createMutation } from './createMutation';
import { commitChanges } from '../operations/commitChanges';
import { selectCodes, selectRequiredCode } from '../selectors';

export function extendCode(codeId: string, duration: TimedDuration): AppThunk {
  return updateCode(codeId, (code, nowMs) => applyExtension(code, duration, nowMs));
}

export function revokeCode(codeId: string): AppThunk {
  return updateCode(codeId, applyRevocation);
}

/** Also deletes each network that has no other code. */
export function deleteCodes(codeIds: readonly string[], onProgress?: ProgressListener): AppThunk {
  return createMutation(async (context) => {
    const { secureStore, crashReporter } = context.services;
    const networkIds = findUnusedNetworkIds(selectCodes(context.getState()), codeIds);
    await commitChanges(context, { deletedCodeIds: codeIds, deletedNetworkIds: networkIds });
    // The deletion is committed. The next launch deletes any password that remains.
    await deletePasswords(secureStore, [...codeIds, ...networkIds], onProgress).catch(
      crashReporter.record,
    );
  });
}

function updateCode(
  codeId: string,
  applyUpdate: (code: WifiCode, nowMs: number) => WifiCode,
): AppThunk {
  return createMutation(async (context) => {
    const code = selectRequiredCode(context.getState(), codeId);
    await commitChanges(context, {
      updatedCodes: [applyUpdate(code, context.services.clock.getNowMs())],
    });
  });
}
