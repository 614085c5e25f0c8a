import type { ProgressListener } from '@/types/Progress';
import type { SavedNetwork } from '@/types/SavedNetwork';
import type { Database, SecureStore } from '@/types/Services';
import type { WifiCode } from '@/types/WifiCode';
import type { WifiNetwork } from '@/types/WifiNetwork';

import { addToIndex, readIndexedIds, removeFromIndex } from './passwordIndex';
import { readProtectedRecordIds } from './recordTables';

/** `id` is that of a code or a saved network. A null `password` is not stored. */
export type PasswordEntry = { readonly id: string; readonly password: string | null };

/** Returns null if the password is missing or unreadable. */
export function readPassword(secureStore: SecureStore, id: string): Promise<string | null> {
  return secureStore.getItem(getPasswordKey(id)).catch(() => null);
}

/** Returns the networks of `records` by id, without those whose password is unavailable. */
export async function readWifiNetworks(
  secureStore: SecureStore,
  records: readonly (WifiCode | SavedNetwork)[],
  onProgress?: ProgressListener,
): Promise<Map<string, WifiNetwork>> {
  const networksById = new Map<string, WifiNetwork>();
  for (const [index, record] of records.entries()) {
    const network = await readWifiNetwork(secureStore, record);
    if (network) networksById.set(record.id, network);
    onProgress?.((index + 1) / records.length);
  }
  return networksById;
}

/** Returns `record`'s network with its password, or null if the password is unavailable. */
export async function readWifiNetwork(
  secureStore: SecureStore,
  record: WifiCode | SavedNetwork,
): Promise<WifiNetwork | null> {
  const { id, ssid, security, hidden } = record;
  if (security === 'nopass') return { ssid, security, hidden, password: null };
  const password = await readPassword(secureStore, id);
  return password ? { ssid, security, hidden, password } : null;
}

/** Returns the first of `records` that has `password`. An unavailable password matches nothing. */
export async function findRecordByPassword<Value extends WifiCode | SavedNetwork>(
  secureStore: SecureStore,
  records: readonly Value[],
  password: string | null,
): Promise<Value | null> {
  for (const record of records) {
    const network = await readWifiNetwork(secureStore, record);
    if (network?.password === password) return record;
  }
  return null;
}

/** Writes the index first, so that no interruption leaves a password that cannot be found. */
export async function writePasswords(
  secureStore: SecureStore,
  entries: readonly PasswordEntry[],
  onProgress?: ProgressListener,
): Promise<void> {
  const storedEntries = entries.flatMap(({ id, password }) => (password ? [{ id, password }] : []));
  await addToIndex(
    secureStore,
    storedEntries.map(({ id }) => id),
  );
  for (const [index, { id, password }] of storedEntries.entries()) {
    await secureStore.setItem(getPasswordKey(id), password);
    onProgress?.((index + 1) / storedEntries.length);
  }
}

/** Rejects unless every password reads as null afterwards, because iOS ignores deletion failures. */
export async function deletePasswords(
  secureStore: SecureStore,
  ids: readonly string[],
  onProgress?: ProgressListener,
): Promise<void> {
  const deletedIds: string[] = [];
  for (const [index, id] of ids.entries()) {
    await secureStore.deleteItem(getPasswordKey(id));
    if ((await secureStore.getItem(getPasswordKey(id))) === null) deletedIds.push(id);
    onProgress?.((index + 1) / ids.length);
  }
  await removeFromIndex(secureStore, deletedIds);
  if (deletedIds.length < ids.length) {
    throw new Error(`secure store deleted ${deletedIds.length} of ${ids.length} passwords`);
  }
}

/** Deletes the indexed passwords that no row needs. Deletes nothing if either id list is unreadable. */
export async function deleteOrphanedPasswords(
  secureStore: SecureStore,
  database: Database,
  onProgress?: ProgressListener,
): Promise<void> {
  const neededIds = await readProtectedRecordIds(database);
  const indexedIds = await readIndexedIds(secureStore);
  const orphanedIds = indexedIds.filter((id) => !neededIds.has(id));
  await deletePasswords(secureStore, orphanedIds, onProgress);
}

function getPasswordKey(id: string): string {
  return `password.${id}`;
}
