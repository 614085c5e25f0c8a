import type { TFunction } from 'i18next';

import type { Language } from './Settings';

/** What a function needs to produce text and dates in one language. */
export type Localization = {
  readonly t: TFunction;
  readonly language: Language;
  readonly uses24HourClock: boolean;
};
