import type { BackupErrorCode } from '@/types/Backup';

const SIGNATURE = new TextEncoder().encode('PORCHLIGHT');
const FORMAT_VERSION = 1;

/** The unencrypted start of a backup file. AES-GCM authenticates it as additional data. */
export const BACKUP_HEADER = Uint8Array.of(...SIGNATURE, FORMAT_VERSION);

export function buildBackupFile(sealedContent: Uint8Array): Uint8Array {
  const file = new Uint8Array(BACKUP_HEADER.length + sealedContent.length);
  file.set(BACKUP_HEADER);
  file.set(sealedContent, BACKUP_HEADER.length);
  return file;
}

export function validateBackupHeader(file: Uint8Array): BackupErrorCode | null {
  if (!SIGNATURE.every((byte, index) => file[index] === byte)) return 'not-a-backup';
  const version = file[SIGNATURE.length] ?? 0;
  if (version > FORMAT_VERSION) return 'newer-format';
  return version === FORMAT_VERSION ? null : 'wrong-key-or-damaged';
}

export function getSealedContent(file: Uint8Array): Uint8Array {
  return file.slice(BACKUP_HEADER.length);
}
