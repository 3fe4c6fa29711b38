import {
  combineSlices,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type { Environment } from '../platform/environment';
import { baseApi } from '../services/api/baseApi';
import { createCrashReportMiddleware } from '../services/crashReports/middleware';
import { connectivitySlice } from './connectivitySlice';
import { draftsSlice } from './draftsSlice';
import { sessionSlice } from './sessionSlice';

const rootReducer = combineSlices(baseApi, connectivitySlice, draftsSlice, sessionSlice);

export function createStore(environment: Environment) {
  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: environment },
        // Both checks walk the whole cache on every action, and a form dispatches on every key.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(baseApi.middleware, createCrashReportMiddleware(environment)),
  });
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppStore = ReturnType<typeof createStore>;
export type AppDispatch = AppStore['dispatch'];
export type AppThunk<Result> = ThunkAction<Result, RootState, Environment, UnknownAction>;
