export interface CalendarEvent {
  title: string;
  location: string;
  notes: string;
  start: Date;
  end: Date;
}

/** Android does not tell whether the user saved the event, so its result is always `closed`. */
export type EventEditorResult = 'saved' | 'closed' | 'denied';

export interface Calendar {
  /** Opens the system's event editor, filled in. Rejects if the phone has no calendar app. */
  openEventEditor(event: CalendarEvent): Promise<EventEditorResult>;
}
