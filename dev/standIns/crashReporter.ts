import type { CrashReporter } from '../../src/platform/crashReporter';

export function createCrashReporter(): CrashReporter {
  return {
    recordError: (error, source) => console.info(`Crash report (${source}): ${error.stack}`),
  };
}
