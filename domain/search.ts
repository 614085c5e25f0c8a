import type { HistoryFilter, WifiCode } from '@/types/WifiCode';

import { getCodeStatus } from './codeStatus';

/** A code with its precomputed, normalized search text. */
export type SearchEntry = { readonly code: WifiCode; readonly searchKey: string };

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

export function normalizeSearchText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[^ -~]/g, (character) => ASCII_EQUIVALENTS[character] ?? character);
}

export function createSearchEntry(code: WifiCode): SearchEntry {
  return {
    code,
    searchKey: normalizeSearchText([code.ssid, code.label, code.guestName].join(' ')),
  };
}

export function matchesFilter(code: WifiCode, filter: HistoryFilter, nowMs: number): boolean {
  if (filter === 'all') return true;
  if (filter === 'scanned') return code.source === 'scanned';
  return getCodeStatus(code, nowMs) === filter;
}

/** Returns the codes that contain every word of `query` in their SSID, label or guest name. */
export function searchCodes(entries: readonly SearchEntry[], query: string): WifiCode[] {
  let matches = entries;
  for (const word of normalizeSearchText(query).match(/\S+/g) ?? []) {
    matches = matches.filter(({ searchKey }) => searchKey.includes(word));
  }
  return matches.map(({ code }) => code);
}
