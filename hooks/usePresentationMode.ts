import { useEffect } from 'react';

import { useServices } from '@/context/ServicesContext';

import { useIsScreenActive } from './useIsActive';

/** Keeps the display awake at maximum brightness while the calling screen is active. */
export function usePresentationMode(): void {
  const { display, crashReporter } = useServices();
  const isActive = useIsScreenActive();
  useEffect(() => {
    if (!isActive) return;
    display.startPresentation().catch(crashReporter.record);
    return () => void display.stopPresentation().catch(crashReporter.record);
  }, [isActive, display, crashReporter]);
}
