import { buildSavedNetwork, hasSameSsidAndSecurity } from '@/domain/savedNetwork';
import { toTimestamp } from '@/domain/timestamp';
import { findRecordByPassword } from '@/services/storage/passwordStore';
import type { SavedNetwork } from '@/types/SavedNetwork';
import type { WifiNetwork } from '@/types/WifiNetwork';

import { selectNetworks } from '../selectors';
import type { TaskContext } from './queuedThunk';

type ResolvedNetwork = {
  readonly network: SavedNetwork;
  readonly isNew: boolean;
};

/**
 * Returns the saved network that has the credentials of `wifiNetwork`, or a new one. Writes nothing.
 * `preferredId` decides between networks that a password change has made equal.
 */
export async function resolveNetwork(
  { getState, services }: TaskContext,
  wifiNetwork: WifiNetwork,
  preferredId: string | null,
): Promise<ResolvedNetwork> {
  // On iOS, expo-sqlite reads text only up to a NUL, so the SSID would change on the next launch.
  if (wifiNetwork.ssid.includes('\0')) throw new RangeError('ssid must not contain U+0000');

  const candidates = selectNetworks(getState())
    .filter((network) => hasSameSsidAndSecurity(network, wifiNetwork))
    .sort((left, right) => Number(right.id === preferredId) - Number(left.id === preferredId));
  const match = await findRecordByPassword(services.secureStore, candidates, wifiNetwork.password);
  const nowMs = services.clock.getNowMs();

  if (match) {
    const network = { ...match, hidden: wifiNetwork.hidden, lastUsedAt: toTimestamp(nowMs) };
    return { network, isNew: false };
  }
  const network = buildSavedNetwork(services.cryptography.createId(), wifiNetwork, nowMs);
  return { network, isNew: true };
}
