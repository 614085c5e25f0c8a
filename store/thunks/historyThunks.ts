import type { AppThunk } from '..';
import { setSelection } from '../reducers/historySlice';

export function enterSelectMode(selectedIds: string[]): AppThunk {
  return async (dispatch, _getState, { services }) => {
    services.haptics.signalSelection();
    dispatch(setSelection(selectedIds));
  };
}
