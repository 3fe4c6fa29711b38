import type { CrashReporter, CrashSource } from '../../src/platform/crashReporter';

export function createCrashReporter() {
  const reports: { source: CrashSource; message: string; stack: string | undefined }[] = [];
  const reporter: CrashReporter = {
    recordError({ message, stack }, source) {
      reports.push({ source, message, stack });
    },
  };
  return { ...reporter, reports };
}
