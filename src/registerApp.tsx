import { registerRootComponent } from 'expo';

import { App } from './App';
import type { Environment } from './platform/environment';
import { installUnhandledErrorHandlers } from './services/crashReports/unhandledErrors';
import { createStore } from './store/createStore';

export function registerApp(environment: Environment): void {
  installUnhandledErrorHandlers(environment.adapters.crashReporter);
  const store = createStore(environment);
  registerRootComponent(() => <App environment={environment} store={store} />);
}
