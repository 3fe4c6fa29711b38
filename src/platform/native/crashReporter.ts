import type { CrashReporter } from '../crashReporter';

export function createCrashReporter(): CrashReporter {
  return {};
}
