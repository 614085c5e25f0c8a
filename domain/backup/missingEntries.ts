import type { Backup } from '@/types/Backup';

/**
 * Returns the codes of `backup` that `localById` lacks, and the networks to add with them.
 * A network whose password changed after the local one's is added under a new id. Linked to the
 * local network, its codes would be flagged as outdated and offered the older password.
 */
export function findMissingEntries(
  backup: Backup,
  localById: ReadonlyMap<string, { readonly updatedAt: string }>,
  createId: () => string,
): Backup {
  const newIds = new Map<string, string>();
  for (const { record } of backup.networks) {
    const local = localById.get(record.id);
    if (local && local.updatedAt < record.updatedAt) newIds.set(record.id, createId());
  }
  const resolveId = (networkId: string): string => newIds.get(networkId) ?? networkId;

  const codes = backup.codes
    .filter(({ record }) => !localById.has(record.id))
    .map(({ record, password }) => ({
      record: { ...record, networkId: resolveId(record.networkId) },
      password,
    }));
  const neededIds = new Set(codes.map(({ record }) => record.networkId));
  const networks = backup.networks
    .map(({ record, password }) => ({ record: { ...record, id: resolveId(record.id) }, password }))
    .filter(({ record }) => neededIds.has(record.id) && !localById.has(record.id));
  return { networks, codes };
}
