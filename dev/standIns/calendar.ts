import type { Calendar } from '../../src/platform/calendar';

export function createCalendar(): Calendar {
  return {
    openEventEditor: async (event) => {
      console.info('Calendar event', event);
      return 'saved';
    },
  };
}
