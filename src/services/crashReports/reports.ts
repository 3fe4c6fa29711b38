import type { CrashReporter, CrashSource } from '../../platform/crashReporter';

const STACK_FRAME = /^\s+at .*(:\d+:\d+|native)\)?$/;
const CLASS_NAME = /^[A-Za-z]*(Error|Exception|Violation)$/;

/**
 * Returns an error with only the class and the stack frames of `thrown`. The message is dropped
 * whole, because no pattern recognises a name or a form answer that it quotes.
 */
export function scrubError(thrown: unknown): Error {
  const original = thrown instanceof Error ? thrown : undefined;
  const name = original && CLASS_NAME.test(original.name) ? original.name : 'UnknownError';
  const frames = (original?.stack ?? '')
    .replace(original?.message ?? '', '')
    .split('\n')
    .filter((line) => STACK_FRAME.test(line));

  const scrubbed = new Error(name);
  scrubbed.stack = [name, ...frames].join('\n');
  return scrubbed;
}

/** Sends an error that holds no user data. It never throws or rejects. */
export async function sendReport(
  reporter: CrashReporter,
  error: Error,
  source: CrashSource,
): Promise<void> {
  try {
    await reporter.recordError(error, source);
  } catch {
    // A failure of the reporter has nowhere to be reported, and must not reach the user.
  }
}
