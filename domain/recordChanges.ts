import type { RecordChanges, Records } from '@/types/Records';

import { compareTimestamps } from './timestamp';

type Identified = { readonly id: string };

/** Returns `records` after `changes`, in the order in which the database returns them. */
export function applyRecordChanges(records: Records, changes: RecordChanges): Records {
  const { savedNetworks = [], addedCodes = [] } = changes;
  const knownNetworkIds = new Set(records.networks.map(({ id }) => id));
  const addedNetworks = savedNetworks.filter(({ id }) => !knownNetworkIds.has(id));
  const networks = updateList(records.networks, savedNetworks, changes.deletedNetworkIds);
  const codes = updateList(records.codes, changes.updatedCodes, changes.deletedCodeIds);
  return {
    networks: [...networks, ...addedNetworks],
    codes:
      addedCodes.length === 0
        ? codes
        : [...codes, ...addedCodes].sort((left, right) =>
            compareTimestamps(right.createdAt, left.createdAt),
          ),
  };
}

export function indexById<Value extends Identified>(values: readonly Value[]): Map<string, Value> {
  return new Map(values.map((value) => [value.id, value]));
}

function updateList<Value extends Identified>(
  values: readonly Value[],
  updatedValues: readonly Value[] = [],
  deletedIds: readonly string[] = [],
): Value[] {
  const updatedById = indexById(updatedValues);
  const deletedIdSet = new Set(deletedIds);
  return values
    .filter(({ id }) => !deletedIdSet.has(id))
    .map((value) => updatedById.get(value.id) ?? value);
}
