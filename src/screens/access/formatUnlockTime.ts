import { DATE_PATTERNS, formatInstant } from '../../domain/dates';

/** The `date` and `time` values of a message that says when a limit ends. */
export function formatUnlockTime(instant: string | number) {
  return {
    date: formatInstant(instant, DATE_PATTERNS.dayMonth),
    time: formatInstant(instant, DATE_PATTERNS.time),
  };
}
