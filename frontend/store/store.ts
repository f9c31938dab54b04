import { configureStore, type EnhancedStore } from '@reduxjs/toolkit';
import type { Services } from '@/services/services';
import { rootReducer, type AppDispatch, type RootState } from './state';

export type AppStore = EnhancedStore<RootState> & { dispatch: AppDispatch };

export function createStore(services: Services): AppStore {
  return configureStore({
    reducer: rootReducer,
    // Both checks walk every record on every action, and the records are held in Maps.
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }),
    // The state holds the session token.
    devTools: false,
  });
}
