import { createWpaNetwork } from '@/dev/buildRecords';
import { createSearchEntry, searchCodes } from '@/domain/search';
import { buildTestCode } from '@/tests/support/records';

const code = buildTestCode({
  network: createWpaNetwork('Café Straße', 'sunny-day-42'),
  label: "Skipper's deck",
  guestName: 'Tromsø 4',
});
const entries = [createSearchEntry(code)];

test.each([
  ['ignores case and accents', 'CAFE'],
  ['accepts a decomposed accent', 'cafe\u0301'],
  ['accepts plain letters for ß and ø', 'strasse tromso'],
  ['accepts a typographic apostrophe', 'skipper’s'],
  ['matches words in any order across the fields', ' 4  deck caf '],
  ['matches everything for a blank query', ' '],
])('%s', (_title, query) => {
  expect(searchCodes(entries, query)).toEqual([code]);
});

test.each([
  ['requires every word', 'cafe attic'],
  ['does not match across a field boundary', 'decktromso'],
  ['treats pattern characters as text', '.*'],
])('%s', (_title, query) => {
  expect(searchCodes(entries, query)).toEqual([]);
});
