import {
  formatAbsoluteTime,
  formatCountdown,
  formatDay,
  formatTimeLeft,
} from '@/domain/timeFormat';
import { createLocalization } from '@/services/i18n';
import { HOUR_MS, MINUTE_MS, NOW_MS, SECOND_MS } from '@/tests/support/records';

const ENGLISH = createLocalization('en', false);

test.each([
  [30 * MINUTE_MS - 1, '00:30:00'],
  [1, '00:00:01'],
  [0, '00:00:00'],
  [720 * HOUR_MS - SECOND_MS, '719:59:59'],
])('formatCountdown(%i) returns %s', (remainingMs, expected) => {
  expect(formatCountdown(remainingMs)).toBe(expected);
});

test.each([
  [48 * HOUR_MS, '48:00:00'],
  [71 * HOUR_MS + 59 * MINUTE_MS, '2 d 23 h'],
])('formatTimeLeft(%i) returns %s', (remainingMs, expected) => {
  expect(formatTimeLeft(remainingMs, ENGLISH)).toBe(expected);
});

test.each([
  ['2027-01-07T23:59', 'yesterday'],
  ['2027-01-09T00:00', 'tomorrow'],
  ['2027-01-10T11:00', 'Sun, Jan 10'],
  ['2026-12-31T11:00', 'Dec 31, 2026'],
])('formatDay(%s) returns %s', (localTime, expected) => {
  expect(formatDay(Date.parse(localTime), NOW_MS, ENGLISH)).toBe(expected);
});

test.each([
  ['en', 'January 8, 2027, 09:41 (UTC+1)'],
  ['es', '8 de enero de 2027, 09:41 (UTC+1)'],
  ['fr', '8 janvier 2027, 09:41 (UTC+1)'],
  ['it', '8 gennaio 2027, 09:41 (UTC+1)'],
  ['de', '8. Januar 2027, 09:41 (UTC+1)'],
  ['pt', '8 de janeiro de 2027, 09:41 (UTC+1)'],
])('formats an absolute time in %s with a 24-hour clock', (language, expected) => {
  expect(formatAbsoluteTime(NOW_MS, createLocalization(language, true))).toBe(expected);
});

test('gives the UTC offset that applies at the formatted time', () => {
  expect(formatAbsoluteTime(Date.parse('2027-07-01T13:00:00Z'), ENGLISH)).toBe(
    'July 1, 2027, 3:00 PM (UTC+2)',
  );
});
