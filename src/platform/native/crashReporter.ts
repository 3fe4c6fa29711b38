import { getApps } from '@react-native-firebase/app';
import { type Crashlytics, getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

import type { CrashReporter } from '../crashReporter';

/** A build without the Firebase files has no default app, and then reports nothing. */
function findCrashlytics(): Crashlytics | undefined {
  try {
    return getApps().length > 0 ? getCrashlytics() : undefined;
  } catch {
    return undefined;
  }
}

export function createCrashReporter(): CrashReporter {
  // Crashlytics installs its global handler here, so the app's own, installed later, runs first.
  const crashlytics = findCrashlytics();
  return {
    recordError(error, source) {
      if (crashlytics) recordError(crashlytics, error, source);
    },
  };
}
