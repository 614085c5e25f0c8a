import { useServices } from '@/context/ServicesContext';

import { useAsyncAction } from './useAsyncAction';

/** The returned function opens the app's page in the system settings. */
export function useSystemSettings(): () => void {
  const { systemSettings } = useServices();
  const [openSettings] = useAsyncAction(() => systemSettings.open());
  return openSettings;
}
