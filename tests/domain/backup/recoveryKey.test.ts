import { formatRecoveryKey, parseRecoveryKey } from '@/domain/backup/recoveryKey';

const KEY = Uint8Array.of(0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 0xab, 0xff);

test('formats a key as 8 groups of 4 hexadecimal digits', () => {
  expect(formatRecoveryKey(KEY)).toBe('0001-0203-0405-0607-0809-0A0B-0C0D-ABFF');
});

test.each([
  ['as formatted', '0001-0203-0405-0607-0809-0A0B-0C0D-ABFF'],
  ['in lowercase without separators', '000102030405060708090a0b0c0dabff'],
  ['with any whitespace', ' 0001 0203\t0405\u00a00607\r\n0809 0A0B 0C0D ABFF\n'],
  ['with typographic dashes', '0001–0203—0405‑0607−0809-0A0B-0C0D-ABFF'],
  ['with invisible marks', '\ufeff0001\u200b0203\u200e0405\u20600607-0809-0A0B-0C0D-ABFF'],
])('parses a key %s', (_spelling, text) => {
  expect(parseRecoveryKey(text)).toEqual(KEY);
});

test.each([
  ['no digit', ''],
  ['31 digits', '0001-0203-0405-0607-0809-0A0B-0C0D-ABF'],
  ['33 digits', '0001-0203-0405-0607-0809-0A0B-0C0D-ABFF0'],
  ['the letter O for a zero', 'O001-0203-0405-0607-0809-0A0B-0C0D-ABFF'],
])('refuses a key with %s', (_mistake, text) => {
  expect(parseRecoveryKey(text)).toBeNull();
});
