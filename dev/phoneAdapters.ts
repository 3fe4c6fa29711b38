import type { Config } from '../src/config';
import type { Adapters } from '../src/platform/environment';
import { createNativeAdapters } from '../src/platform/native';
import { createCrashReporter } from './standIns/crashReporter';

export function createAdapters(config: Config): Adapters {
  return { ...createNativeAdapters(config), crashReporter: createCrashReporter() };
}
