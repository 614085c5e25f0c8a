import { applyRevocation, buildCode } from '@/domain/codeLifecycle';
import { toDuration } from '@/domain/duration';
import { buildSavedNetwork } from '@/domain/savedNetwork';
import type { Backup, BackupEntry } from '@/types/Backup';
import type { SavedNetwork } from '@/types/SavedNetwork';
import type { WifiNetwork } from '@/types/WifiNetwork';
import { millisecondsInMinute } from 'date-fns/constants';

export type CodeDescription = {
  /** Codes that share this object share a saved network. */
  readonly network: WifiNetwork;
  readonly guestName?: string;
  readonly label?: string;
  readonly ageMinutes?: number;
  readonly durationMinutes?: number;
  readonly isRevoked?: boolean;
  readonly isScanned?: boolean;
};

export function createWpaNetwork(ssid: string, password: string): WifiNetwork {
  return { ssid, security: 'WPA', password, hidden: false };
}

/** Returns the records and passwords for `descriptions`, with the codes in the same order. */
export function buildRecords(descriptions: readonly CodeDescription[], nowMs: number): Backup {
  const networks = new Map<WifiNetwork, BackupEntry<SavedNetwork>>();
  const codes = descriptions.map(({ network, ageMinutes = 0, ...description }) => {
    const createdAtMs = nowMs - ageMinutes * millisecondsInMinute;
    const { password } = network;
    const savedNetwork =
      networks.get(network)?.record ?? buildSavedNetwork(crypto.randomUUID(), network, createdAtMs);
    networks.set(network, { record: savedNetwork, password });

    const code = buildCode(
      {
        id: crypto.randomUUID(),
        network: savedNetwork,
        guestListId: null,
        guestName: description.guestName ?? null,
        label: description.label ?? null,
        source: description.isScanned ? 'scanned' : 'created',
        duration: toDuration(description.durationMinutes ?? null),
      },
      createdAtMs,
    );
    return { record: description.isRevoked ? applyRevocation(code, createdAtMs) : code, password };
  });
  return { networks: [...networks.values()], codes };
}
