import type { Device } from '@giaplai/client/device';
import {
  combineReducers,
  configureStore,
  type Reducer,
  type StateFromReducersMapObject,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import {
  createTransform,
  persistReducer,
  persistStore,
  type PersistConfig,
  type Persistor,
  type Storage,
} from 'redux-persist';
import { keptReducers } from './kept';
import { answersToKeep } from './offline-answers';
import { serverApi } from './server-api';

export interface RootState {
  server: ReturnType<typeof serverApi.reducer>;
  kept: StateFromReducersMapObject<typeof keptReducers>;
}
export type AppDispatch = ThunkDispatch<RootState, Device, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Device, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

/** Each session has a store of its own, so nothing of one user can reach the next. */
export async function createAppStore(
  device: Device,
  storage: Storage | null,
): Promise<{ store: AppStore; persistor?: Persistor }> {
  const stored = <State>(
    reducer: Reducer<State>,
    config: Omit<PersistConfig<State>, 'storage'>,
  ): Reducer<State> =>
    // With a timeout, a slow start would be taken for an empty cache and overwrite it.
    storage
      ? (persistReducer(
          { ...config, storage, keyPrefix: '', timeout: 0 },
          reducer,
        ) as unknown as Reducer<State>)
      : reducer;

  const store = configureStore({
    reducer: {
      server: stored(serverApi.reducer, {
        key: 'server',
        whitelist: ['queries'],
        transforms: [createTransform(answersToKeep, null, { whitelist: ['queries'] })],
        throttle: 250,
      }),
      kept: stored(combineReducers(keptReducers), { key: 'kept' }),
    },
    middleware: (defaults) =>
      // Answers may hold whole files, which these two checks would walk byte by byte.
      defaults({
        thunk: { extraArgument: device },
        serializableCheck: false,
        immutableCheck: false,
      }).concat(serverApi.middleware),
    devTools: false,
  });
  if (!storage) return { store };
  return new Promise((resolve) => {
    const persistor = persistStore(store, null, () => resolve({ store, persistor }));
  });
}
