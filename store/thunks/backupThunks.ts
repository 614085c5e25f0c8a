import { format } from 'date-fns/format';

import { MAX_BACKUP_BYTES } from '@/constants/limits';
import { encodeBackup } from '@/domain/backup/backupContent';
import { BACKUP_HEADER, buildBackupFile } from '@/domain/backup/backupFile';
import { readWifiNetworks } from '@/services/storage/passwordStore';
import type { ProgressListener } from '@/types/Progress';

import type { AppThunk } from '..';
import { createQueuedThunk } from '../operations/queuedThunk';

type CreatedBackup = { readonly uri: string; readonly unreadableCodeCount: number };

/** Writes every code and network to an encrypted temporary file. */
export function createBackup(
  key: Uint8Array,
  onProgress?: ProgressListener,
): AppThunk<CreatedBackup> {
  return createQueuedThunk(async ({ getState, services }) => {
    const { networks, codes } = getState().records;
    const readableById = await readWifiNetworks(
      services.secureStore,
      [...networks, ...codes],
      onProgress,
    );
    const getPassword = (id: string): string | null => readableById.get(id)?.password ?? null;
    const content = encodeBackup({
      networks: networks.map((record) => ({ record, password: getPassword(record.id) })),
      codes: codes.map((record) => ({ record, password: getPassword(record.id) })),
    });

    const file = buildBackupFile(await services.cryptography.encrypt(content, key, BACKUP_HEADER));
    if (file.length > MAX_BACKUP_BYTES) {
      throw new RangeError(`backup has ${file.length} bytes; the limit is ${MAX_BACKUP_BYTES}`);
    }
    const fileName = `porchlight-${format(services.clock.getNowMs(), 'yyyy-MM-dd-HHmm')}.backup`;
    return {
      uri: await services.fileCache.writeFile(fileName, file),
      unreadableCodeCount: codes.filter(({ id }) => !readableById.has(id)).length,
    };
  });
}
