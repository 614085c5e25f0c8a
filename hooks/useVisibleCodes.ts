import { useDeferredValue, useEffect, useMemo } from 'react';

import { filterEntries, searchCodes } from '@/domain/search';
import { restrictSelection } from '@/store/reducers/historySlice';
import { selectCodes, selectSearchEntries } from '@/store/selectors';
import type { WifiCode } from '@/types/WifiCode';

import { useAppDispatch, useAppSelector } from './useAppStore';
import { useStatusTime } from './useStatusTime';

export type VisibleCodes = {
  readonly visibleCodes: readonly WifiCode[];
  readonly statusTimeMs: number;
  /** The query that `visibleCodes` match. It lags behind the search field during fast typing. */
  readonly query: string;
};

/** Returns the codes that match History's filter and query, and deselects all others. */
export function useVisibleCodes(): VisibleCodes {
  const dispatch = useAppDispatch();
  const entries = useAppSelector(selectSearchEntries);
  const filter = useDeferredValue(useAppSelector((state) => state.history.filter));
  const query = useDeferredValue(useAppSelector((state) => state.history.query));
  const statusTimeMs = useStatusTime(useAppSelector(selectCodes));

  const filteredEntries = useMemo(
    () => filterEntries(entries, filter, statusTimeMs),
    [entries, filter, statusTimeMs],
  );
  const visibleCodes = useMemo(() => searchCodes(filteredEntries, query), [filteredEntries, query]);

  useEffect(() => {
    dispatch(restrictSelection(visibleCodes));
  }, [dispatch, visibleCodes]);

  return { visibleCodes, statusTimeMs, query };
}
