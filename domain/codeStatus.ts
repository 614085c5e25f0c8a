import type { CodeStatus, WifiCode } from '@/types/WifiCode';

import { toTimestamp } from './timestamp';

export function getCodeStatus({ revokedAt, expiresAt }: WifiCode, nowMs: number): CodeStatus {
  if (revokedAt !== null) return 'revoked';
  if (expiresAt === null) return 'permanent';
  return nowMs >= Date.parse(expiresAt) ? 'expired' : 'active';
}

export function hasEnded(status: CodeStatus): status is 'expired' | 'revoked' {
  return status === 'expired' || status === 'revoked';
}

/** Returns whether a code expires between the two times, which can be in either order. */
export function hasExpiryBetween(
  codes: readonly WifiCode[],
  firstMs: number,
  secondMs: number,
): boolean {
  const start = toTimestamp(Math.min(firstMs, secondMs));
  const end = toTimestamp(Math.max(firstMs, secondMs));
  return codes.some(({ expiresAt }) => expiresAt !== null && expiresAt > start && expiresAt <= end);
}
