import { millisecondsInSecond } from 'date-fns/constants';
import { useCallback, useMemo, useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import { getCodeStatus, hasExpiryBetween } from '@/domain/codeStatus';
import type { CodeStatus, WifiCode } from '@/types/WifiCode';

import { useClockTick } from './useClockTick';

/**
 * Returns a time at which each of `codes` has its current status.
 * It checks the clock every second, but re-renders the caller only when a status changes.
 */
export function useStatusTime(codes: readonly WifiCode[]): number {
  const { clock } = useServices();
  const [statusTimeMs, setStatusTimeMs] = useState(() => clock.getNowMs());
  const updateStatusTime = useCallback(() => {
    const nowMs = clock.getNowMs();
    if (hasExpiryBetween(codes, statusTimeMs, nowMs)) setStatusTimeMs(nowMs);
  }, [clock, codes, statusTimeMs]);
  useClockTick(updateStatusTime, millisecondsInSecond);
  return statusTimeMs;
}

export function useCodeStatus(code: WifiCode): CodeStatus {
  const codes = useMemo(() => [code], [code]);
  return getCodeStatus(code, useStatusTime(codes));
}
