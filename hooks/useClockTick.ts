import { useEffect } from 'react';

import { useIsScreenActive } from './useIsActive';

/** While the screen is active, calls `onTick` at once and then every `intervalMs`. */
export function useClockTick(onTick: () => void, intervalMs: number): void {
  const isActive = useIsScreenActive();
  useEffect(() => {
    if (!isActive) return;
    onTick();
    const timer = setInterval(onTick, intervalMs);
    return () => clearInterval(timer);
  }, [isActive, onTick, intervalMs]);
}
