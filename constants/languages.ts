import type { Language } from '@/types/Settings';

export const LANGUAGES: readonly Language[] = ['en', 'es', 'fr', 'it', 'de', 'pt'];

/** Each name is in its own language, so that it is readable whichever language is active. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  fr: 'Français',
  it: 'Italiano',
  de: 'Deutsch',
  pt: 'Português',
};
