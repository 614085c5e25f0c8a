import { getCodeStatus } from '@/domain/codeStatus';
import { hasPasswordChanged, hasSameSsidAndSecurity } from '@/domain/savedNetwork';
import { findRecordByPassword, readWifiNetwork } from '@/services/storage/passwordStore';
import type { WifiCode } from '@/types/WifiCode';
import type { Credentials, WifiNetwork } from '@/types/WifiNetwork';

import type { AppThunk } from '..';
import { createQueuedThunk } from '../operations/queuedThunk';
import {
  selectCodes,
  selectNetworks,
  selectRequiredCode,
  selectRequiredNetwork,
} from '../selectors';

export type CodeNetworkResult =
  | { readonly kind: 'unavailable' }
  | {
      readonly kind: 'available';
      readonly network: WifiNetwork;
      /** Whether the code's password differs from its saved network's. */
      readonly isOutdated: boolean;
    };

/** Reads the password of one code. */
export function readCodeNetwork(codeId: string): AppThunk<CodeNetworkResult> {
  return createQueuedThunk(async ({ getState, services: { secureStore } }) => {
    const code = selectRequiredCode(getState(), codeId);
    const network = await readWifiNetwork(secureStore, code);
    if (!network) return { kind: 'unavailable' };
    const currentNetwork = await readWifiNetwork(
      secureStore,
      selectRequiredNetwork(getState(), code.networkId),
    );
    const isOutdated = currentNetwork !== null && currentNetwork.password !== network.password;
    return { kind: 'available', network, isOutdated };
  });
}

/** Returns the permanent code that has `credentials`, else the newest one, else null. */
export function findDuplicateCode(credentials: Credentials): AppThunk<WifiCode | null> {
  return createQueuedThunk(async ({ getState, services: { secureStore, clock } }) => {
    // Until a network's password changes, all its codes have that password: one read excludes them.
    const networkIds = new Set<string>();
    for (const network of selectNetworks(getState())) {
      if (!hasSameSsidAndSecurity(network, credentials)) continue;
      const wifiNetwork = await readWifiNetwork(secureStore, network);
      const canMatch = wifiNetwork === null || wifiNetwork.password === credentials.password;
      if (canMatch || hasPasswordChanged(network)) networkIds.add(network.id);
    }

    const nowMs = clock.getNowMs();
    const isPermanent = (code: WifiCode): boolean => getCodeStatus(code, nowMs) === 'permanent';
    const codes = selectCodes(getState()).filter((code) => networkIds.has(code.networkId));
    const candidates = [
      ...codes.filter(isPermanent),
      ...codes.filter((code) => !isPermanent(code)),
    ];
    return findRecordByPassword(secureStore, candidates, credentials.password);
  });
}
