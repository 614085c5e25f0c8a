import { LANGUAGES } from '@/constants/languages';
import type { Language, Settings } from '@/types/Settings';

/** `languageCodes` are the device's languages, most preferred first. */
export function getDefaultSettings(languageCodes: readonly string[]): Settings {
  return {
    language: languageCodes.find(isSupportedLanguage) ?? 'en',
    appearance: 'system',
    defaultDurationMinutes: null,
    includePasswordOnCard: false,
    expiryReminders: true,
    crashReports: true,
  };
}

function isSupportedLanguage(languageCode: string): languageCode is Language {
  return LANGUAGES.some((language) => language === languageCode);
}
