import { createSelector } from '@reduxjs/toolkit';

import { toDuration } from '@/domain/duration';
import { listNamedNetworks } from '@/domain/savedNetwork';
import { createSearchEntry, type SearchEntry } from '@/domain/search';
import type { CodeDraft } from '@/types/CodeDraft';
import type { SavedNetwork } from '@/types/SavedNetwork';
import type { WifiCode } from '@/types/WifiCode';

import type { RootState } from '.';

export function selectCodes(state: RootState): readonly WifiCode[] {
  return state.records.codes;
}

export function selectNetworks(state: RootState): readonly SavedNetwork[] {
  return state.records.networks;
}

function selectId(_state: RootState, id: string): string {
  return id;
}

export const selectCode = createSelector([selectCodes, selectId], (codes, id) =>
  codes.find((code) => code.id === id),
);

export const selectNetwork = createSelector([selectNetworks, selectId], (networks, id) =>
  networks.find((network) => network.id === id),
);

export function selectRequiredCode(state: RootState, id: string): WifiCode {
  const code = selectCode(state, id);
  if (!code) throw new Error(`no code has id ${id}`);
  return code;
}

export function selectRequiredNetwork(state: RootState, id: string): SavedNetwork {
  const network = selectNetwork(state, id);
  if (!network) throw new Error(`no network has id ${id}`);
  return network;
}

export const selectNamedNetworks = createSelector([selectNetworks], listNamedNetworks);

/** The display names that differ from the SSID, by network id. */
export const selectNetworkAliases = createSelector([selectNamedNetworks], (namedNetworks) => {
  const aliased = namedNetworks.filter(
    ({ network, displayName }) => displayName !== network.ssid.trim(),
  );
  return new Map(aliased.map(({ network, displayName }) => [network.id, displayName]));
});

/** Codes are immutable, so a mutation normalizes only the codes that it replaced. */
const searchEntryCache = new WeakMap<WifiCode, SearchEntry>();

export const selectSearchEntries = createSelector([selectCodes], (codes) =>
  codes.map((code) => {
    const entry = searchEntryCache.get(code) ?? createSearchEntry(code);
    searchEntryCache.set(code, entry);
    return entry;
  }),
);

export const selectSelectedIds = createSelector(
  [(state: RootState) => state.history.selectedIds],
  (ids): ReadonlySet<string> => new Set(ids),
);

const selectDefaultDuration = createSelector(
  [(state: RootState) => state.settings.defaultDurationMinutes],
  toDuration,
);

export const selectDraft = createSelector(
  [(state: RootState) => state.form.changedFields, selectDefaultDuration],
  (changedFields, defaultDuration): CodeDraft => ({
    ssid: '',
    security: 'WPA',
    password: '',
    hidden: false,
    label: '',
    guestName: '',
    duration: defaultDuration,
    ...changedFields,
  }),
);

export const selectHasTimedPass = createSelector([selectCodes], (codes) =>
  codes.some(({ expiresAt }) => expiresAt !== null),
);
