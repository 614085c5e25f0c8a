import { MAX_BACKUP_BYTES } from '@/constants/limits';
import { decodeBackup } from '@/domain/backup/backupContent';
import { BACKUP_HEADER, getSealedContent, validateBackupHeader } from '@/domain/backup/backupFile';
import { parseRecoveryKey } from '@/domain/backup/recoveryKey';
import { getCodeStatus } from '@/domain/codeStatus';
import { deletePasswords } from '@/services/storage/passwordStore';
import type { Backup, BackupErrorCode, RestoreSummary } from '@/types/Backup';
import type { ProgressListener } from '@/types/Progress';

import type { AppThunk } from '..';
import { createMutation } from './createMutation';
import { requestReminderPermission } from './reminderThunks';
import { commitWithPasswords } from '../operations/commitChanges';
import { planRestore } from '../operations/planRestore';
import { createQueuedThunk } from '../operations/queuedThunk';

type Refusal = { ok: false; error: BackupErrorCode };

/** Returns null if the host cancels. */
export function pickBackupFile(): AppThunk<{ ok: true; file: Uint8Array } | Refusal | null> {
  return async (_dispatch, _getState, { services }) => {
    const picked = await services.documentPicker.pickFile(MAX_BACKUP_BYTES);
    if (picked.kind === 'canceled') return null;
    if (picked.kind === 'too-large') return { ok: false, error: 'too-large' };
    const error = validateBackupHeader(picked.bytes);
    return error ? { ok: false, error } : { ok: true, file: picked.bytes };
  };
}

/** Decrypts and validates the whole `file`. Writes nothing. */
export function openBackup(
  file: Uint8Array,
  keyText: string,
): AppThunk<{ ok: true; backup: Backup } | Refusal> {
  return async (_dispatch, _getState, { services }) => {
    const error = validateBackupHeader(file);
    if (error) return { ok: false, error };
    const key = parseRecoveryKey(keyText);
    if (!key) return { ok: false, error: 'invalid-key' };
    try {
      const content = await services.cryptography.decrypt(
        getSealedContent(file),
        key,
        BACKUP_HEADER,
      );
      return { ok: true, backup: decodeBackup(content) };
    } catch {
      return { ok: false, error: 'wrong-key-or-damaged' };
    }
  };
}

export function previewRestore(
  backup: Backup,
  onProgress?: ProgressListener,
): AppThunk<RestoreSummary> {
  return createQueuedThunk(
    async (context) => (await planRestore(context, backup, onProgress)).summary,
  );
}

export function restoreBackup(
  backup: Backup,
  onProgress?: ProgressListener,
): AppThunk<RestoreSummary> {
  return createMutation(async (context) => {
    const { changes, passwords, unavailableIds, summary } = await planRestore(context, backup);
    // A failed deletion can have left another version's password under one of these ids.
    await deletePasswords(context.services.secureStore, unavailableIds);
    await commitWithPasswords(context, changes, passwords, onProgress);

    const nowMs = context.services.clock.getNowMs();
    if (changes.addedCodes?.some((code) => getCodeStatus(code, nowMs) === 'active')) {
      void context.dispatch(requestReminderPermission());
    }
    return summary;
  });
}
