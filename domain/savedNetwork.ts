import type { SavedNetwork } from '@/types/SavedNetwork';
import type { WifiCode } from '@/types/WifiCode';
import type { Credentials, WifiNetwork } from '@/types/WifiNetwork';

import { getCodeStatus, hasEnded } from './codeStatus';
import { compareTimestamps, toTimestamp } from './timestamp';

export type NamedNetwork = { readonly network: SavedNetwork; readonly displayName: string };

type SsidAndSecurity = Pick<Credentials, 'ssid' | 'security'>;

export function buildSavedNetwork(
  id: string,
  { ssid, security, hidden }: WifiNetwork,
  nowMs: number,
): SavedNetwork {
  const now = toTimestamp(nowMs);
  return {
    id,
    name: null,
    ssid,
    security,
    hidden,
    createdAt: now,
    updatedAt: now,
    lastUsedAt: now,
  };
}

export function hasSameSsidAndSecurity(left: SsidAndSecurity, right: SsidAndSecurity): boolean {
  return left.ssid === right.ssid && left.security === right.security;
}

export function hasPasswordChanged(network: SavedNetwork): boolean {
  return network.updatedAt !== network.createdAt;
}

/** Returns the permanent and active codes of one network. */
export function listCurrentCodes(
  codes: readonly WifiCode[],
  networkId: string,
  nowMs: number,
): WifiCode[] {
  return codes.filter(
    (code) => code.networkId === networkId && !hasEnded(getCodeStatus(code, nowMs)),
  );
}

/** Returns the ids of the networks that have no code besides `removedCodeIds`. */
export function findUnusedNetworkIds(
  codes: readonly WifiCode[],
  removedCodeIds: readonly string[],
): string[] {
  const removedIds = new Set(removedCodeIds);
  const unusedIds = new Set(
    codes.filter(({ id }) => removedIds.has(id)).map((code) => code.networkId),
  );
  for (const code of codes) {
    if (!removedIds.has(code.id)) unusedIds.delete(code.networkId);
  }
  return [...unusedIds];
}

/**
 * Returns `networks` with unique display names, most recently used first.
 * Equal names are numbered in order of creation, so using a network does not change its number.
 */
export function listNamedNetworks(networks: readonly SavedNetwork[]): NamedNetwork[] {
  const usedNames = new Set<string>();
  return [...networks]
    .sort((left, right) => compareTimestamps(left.createdAt, right.createdAt))
    .map((network) => {
      const displayName = getUniqueName((network.name ?? network.ssid).trim(), usedNames);
      usedNames.add(displayName);
      return { network, displayName };
    })
    .sort((left, right) => compareTimestamps(right.network.lastUsedAt, left.network.lastUsedAt));
}

function getUniqueName(name: string, usedNames: ReadonlySet<string>): string {
  let uniqueName = name;
  for (let suffix = 2; usedNames.has(uniqueName); suffix++) uniqueName = `${name} (${suffix})`;
  return uniqueName;
}
