import { getDefaultSettings } from '@/domain/defaultSettings';
import { i18n } from '@/services/i18n';
import type { Settings } from '@/types/Settings';

import type { TaskContext } from './queuedThunk';
import { setSettings } from '../reducers/settingsSlice';

/** Puts the defaults, overridden by `overrides`, into effect. Writes nothing to the database. */
export async function applySettings(
  { dispatch, services }: TaskContext,
  overrides: Partial<Settings>,
): Promise<void> {
  const settings = { ...getDefaultSettings(services.locale.getLanguageCodes()), ...overrides };
  dispatch(setSettings(settings));
  services.crashReporter.setEnabled(settings.crashReports);
  if (i18n.language !== settings.language) await i18n.changeLanguage(settings.language);
}
