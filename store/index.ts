import {
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import { createSerialQueue, type EnqueueTask } from '@/services/serialQueue';
import type { Services } from '@/types/Services';

import { rootReducer } from './rootReducer';

type ThunkExtra = { readonly services: Services; readonly enqueueTask: EnqueueTask };

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Promise<Result>,
  RootState,
  ThunkExtra,
  UnknownAction
>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createStore(services: Services): AppStore {
  const extraArgument: ThunkExtra = { services, enqueueTask: createSerialQueue() };
  // The developer tools and both checks are off because they log state, which holds user text.
  return configureStore({
    reducer: rootReducer,
    devTools: false,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}
