import './i18n';

import type { NavigationState, PartialState } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { DialogHost } from './components/DialogHost';
import { ToastHost } from './components/ToastHost';
import { RootNavigator } from './navigation/RootNavigator';
import { type Environment, EnvironmentContext } from './platform/environment';
import { CrashBoundary } from './screens/crash/CrashBoundary';
import { SessionGuard } from './screens/session/SessionGuard';
import { watchConnectivity } from './services/connectivity';
import { restoreSession } from './services/session/lifecycle';
import type { AppStore } from './store/createStore';
import { ThemeProvider } from './theme/ThemeProvider';

interface AppProps {
  environment: Environment;
  store: AppStore;
  initialNavigationState?: PartialState<NavigationState>;
}

export function App({ environment, store, initialNavigationState }: AppProps) {
  useEffect(() => {
    void store.dispatch(restoreSession());
    return watchConnectivity(store.dispatch, environment.config);
  }, [environment, store]);

  return (
    <EnvironmentContext value={environment}>
      <StoreProvider store={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <ThemeProvider>
                <StatusBar style="light" />
                <CrashBoundary>
                  {/* The outer host puts the idle warning above the screens' dialogs. */}
                  <DialogHost>
                    <SessionGuard>
                      <DialogHost>
                        <RootNavigator initialState={initialNavigationState} />
                      </DialogHost>
                      <ToastHost />
                    </SessionGuard>
                  </DialogHost>
                </CrashBoundary>
              </ThemeProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoreProvider>
    </EnvironmentContext>
  );
}
