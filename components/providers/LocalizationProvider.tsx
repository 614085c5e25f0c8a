import { useMemo, useSyncExternalStore, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { LocalizationContext } from '@/context/LocalizationContext';
import { useServices } from '@/context/ServicesContext';
import { useAppSelector } from '@/hooks/useAppStore';
import { subscribeToAppState } from '@/hooks/useIsActive';
import { createLocalization, i18n } from '@/services/i18n';

export function LocalizationProvider({ children }: { children: ReactNode }): ReactNode {
  const language = useAppSelector((state) => state.settings.language);
  // This is a synchronous native call, and the setting changes only while the app is not active.
  const uses24HourClock = useSyncExternalStore(
    subscribeToAppState,
    useServices().locale.uses24HourClock,
  );
  const localization = useMemo(
    () => createLocalization(language, uses24HourClock),
    [language, uses24HourClock],
  );
  return (
    <I18nextProvider i18n={i18n}>
      <LocalizationContext value={localization}>{children}</LocalizationContext>
    </I18nextProvider>
  );
}
