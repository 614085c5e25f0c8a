import { getCalendars, getLocales } from 'expo-localization';

import type { Locale } from '@/types/Services';

export const locale: Locale = {
  getLanguageCodes: () => getLocales().flatMap(({ languageCode }) => languageCode ?? []),
  getRegionCode: () => getLocales()[0].regionCode,
  uses24HourClock: () => getCalendars()[0].uses24hourClock === true,
};
