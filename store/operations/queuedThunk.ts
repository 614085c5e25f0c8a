import type { Services } from '@/types/Services';

import type { AppDispatch, AppThunk, RootState } from '..';

export type TaskContext = {
  readonly dispatch: AppDispatch;
  readonly getState: () => RootState;
  readonly services: Services;
};

/**
 * Returns a thunk that runs `task` in the storage queue, so it never observes another task's
 * partial writes. A task that awaits another queued thunk deadlocks.
 */
export function createQueuedThunk<Result>(
  task: (context: TaskContext) => Promise<Result>,
): AppThunk<Result> {
  return (dispatch, getState, { services, enqueueTask }) =>
    enqueueTask(() => task({ dispatch, getState, services }));
}
