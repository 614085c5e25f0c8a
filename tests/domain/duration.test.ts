import { getExpiry, validateDuration } from '@/domain/duration';
import { NOW_MS } from '@/tests/support/records';

test.each([
  [4, 'duration-too-short'],
  [5, null],
  [43_200, null],
  [43_201, 'duration-too-long'],
])('validateDuration of %i minutes returns %s', (minutes, expected) => {
  expect(validateDuration({ kind: 'minutes', minutes }, NOW_MS)).toBe(expected);
});

describe('across the start of daylight-saving time', () => {
  const startMs = Date.parse('2027-03-27T11:00:20+01:00');

  test('a picked end stays exact, and durationMinutes rounds up', () => {
    const untilMs = new Date(2027, 2, 28, 11, 0).getTime();
    expect(getExpiry({ kind: 'until', untilMs }, startMs)).toEqual({
      expiresAt: '2027-03-28T09:00:00.000Z',
      durationMinutes: 1380,
    });
  });

  test('24 hours are 24 elapsed hours', () => {
    expect(getExpiry({ kind: 'minutes', minutes: 1440 }, startMs).expiresAt).toBe(
      '2027-03-28T10:00:20.000Z',
    );
  });
});
