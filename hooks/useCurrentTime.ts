import { millisecondsInSecond } from 'date-fns/constants';
import { useReducer } from 'react';

import { useServices } from '@/context/ServicesContext';

import { useClockTick } from './useClockTick';

/** Returns the current time and re-renders the caller, a leaf component, every `intervalMs`. */
export function useCurrentTime(intervalMs: number = millisecondsInSecond): number {
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useClockTick(requestRender, intervalMs);
  return useServices().clock.getNowMs();
}
