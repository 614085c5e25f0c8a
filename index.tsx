import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';

import { createDeviceServices } from '@/services/createDeviceServices';
import { installGlobalErrorHandler } from '@/services/errors/globalErrorHandler';
import { RedactingErrorBoundary } from '@/services/errors/RedactingErrorBoundary';

import { AppRoot } from './AppRoot';

const services = createDeviceServices();
installGlobalErrorHandler(services.crashReporter);

function App(): ReactNode {
  return (
    <RedactingErrorBoundary>
      <AppRoot services={services} />
    </RedactingErrorBoundary>
  );
}

registerRootComponent(App);
