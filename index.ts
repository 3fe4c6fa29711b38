import { createNativeAdapters } from './src/platform/native';
import { readConfig } from './src/config';
import { registerApp } from './src/registerApp';

const config = readConfig(process.env.EXPO_PUBLIC_API_URL);

registerApp({ config, adapters: createNativeAdapters(config) });
