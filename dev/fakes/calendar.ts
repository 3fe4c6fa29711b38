import type { Calendar, CalendarEvent, EventEditorResult } from '../../src/platform/calendar';

export function createCalendar() {
  const fake = {
    events: [] as CalendarEvent[],
    result: 'saved' as EventEditorResult,
    openEventEditor: async (event: CalendarEvent): Promise<EventEditorResult> => {
      if (fake.result === 'saved') fake.events.push(event);
      return fake.result;
    },
  };
  return fake satisfies Calendar;
}
