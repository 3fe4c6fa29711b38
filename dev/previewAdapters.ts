import type { Config } from '../src/config';
import type { Adapters } from '../src/platform/environment';
import { Animation } from './standIns/Animation';
import { DatePicker } from './standIns/DatePicker';
import { createBiometrics } from './standIns/biometrics';
import { createCalendar } from './standIns/calendar';
import { createCipher } from './standIns/cipher';
import { createCrashReporter } from './standIns/crashReporter';
import { createDocuments } from './standIns/documents';
import { createLocalNotifications } from './standIns/localNotifications';
import { createLocation } from './standIns/location';
import { createMaps } from './standIns/maps';
import { createPhotos } from './standIns/photos';
import { createPushGateway } from './standIns/pushGateway';
import { createScreenPrivacy } from './standIns/screenPrivacy';
import { createSecureStore } from './standIns/secureStore';

export function createAdapters(config: Config): Adapters {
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
