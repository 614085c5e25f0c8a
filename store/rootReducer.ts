import { combineSlices } from '@reduxjs/toolkit';

import { formSlice } from './reducers/formSlice';
import { historySlice } from './reducers/historySlice';
import { recordsSlice } from './reducers/recordsSlice';
import { settingsSlice } from './reducers/settingsSlice';
import { startupSlice } from './reducers/startupSlice';

export const rootReducer = combineSlices(
  formSlice,
  historySlice,
  recordsSlice,
  settingsSlice,
  startupSlice,
);
