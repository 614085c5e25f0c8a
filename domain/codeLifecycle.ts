import type { Duration, TimedDuration } from '@/types/Duration';
import type { SavedNetwork } from '@/types/SavedNetwork';
import type { WifiCode } from '@/types/WifiCode';

import type { CodeEdit } from './codeDraft';
import { getCodeStatus } from './codeStatus';
import { getExpiry, getStartMs } from './duration';
import { getNextUpdatedAt, toTimestamp } from './timestamp';

type NewCodeFields = Pick<WifiCode, 'id' | 'guestListId' | 'label' | 'guestName' | 'source'> & {
  readonly network: SavedNetwork;
  readonly duration: Duration;
};

export function buildCode(
  { network, duration, ...fields }: NewCodeFields,
  nowMs: number,
): WifiCode {
  return {
    ...fields,
    ...getExpiry(duration, nowMs),
    networkId: network.id,
    ssid: network.ssid,
    security: network.security,
    hidden: network.hidden,
    createdAt: toTimestamp(nowMs),
    updatedAt: toTimestamp(nowMs),
    revokedAt: null,
    notificationId: null,
  };
}

export function applyChanges(code: WifiCode, changes: Partial<WifiCode>, nowMs: number): WifiCode {
  return { ...code, ...changes, updatedAt: getNextUpdatedAt(code.updatedAt, nowMs) };
}

/** `network` is the saved network that has the edited credentials. */
export function applyEdit(
  code: WifiCode,
  edit: CodeEdit,
  network: SavedNetwork,
  nowMs: number,
): WifiCode {
  const { label, guestName, hidden, credentials, duration } = edit;
  if (code.revokedAt !== null && (credentials || duration || hidden !== code.hidden)) {
    throw new Error('edit of a revoked code can change only label and guestName');
  }
  const { id: networkId, ssid, security } = network;
  const expiry = duration && getExpiry(duration, nowMs);
  return applyChanges(
    code,
    { label, guestName, hidden, networkId, ssid, security, ...expiry },
    nowMs,
  );
}

export function canExtend(code: WifiCode): code is WifiCode & { expiresAt: string } {
  return code.expiresAt !== null && code.revokedAt === null;
}

export function applyExtension(code: WifiCode, duration: TimedDuration, nowMs: number): WifiCode {
  if (!canExtend(code)) throw new Error('code status must be active or expired to extend it');
  const extension = getExpiry(duration, getStartMs(code.expiresAt, nowMs));
  const previousMinutes = getCodeStatus(code, nowMs) === 'active' ? code.durationMinutes : 0;
  const durationMinutes = (previousMinutes ?? 0) + (extension.durationMinutes ?? 0);
  return applyChanges(code, { expiresAt: extension.expiresAt, durationMinutes }, nowMs);
}

export function applyRevocation(code: WifiCode, nowMs: number): WifiCode {
  if (code.revokedAt !== null) return code;
  return applyChanges(code, { revokedAt: toTimestamp(nowMs) }, nowMs);
}
