export type CrashSource = 'unhandled_error' | 'unhandled_rejection' | 'render' | 'server';

export interface CrashReporter {
  /** Sends `error` as it is. Call it through services/crashReports, which removes user data. */
  recordError(error: Error, source: CrashSource): void | Promise<void>;
}
