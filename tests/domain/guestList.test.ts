import { parseGuestList } from '@/domain/guestList';

test.each([
  ['accepts any line ending', 'A\r\nB\rC\nD\u2028E', ['A', 'B', 'C', 'D', 'E']],
  [
    'drops a BOM, blank lines and surrounding whitespace',
    '\ufeff A \n\n \t\n\u00a0B\t\n',
    ['A', 'B'],
  ],
  ['drops list markers', '- A\n* B\n•\tC\n1. D\n12) E', ['A', 'B', 'C', 'D', 'E']],
  [
    'drops the invisible marks in a list copied from a messenger',
    '•\u2060  \u2060A\n\u200eB',
    ['A', 'B'],
  ],
  ['drops the bullets of word processors', '● A\n◦ B\n– C\n\uf0b7\tD', ['A', 'B', 'C', 'D']],
  ['drops an empty list item', '- A\n- \n- B', ['A', 'B']],
  ['keeps a marker that no whitespace follows', '-A\n1.5 Suite', ['-A', '1.5 Suite']],
  ['joins the cells of a line with one space', 'Table\t1\nTable \t\t2', ['Table 1', 'Table 2']],
  ['keeps commas and semicolons inside one of several lines', 'A, B, C\nD; E', ['A, B, C', 'D; E']],
  ['keeps duplicates', 'A\nA', ['A', 'A']],
  ['splits a single line on tabs and semicolons', '\nA, B, C\tD; E;\n', ['A, B, C', 'D', 'E']],
  ['splits a single line on two or more commas', 'A, B,C', ['A', 'B', 'C']],
  ['drops the list markers within a single line', '1. A; 2. B', ['A', 'B']],
  ['keeps a single line with one comma whole', 'Room 4, upstairs', ['Room 4, upstairs']],
  ['counts an emoji as one character', '🏠'.repeat(40), ['🏠'.repeat(40)]],
  ['accepts 500 guests', 'A\n'.repeat(500), Array(500).fill('A')],
])('%s', (_title, text, guestNames) => {
  expect(parseGuestList(text)).toEqual({ ok: true, guestNames });
});

test.each(['', '\ufeff \n\t', ';;'])('reports %j as an empty list', (text) => {
  expect(parseGuestList(text)).toEqual({ ok: false, error: 'empty-list' });
});

test('counts blank lines in the line number of a name that is too long', () => {
  expect(parseGuestList(`A\r\n\r\n${'x'.repeat(41)}`)).toEqual({
    ok: false,
    error: 'name-too-long',
    lineNumber: 3,
  });
});

test('refuses 501 guests', () => {
  expect(parseGuestList('A\n'.repeat(501))).toEqual({ ok: false, error: 'too-many-guests' });
});
