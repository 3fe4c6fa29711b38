import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { Config } from '../config';
import { connectivityChanged } from '../store/connectivitySlice';
import type { AppDispatch } from '../store/createStore';
import { baseApi } from './api/baseApi';

/** Keeps the store's `isOnline` current, and refetches on reconnection and on resume. */
export function watchConnectivity(dispatch: AppDispatch, config: Config): () => void {
  // An unreachable server is a failure with a retry, not "offline", so nothing needs polling.
  NetInfo.configure({
    reachabilityUrl: `${config.apiUrl}/health`,
    reachabilityShouldRun: () => false,
  });

  let wasOnline = true;
  const unsubscribeFromNetwork = NetInfo.addEventListener(({ isConnected }) => {
    const isOnline = isConnected !== false;
    dispatch(connectivityChanged(isOnline));
    if (isOnline && !wasOnline) {
      dispatch(baseApi.internalActions.onOnline());
    }
    wasOnline = isOnline;
  });
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') {
      dispatch(baseApi.internalActions.onFocus());
    }
  });

  return () => {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
  };
}
