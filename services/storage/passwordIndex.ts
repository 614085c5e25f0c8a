import type { SecureStore } from '@/types/Services';

// The secure store cannot list its keys, so it also holds the ids that have a password. They are
// split into 16 buckets by the first hexadecimal digit, and a change rewrites only its buckets.
const BUCKETS = [...'0123456789abcdef'];

export async function readIndexedIds(secureStore: SecureStore): Promise<string[]> {
  const buckets: string[][] = [];
  for (const bucket of BUCKETS) buckets.push(await readBucket(secureStore, bucket));
  return buckets.flat();
}

export function addToIndex(secureStore: SecureStore, ids: readonly string[]): Promise<void> {
  return updateBuckets(secureStore, ids, (indexedIds, id) => indexedIds.add(id));
}

export function removeFromIndex(secureStore: SecureStore, ids: readonly string[]): Promise<void> {
  return updateBuckets(secureStore, ids, (indexedIds, id) => indexedIds.delete(id));
}

async function updateBuckets(
  secureStore: SecureStore,
  ids: readonly string[],
  applyId: (indexedIds: Set<string>, id: string) => void,
): Promise<void> {
  for (const bucket of BUCKETS) {
    const bucketIds = ids.filter((id) => id.startsWith(bucket));
    if (bucketIds.length === 0) continue;
    const indexedIds = new Set(await readBucket(secureStore, bucket));
    for (const id of bucketIds) applyId(indexedIds, id);
    await writeBucket(secureStore, bucket, [...indexedIds]);
  }
}

async function readBucket(secureStore: SecureStore, bucket: string): Promise<string[]> {
  return (await secureStore.getItem(getBucketKey(bucket)))?.split(',') ?? [];
}

function writeBucket(
  secureStore: SecureStore,
  bucket: string,
  ids: readonly string[],
): Promise<void> {
  const key = getBucketKey(bucket);
  return ids.length === 0 ? secureStore.deleteItem(key) : secureStore.setItem(key, ids.join(','));
}

function getBucketKey(bucket: string): string {
  return `index.${bucket}`;
}
