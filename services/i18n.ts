// Hermes has no Intl.PluralRules; without it, i18next applies English rules to every language.
import 'intl-pluralrules';

import { createInstance } from 'i18next';

import de from '@/locales/de.json';
import en from '@/locales/en.json';
import es from '@/locales/es.json';
import fr from '@/locales/fr.json';
import it from '@/locales/it.json';
import pt from '@/locales/pt.json';
import type { Localization } from '@/types/Localization';
import type { Language } from '@/types/Settings';

export const i18n = createInstance();

void i18n.init({
  resources: {
    en: { translation: en },
    es: { translation: es },
    fr: { translation: fr },
    it: { translation: it },
    de: { translation: de },
    pt: { translation: pt },
  },
  lng: 'en',
  initAsync: false,
  // React Native renders strings as text, and the print layouts escape their own HTML.
  interpolation: { escapeValue: false },
});

export function createLocalization(language: Language, uses24HourClock: boolean): Localization {
  return { t: i18n.getFixedT(language), language, uses24HourClock };
}
