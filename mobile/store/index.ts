import { configureStore, type Store } from '@reduxjs/toolkit';
import createSagaMiddleware from 'redux-saga';
import type { SagaGenerator } from 'typed-redux-saga';
import type { Api } from '@/services/api';
import { serverStorage, type ServerStorage } from '@/services/server-storage';
import { runApp } from './session/saga';
import { rootReducer, type RootState } from './state';

export interface AppStore extends Store<RootState> {
  /** Runs a saga for a caller that awaits its result. */
  run<Result>(saga: () => SagaGenerator<Result>): Promise<Result>;
  /** Restores the last session and keeps it going, until the returned function is called. */
  start(): () => void;
}

/** A store lives for one server: it calls no other, and reads nothing that was stored for another. */
export function createStore(api: Api, storage: ServerStorage = serverStorage(null)): AppStore {
  const sagas = createSagaMiddleware({ context: { api } });
  return {
    ...configureStore({
      reducer: rootReducer,
      // The development checks would walk every cached row on every action.
      middleware: (defaults) =>
        defaults({ thunk: false, immutableCheck: false, serializableCheck: false }).concat(sagas),
      // The state holds the session token, which is not for browser extensions.
      devTools: false,
    }),
    run: (saga) => sagas.run(saga).toPromise(),
    start() {
      const task = sagas.run(runApp, storage);
      return () => task.cancel();
    },
  };
}
