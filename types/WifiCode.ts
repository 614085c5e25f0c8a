import type { Security } from './WifiNetwork';

/**
 * A saved code. Its password is in the secure store under `id`.
 * Timestamps have the format of `Date.toISOString`, so they sort as strings.
 */
export type WifiCode = {
  readonly id: string;
  readonly networkId: string;
  /** Shared by the passes that were saved as one guest list. */
  readonly guestListId: string | null;
  readonly ssid: string;
  readonly security: Security;
  readonly hidden: boolean;
  readonly label: string | null;
  readonly guestName: string | null;
  readonly source: 'created' | 'scanned';
  readonly createdAt: string;
  readonly updatedAt: string;
  readonly expiresAt: string | null;
  /** Length of the uninterrupted period that ends at `expiresAt`. */
  readonly durationMinutes: number | null;
  readonly revokedAt: string | null;
  readonly notificationId: string | null;
};

export type CodeStatus = 'permanent' | 'active' | 'expired' | 'revoked';

export type HistoryFilter = 'all' | CodeStatus | 'scanned';
