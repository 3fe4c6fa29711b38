import type { Calendar } from '../../src/platform/calendar';

export function createCalendar(): Calendar {
  return {};
}
