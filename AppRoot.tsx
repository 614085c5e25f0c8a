import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import { AppProviders } from '@/components/providers/AppProviders';
import type { Services } from '@/types/Services';

const routes = require.context('./app');

/** The whole app. Both entry points mount it and differ only in `services`. */
export function AppRoot({ services }: { services: Services }): ReactNode {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
