import { getCalendars, getLocales } from 'expo-localization';

import { locale } from '@/services/device/locale';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));

test('lists the known language codes in order of preference', () => {
  getLocales.mockReturnValue([
    { languageCode: 'nl' },
    { languageCode: null },
    { languageCode: 'de' },
  ]);

  expect(locale.getLanguageCodes()).toEqual(['nl', 'de']);
});

test('returns the region of the first locale', () => {
  getLocales.mockReturnValue([{ regionCode: 'MX' }, { regionCode: 'ES' }]);

  expect(locale.getRegionCode()).toBe('MX');
});

test.each([
  [true, true],
  [false, false],
  [null, false],
])('reads the 24-hour setting %s as %s', (uses24hourClock, expected) => {
  getCalendars.mockReturnValue([{ uses24hourClock }]);

  expect(locale.uses24HourClock()).toBe(expected);
});
