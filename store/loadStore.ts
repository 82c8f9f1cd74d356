import {
  configureStore,
  isAction,
  type Middleware,
  type Store,
} from '@reduxjs/toolkit';
import { persistReducer, persistStore, REHYDRATE } from 'redux-persist';
import type { Services } from '../services/Services';
import type { AppDispatch } from './hooks';
import { createPersistConfig } from './persistence';
import { rootReducer, type RootState } from './rootReducer';
import { settingsChanged } from './settingsSlice';
import { songFilesApi } from './songFilesApi';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

/** Stops a failed rehydration, after which redux-persist would store an empty state. */
function createRehydrationGuard(onError: (error: unknown) => void): Middleware {
  return () => next => action =>
    isAction(action) &&
    action.type === REHYDRATE &&
    'err' in action &&
    action.err
      ? onError(action.err)
      : next(action);
}

/** Creates the store from the persisted state. Rejects, and writes nothing, if that is unreadable. */
export function loadStore(services: Services): Promise<AppStore> {
  return new Promise((resolve, reject) => {
    const store = configureStore({
      reducer: persistReducer(
        createPersistConfig(services.stateStorage),
        rootReducer,
      ),
      middleware: getDefaultMiddleware =>
        getDefaultMiddleware({
          thunk: { extraArgument: services },
          // Both checks walk the whole state, with its waveform arrays, on every action.
          immutableCheck: false,
          serializableCheck: false,
        }).concat(createRehydrationGuard(reject), songFilesApi.middleware),
    });
    persistStore(store, null, () => {
      if (store.getState().settings.deviceId === '') {
        store.dispatch(settingsChanged({ deviceId: services.createUuid() }));
      }
      resolve(store);
    });
  });
}
