export type Language = 'en' | 'es' | 'fr' | 'it' | 'de' | 'pt';

export type Appearance = 'system' | 'light' | 'dark';

export type Settings = {
  readonly language: Language;
  readonly appearance: Appearance;
  readonly defaultDurationMinutes: number | null;
  readonly includePasswordOnCard: boolean;
  readonly expiryReminders: boolean;
  readonly crashReports: boolean;
};
