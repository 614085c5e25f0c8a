import { useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Provider as StoreProvider } from 'react-redux';

import { ServicesContext } from '@/context/ServicesContext';
import { createStore } from '@/store';
import type { Services } from '@/types/Services';

import { AppearanceProvider } from './AppearanceProvider';
import { LocalizationProvider } from './LocalizationProvider';

type AppProvidersProps = { services: Services; children: ReactNode };

/** Creates the store from `services`, and provides what every route and the error boundary need. */
export function AppProviders({ services, children }: AppProvidersProps): ReactNode {
  const [store] = useState(() => createStore(services));
  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <LocalizationProvider>
          <GestureHandlerRootView>
            <KeyboardProvider>
              <AppearanceProvider>{children}</AppearanceProvider>
            </KeyboardProvider>
          </GestureHandlerRootView>
        </LocalizationProvider>
      </StoreProvider>
    </ServicesContext>
  );
}
