import type { SavedNetwork } from './SavedNetwork';
import type { WifiCode } from './WifiCode';

export type Records = {
  /** Newest first. */
  readonly codes: readonly WifiCode[];
  readonly networks: readonly SavedNetwork[];
};

/** One atomic change, applied to the database and then to the store. */
export type RecordChanges = {
  /** Networks to insert or update. */
  readonly savedNetworks?: readonly SavedNetwork[];
  readonly addedCodes?: readonly WifiCode[];
  readonly updatedCodes?: readonly WifiCode[];
  readonly deletedCodeIds?: readonly string[];
  readonly deletedNetworkIds?: readonly string[];
};
