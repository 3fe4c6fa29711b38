import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { readConfig } from '../src/config';
import { registerApp } from '../src/registerApp';

declare global {
  /** Set by the browser tests, whose API listens on a random port. */
  var AMPARO_API_URL: string | undefined;
}

const metroHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
const config = readConfig(globalThis.AMPARO_API_URL ?? `http://${metroHost}:8000`);

// A development bundle resolves both modules. That is the only use of @lottiefiles/dotlottie-react,
// which lottie-react-native imports in a browser.
/* eslint-disable @typescript-eslint/no-require-imports -- Each module fails to load on the other platform. */
const { createAdapters }: typeof import('./phoneAdapters') =
  Platform.OS === 'web' ? require('./previewAdapters') : require('./phoneAdapters');

registerApp({ config, adapters: createAdapters(config) });
