import type { CodeStatus, WifiCode } from '@/types/WifiCode';

import { toTimestamp } from './timestamp';

/** The values that decide a code's status, with the expiry parsed. */
export type Lifetime = { readonly isRevoked: boolean; readonly expiresAtMs: number | null };

export function getLifetime({ revokedAt, expiresAt }: WifiCode): Lifetime {
  return {
    isRevoked: revokedAt !== null,
    expiresAtMs: expiresAt === null ? null : Date.parse(expiresAt),
  };
}

export function getLifetimeStatus({ isRevoked, expiresAtMs }: Lifetime, nowMs: number): CodeStatus {
  if (isRevoked) return 'revoked';
  if (expiresAtMs === null) return 'permanent';
  return nowMs >= expiresAtMs ? 'expired' : 'active';
}

export function getCodeStatus(code: WifiCode, nowMs: number): CodeStatus {
  return getLifetimeStatus(getLifetime(code), nowMs);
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
