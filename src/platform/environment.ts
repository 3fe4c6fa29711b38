import { type ComponentType, createContext, use } from 'react';

import type { Config } from '../config';
import type { Biometrics } from './biometrics';
import type { Calendar } from './calendar';
import type { Cipher } from './cipher';
import type { CrashReporter } from './crashReporter';
import type { Documents } from './documents';
import type { LocalNotifications } from './localNotifications';
import type { Location } from './location';
import type { Maps } from './maps';
import type { Photos } from './photos';
import type { PushGateway } from './pushGateway';
import type { ScreenPrivacy } from './screenPrivacy';
import type { SecureStore } from './secureStore';
import type { AnimationProps, DatePickerProps } from './views';

/** The device capabilities that the entry point hands in. */
export interface Adapters {
  biometrics: Biometrics;
  calendar: Calendar;
  cipher: Cipher;
  crashReporter: CrashReporter;
  documents: Documents;
  localNotifications: LocalNotifications;
  location: Location;
  maps: Maps;
  photos: Photos;
  pushGateway: PushGateway;
  screenPrivacy: ScreenPrivacy;
  secureStore: SecureStore;
  Animation: ComponentType<AnimationProps>;
  DatePicker: ComponentType<DatePickerProps>;
}

export interface Environment {
  config: Config;
  adapters: Adapters;
}

export const EnvironmentContext = createContext<Environment | null>(null);

function useEnvironment(): Environment {
  const environment = use(EnvironmentContext);
  if (!environment) {
    throw new Error('EnvironmentContext has no provider');
  }
  return environment;
}

export function useAdapters(): Adapters {
  return useEnvironment().adapters;
}

export function useConfig(): Config {
  return useEnvironment().config;
}
