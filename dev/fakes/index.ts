import type { Adapters } from '../../src/platform/environment';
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

/** In-memory adapters for Jest. Each fake also exposes what a test sets or inspects. */
export function createFakeAdapters() {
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
    pushGateway: createPushGateway(),
    screenPrivacy: createScreenPrivacy(),
    secureStore: createSecureStore(),
    Animation: () => null,
    DatePicker: () => null,
  } satisfies Adapters;
}

export type FakeAdapters = ReturnType<typeof createFakeAdapters>;
