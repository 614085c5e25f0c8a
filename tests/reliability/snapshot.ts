import { isDeepStrictEqual } from 'node:util';

import { listOrphanedKeys, listReminders, readStoredRecords } from '../support/store/deviceState';

/**
 * Returns the stored state, keyed by guest name and without ids, because a retry creates new ids.
 * `updatedAt` is apart from `codes` because a password change advances it before the password.
 */
export function takeSnapshot(device) {
  const codes = readStoredRecords(device, 'codes');
  const networks = readStoredRecords(device, 'networks');
  const mapByGuestName = (getValue) =>
    Object.fromEntries(codes.map((code) => [code.guestName, getValue(code)]));
  return {
    codes: mapByGuestName(
      ({ id, networkId, guestListId, notificationId, updatedAt, ...content }) => content,
    ),
    updatedAt: mapByGuestName((code) => code.updatedAt),
    networks: mapByGuestName((code) => {
      const { ssid, security, password } = networks.find(({ id }) => id === code.networkId);
      return { ssid, security, password };
    }),
    unusedNetworks: networks.filter(({ id }) => !codes.some((code) => code.networkId === id)),
    orphanedKeys: listOrphanedKeys(device),
    reminders: listReminders(device),
  };
}

/** Returns the entries of `actual` that no object of `versions` has; a missing key is undefined. */
export function findDifferences(actual, ...versions) {
  const keys = Object.keys(Object.assign({}, actual, ...versions));
  return Object.fromEntries(
    keys
      .filter((key) => !versions.some((version) => isDeepStrictEqual(actual[key], version[key])))
      .map((key) => [key, actual[key]]),
  );
}
