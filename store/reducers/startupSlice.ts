import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

type StartupStatus = 'loading' | 'ready' | 'failed' | 'newer-schema';

export const startupSlice = createSlice({
  name: 'startupStatus',
  initialState: 'loading' as StartupStatus,
  reducers: {
    setStartupStatus: (_state, { payload }: PayloadAction<StartupStatus>) => payload,
  },
});

export const { setStartupStatus } = startupSlice.actions;
