import {
  combineSlices,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type { Environment } from '../platform/environment';
import { api } from '../services/api/generated';
import { createCrashReportMiddleware } from '../services/crashReports/middleware';
import { createPersistenceMiddleware } from '../services/storage/persistenceMiddleware';
import { staleEntriesMiddleware } from '../services/storage/staleEntriesMiddleware';
import { createUserStorage, type UserStorage } from '../services/storage/userStorage';
import { biometricsSlice } from './biometricsSlice';
import { connectivitySlice } from './connectivitySlice';
import { draftsSlice } from './draftsSlice';
import { sessionEnded, sessionSlice } from './sessionSlice';
import { simulationSlice } from './simulationSlice';

const combinedReducer = combineSlices(
  api,
  biometricsSlice,
  connectivitySlice,
  draftsSlice,
  sessionSlice,
  simulationSlice,
);

/** The end of a session resets every slice that is not named here, so a new slice cannot leak. */
function rootReducer(state: RootState | undefined, action: UnknownAction): RootState {
  if (state && sessionEnded.match(action)) {
    const { biometrics, connectivity } = state;
    return combinedReducer({ biometrics, connectivity }, action);
  }
  return combinedReducer(state, action);
}

export function createStore(environment: Environment) {
  const storage = createUserStorage(environment.adapters);
  const extraArgument: ThunkContext = { ...environment, storage };
  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        // Both checks walk the whole cache on every action, and a form dispatches on every key.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(
        staleEntriesMiddleware,
        api.middleware,
        createPersistenceMiddleware(storage),
        createCrashReportMiddleware(environment),
      ),
  });
}

export interface ThunkContext extends Environment {
  storage: UserStorage;
}

export type RootState = ReturnType<typeof combinedReducer>;
export type AppStore = ReturnType<typeof createStore>;
export type AppDispatch = AppStore['dispatch'];
export type AppThunk<Result> = ThunkAction<Result, RootState, ThunkContext, UnknownAction>;
