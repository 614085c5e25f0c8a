import { useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Provider as StoreProvider } from 'react-redux';

import { ServicesContext } from '@/context/ServicesContext';
import { i18n } from '@/services/i18n';
import { createStore } from '@/store';
import type { Services } from '@/types/Services';

import { AppearanceProvider } from './AppearanceProvider';

type AppProvidersProps = { services: Services; children: ReactNode };

/** Creates the store from `services`, and provides what every route and the error boundary need. */
export function AppProviders({ services, children }: AppProvidersProps): ReactNode {
  const [store] = useState(() => createStore(services));
  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <I18nextProvider i18n={i18n}>
          <GestureHandlerRootView>
            <KeyboardProvider>
              <AppearanceProvider>{children}</AppearanceProvider>
            </KeyboardProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </StoreProvider>
    </ServicesContext>
  );
}
