import type { CrashReporter } from '../../src/platform/crashReporter';

export function createCrashReporter(): CrashReporter {
  return {};
}
