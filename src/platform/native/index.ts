import type { Config } from '../../config';
import type { Adapters } from '../environment';
import { Animation } from './Animation';
import { DatePicker } from './DatePicker';
import { createBiometrics } from './biometrics';
import { createCalendar } from './calendar';
import { createCipher } from './cipher';
import { createCrashReporter } from './crashReporter';
import { createDocuments } from './documents';
import { createLocalNotifications } from './localNotifications';
import { createLocation } from './location';
import { createMaps } from './maps';
import { createPhotos } from './photos';
import { createPushGateway } from './pushGateway';
import { createScreenPrivacy } from './screenPrivacy';
import { createSecureStore } from './secureStore';

export function createNativeAdapters(config: Config): Adapters {
  return {
    biometrics: createBiometrics(),
    calendar: createCalendar(),
    cipher: createCipher(),
    crashReporter: createCrashReporter(),
    documents: createDocuments(),
    localNotifications: createLocalNotifications(),
    location: createLocation(),
    maps: createMaps(),
    photos: createPhotos(),
    pushGateway: createPushGateway(config),
    screenPrivacy: createScreenPrivacy(),
    secureStore: createSecureStore(),
    Animation,
    DatePicker,
  };
}
