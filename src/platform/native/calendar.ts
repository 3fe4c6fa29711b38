import type { Calendar } from '../calendar';

export function createCalendar(): Calendar {
  return {};
}
