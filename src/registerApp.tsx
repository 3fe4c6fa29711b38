import { registerRootComponent } from 'expo';

import { App } from './App';
import type { Environment } from './platform/environment';
import { createStore } from './store/createStore';

export function registerApp(environment: Environment): void {
  const store = createStore(environment);
  registerRootComponent(() => <App environment={environment} store={store} />);
}
