import type { SavedNetwork } from './SavedNetwork';
import type { WifiCode } from './WifiCode';

/** `password` is null for an open network and for a password that was unreadable. */
export type BackupEntry<Value> = { readonly record: Value; readonly password: string | null };

/** The decrypted content of a backup file. */
export type Backup = {
  readonly networks: readonly BackupEntry<SavedNetwork>[];
  readonly codes: readonly BackupEntry<WifiCode>[];
};

export type BackupErrorCode =
  'not-a-backup' | 'invalid-key' | 'wrong-key-or-damaged' | 'newer-format' | 'too-large';

export type RestoreSummary = {
  readonly addedCount: number;
  readonly repairedCount: number;
  readonly skippedCount: number;
};
