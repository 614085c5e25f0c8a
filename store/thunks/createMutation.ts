import type { AppThunk } from '..';
import { syncReminders } from './reminderThunks';
import { createQueuedThunk, type TaskContext } from '../operations/queuedThunk';

/** Returns a queued thunk that is followed by a reminder sync, which the caller does not wait for. */
export function createMutation<Result>(
  task: (context: TaskContext) => Promise<Result>,
): AppThunk<Result> {
  return (dispatch) => {
    const result = dispatch(createQueuedThunk(task));
    void dispatch(syncReminders());
    return result;
  };
}
