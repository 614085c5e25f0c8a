import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';

import { selectCodes, selectSelectedIds } from '@/store/selectors';
import type { WifiCode } from '@/types/WifiCode';

import { useAppSelector } from './useAppStore';

/** Returns the code or the guest list that the print route names, or else History's selection. */
export function usePrintedCodes(): readonly WifiCode[] {
  const { codeId, guestListId } = useLocalSearchParams<{ codeId?: string; guestListId?: string }>();
  const codes = useAppSelector(selectCodes);
  const selectedIds = useAppSelector(selectSelectedIds);
  return useMemo(() => {
    if (codeId) return codes.filter((code) => code.id === codeId);
    if (guestListId) return codes.filter((code) => code.guestListId === guestListId);
    return codes.filter((code) => selectedIds.has(code.id));
  }, [codes, codeId, guestListId, selectedIds]);
}
