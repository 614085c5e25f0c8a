import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';

import { applyRecordChanges } from '@/domain/recordChanges';
import type { RecordChanges, Records } from '@/types/Records';

export const NO_RECORDS: Records = { codes: [], networks: [] };

/** A copy of the database's codes and networks. It holds no password. */
export const recordsSlice = createSlice({
  name: 'records',
  initialState: NO_RECORDS,
  reducers: {
    setRecords: (_state, { payload }: PayloadAction<Records>) => payload,
    // `current` unwraps the draft; iterating the draft itself would create a proxy for each code.
    changeRecords: (state, { payload }: PayloadAction<RecordChanges>) =>
      applyRecordChanges(current(state), payload),
  },
});

export const { setRecords, changeRecords } = recordsSlice.actions;
