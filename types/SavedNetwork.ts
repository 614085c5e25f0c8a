import type { Security } from './WifiNetwork';

/**
 * A network that at least one code links to. Its current password is in the secure store under
 * `id`. `ssid` and `security` never change, and equal those of each linked code.
 */
export type SavedNetwork = {
  readonly id: string;
  /** The host's own name for the network. */
  readonly name: string | null;
  readonly ssid: string;
  readonly security: Security;
  readonly hidden: boolean;
  readonly createdAt: string;
  /** Changes only with the password. */
  readonly updatedAt: string;
  readonly lastUsedAt: string;
};
