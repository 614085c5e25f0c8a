import { AppRoot } from '@/AppRoot';
import { createDeviceServices } from '@/services/createDeviceServices';
import { installGlobalErrorHandler } from '@/services/errors/globalErrorHandler';
import type { ReactNode } from 'react';

const services = createDeviceServices();
installGlobalErrorHandler(services.crashReporter);

export default function PhoneRoot(): ReactNode {
  return <AppRoot services={services} />;
}
