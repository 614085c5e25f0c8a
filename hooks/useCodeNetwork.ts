import { useEffect, useState } from 'react';

import { selectNetwork } from '@/store/selectors';
import { readCodeNetwork, type CodeNetworkResult } from '@/store/thunks/lookupThunks';
import type { WifiCode } from '@/types/WifiCode';

import { useAppDispatch, useAppSelector } from './useAppStore';

export type CodeNetworkState = CodeNetworkResult | { readonly kind: 'loading' };

/** Reads `code`'s password on demand. A password that was read for another version is never returned. */
export function useCodeNetwork({
  id,
  updatedAt,
  networkId,
}: WifiCode): [state: CodeNetworkState, retryRead: () => void] {
  const dispatch = useAppDispatch();
  const networkUpdatedAt = useAppSelector((state) => selectNetwork(state, networkId)?.updatedAt);
  const [retryCount, setRetryCount] = useState(0);
  const [loaded, setLoaded] = useState<{ version: string; result: CodeNetworkResult }>();
  const version = `${id} ${updatedAt}`;

  // Reads are queued, so their results arrive in order.
  useEffect(() => {
    dispatch(readCodeNetwork(id)).then(
      (result) => setLoaded({ version, result }),
      () => setLoaded({ version, result: { kind: 'unavailable' } }),
    );
  }, [dispatch, id, version, networkUpdatedAt, retryCount]);

  const state: CodeNetworkState = loaded?.version === version ? loaded.result : { kind: 'loading' };
  return [state, () => setRetryCount(retryCount + 1)];
}
