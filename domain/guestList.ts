import { MAX_GUEST_COUNT } from '@/constants/limits';

import { isNameTooLong } from './text';

export type GuestListErrorCode = 'empty-list' | 'name-too-long' | 'too-many-guests';

export type GuestListResult =
  | { ok: true; guestNames: string[] }
  | { ok: false; error: GuestListErrorCode; lineNumber?: number };

const LINE_BREAK = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/;
/** The byte order mark, and the zero-width and direction marks that messengers add to copied text. */
const INVISIBLE_MARKS = /[\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
/** U+F0B7 is the bullet in a list copied from Word. */
const LIST_MARKER = /^([-–*•●○◦▪‣\uf0b7]|\d+[.)])(\s+|$)/;

export function parseGuestList(text: string): GuestListResult {
  const lines = text
    .replace(INVISIBLE_MARKS, '')
    .split(LINE_BREAK)
    .map((line, index) => ({ content: removeListMarker(line), lineNumber: index + 1 }))
    .filter(({ content }) => content !== '');

  const guests = lines.flatMap(({ content, lineNumber }) => {
    const names = lines.length === 1 ? splitSingleLine(content) : [joinCells(content)];
    return names.map((name) => ({ name, lineNumber }));
  });

  if (guests.length === 0) return { ok: false, error: 'empty-list' };
  const invalidGuest = guests.find(({ name }) => isNameTooLong(name));
  if (invalidGuest)
    return { ok: false, error: 'name-too-long', lineNumber: invalidGuest.lineNumber };
  if (guests.length > MAX_GUEST_COUNT) return { ok: false, error: 'too-many-guests' };
  return { ok: true, guestNames: guests.map(({ name }) => name) };
}

function removeListMarker(text: string): string {
  return text.trim().replace(LIST_MARKER, '');
}

function joinCells(line: string): string {
  return line
    .split('\t')
    .map((cell) => cell.trim())
    .filter(Boolean)
    .join(' ');
}

/** A single comma is part of a name, as in "Smith, Anna". */
function splitSingleLine(line: string): string[] {
  const hasTabOrSemicolon = /[\t;]/.test(line);
  const parts = line.split(hasTabOrSemicolon ? /[\t;]/ : ',');
  if (!hasTabOrSemicolon && parts.length < 3) return [line];
  return parts.map(removeListMarker).filter(Boolean);
}
