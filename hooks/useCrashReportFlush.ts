import { useEffect } from 'react';

import { useServices } from '@/context/ServicesContext';

/** Flushes the crash queue on mount and whenever connectivity returns. */
export function useCrashReportFlush(): void {
  const { connectivity, crashReporter } = useServices();
  useEffect(() => {
    void crashReporter.flush();
    return connectivity.subscribeToReconnection(() => void crashReporter.flush());
  }, [connectivity, crashReporter]);
}
