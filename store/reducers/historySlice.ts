import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';

import type { HistoryFilter, WifiCode } from '@/types/WifiCode';

type HistoryState = {
  query: string;
  filter: HistoryFilter;
  isSelecting: boolean;
  selectedIds: string[];
};

const initialState: HistoryState = {
  query: '',
  filter: 'all',
  isSelecting: false,
  selectedIds: [],
};

export const historySlice = createSlice({
  name: 'history',
  initialState,
  reducers: {
    setQuery(state, { payload }: PayloadAction<string>) {
      state.query = payload;
    },
    setFilter(state, { payload }: PayloadAction<HistoryFilter>) {
      state.filter = payload;
    },
    /** Enters select mode with exactly these ids selected. */
    setSelection(state, { payload }: PayloadAction<string[]>) {
      state.isSelecting = true;
      state.selectedIds = payload;
    },
    toggleSelection(state, { payload: codeId }: PayloadAction<string>) {
      const ids = current(state.selectedIds);
      state.selectedIds = ids.includes(codeId)
        ? ids.filter((id) => id !== codeId)
        : [...ids, codeId];
    },
    /** Deselects every code that is not among the given ones. */
    restrictSelection(state, { payload: codes }: PayloadAction<readonly WifiCode[]>) {
      const selectedIds = new Set(current(state.selectedIds));
      if (selectedIds.size === 0) return;
      state.selectedIds = codes.filter(({ id }) => selectedIds.has(id)).map(({ id }) => id);
    },
    exitSelectMode(state) {
      state.isSelecting = false;
      state.selectedIds = [];
    },
    /** Clears the query and the selection, and applies the given filter. */
    resetHistory: (_state, { payload }: PayloadAction<HistoryFilter>) => ({
      ...initialState,
      filter: payload,
    }),
  },
});

export const {
  setQuery,
  setFilter,
  setSelection,
  toggleSelection,
  restrictSelection,
  exitSelectMode,
  resetHistory,
} = historySlice.actions;
