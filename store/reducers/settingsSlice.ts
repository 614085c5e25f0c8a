import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { getDefaultSettings } from '@/domain/defaultSettings';
import type { Settings } from '@/types/Settings';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: getDefaultSettings([]),
  reducers: {
    setSettings: (_state, { payload }: PayloadAction<Settings>) => payload,
  },
});

export const { setSettings } = settingsSlice.actions;
