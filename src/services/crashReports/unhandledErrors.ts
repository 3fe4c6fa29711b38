import type { CrashReporter } from '../../platform/crashReporter';
import { scrubError, sendReport } from './reports';

interface HermesRuntime {
  enablePromiseRejectionTracker?: (options: {
    allRejections: boolean;
    onUnhandled: (id: number, reason: unknown) => void;
  }) => void;
}

export function installUnhandledErrorHandlers(reporter: CrashReporter): void {
  const previousHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    const scrubbed = scrubError(error);
    void sendReport(reporter, scrubbed, 'unhandled_error');
    // In a release build, React Native copies a fatal error's message into the native crash.
    previousHandler(__DEV__ ? error : scrubbed, isFatal);
  });

  // Hermes has one tracker. In development it belongs to React Native's error overlay.
  if (!__DEV__) {
    const { HermesInternal } = globalThis as { HermesInternal?: HermesRuntime };
    HermesInternal?.enablePromiseRejectionTracker?.({
      allRejections: true,
      onUnhandled: (_, reason) => sendReport(reporter, scrubError(reason), 'unhandled_rejection'),
    });
  }
}
