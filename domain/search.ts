import type { HistoryFilter, WifiCode } from '@/types/WifiCode';

import { getLifetime, getLifetimeStatus, type Lifetime } from './codeStatus';

/** A code with the values that searching and filtering would otherwise compute on each keystroke. */
export type SearchEntry = {
  readonly code: WifiCode;
  readonly searchKey: string;
  readonly lifetime: Lifetime;
};

/** Letters that NFD does not decompose, and the quotes that phone keyboards substitute. */
const ASCII_EQUIVALENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};

function normalizeSearchText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[^ -~]/g, (character) => ASCII_EQUIVALENTS[character] ?? character);
}

export function buildSearchKey({ ssid, label, guestName }: WifiCode): string {
  return normalizeSearchText([ssid, label, guestName].join(' '));
}

export function createSearchEntry(code: WifiCode): SearchEntry {
  return { code, searchKey: buildSearchKey(code), lifetime: getLifetime(code) };
}

export function filterEntries(
  entries: readonly SearchEntry[],
  filter: HistoryFilter,
  nowMs: number,
): readonly SearchEntry[] {
  if (filter === 'all') return entries;
  if (filter === 'scanned') return entries.filter(({ code }) => code.source === 'scanned');
  return entries.filter(({ lifetime }) => getLifetimeStatus(lifetime, nowMs) === filter);
}

/** Returns the codes that contain every word of `query` in their SSID, label or guest name. */
export function searchCodes(entries: readonly SearchEntry[], query: string): WifiCode[] {
  let matches = entries;
  for (const word of normalizeSearchText(query).match(/\S+/g) ?? []) {
    matches = matches.filter(({ searchKey }) => searchKey.includes(word));
  }
  return matches.map(({ code }) => code);
}
