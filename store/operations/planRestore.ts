import { findMissingEntries } from '@/domain/backup/missingEntries';
import { indexById } from '@/domain/recordChanges';
import { readWifiNetworks, type PasswordEntry } from '@/services/storage/passwordStore';
import type { Backup, RestoreSummary } from '@/types/Backup';
import type { ProgressListener } from '@/types/Progress';
import type { RecordChanges } from '@/types/Records';

import type { TaskContext } from './queuedThunk';

type RestorePlan = {
  readonly changes: RecordChanges;
  readonly passwords: readonly PasswordEntry[];
  /** The added records that need a password and have none in the backup. */
  readonly unavailableIds: readonly string[];
  readonly summary: RestoreSummary;
};

/** Plans to add the missing records, and to repair unreadable passwords of unchanged records. */
export async function planRestore(
  { getState, services }: TaskContext,
  backup: Backup,
  onProgress?: ProgressListener,
): Promise<RestorePlan> {
  const { networks, codes } = getState().records;
  const localById = indexById([...networks, ...codes]);

  const { codes: addedCodes, networks: addedNetworks } = findMissingEntries(
    backup,
    localById,
    services.cryptography.createId,
  );

  const unchangedEntries = [...backup.networks, ...backup.codes].filter(
    ({ record, password }) =>
      password !== null && localById.get(record.id)?.updatedAt === record.updatedAt,
  );
  const readableById = await readWifiNetworks(
    services.secureStore,
    unchangedEntries.map(({ record }) => record),
    onProgress,
  );
  const repairedEntries = unchangedEntries.filter(({ record }) => !readableById.has(record.id));
  const repairedCount = repairedEntries.filter(({ record }) => 'networkId' in record).length;

  return {
    changes: {
      savedNetworks: addedNetworks.map(({ record }) => record),
      addedCodes: addedCodes.map(({ record }) => ({ ...record, notificationId: null })),
    },
    passwords: [...addedNetworks, ...addedCodes, ...repairedEntries].map(
      ({ record, password }) => ({ id: record.id, password }),
    ),
    unavailableIds: [...addedNetworks, ...addedCodes]
      .filter(({ record, password }) => record.security !== 'nopass' && password === null)
      .map(({ record }) => record.id),
    summary: {
      addedCount: addedCodes.length,
      repairedCount,
      skippedCount: backup.codes.length - addedCodes.length - repairedCount,
    },
  };
}
