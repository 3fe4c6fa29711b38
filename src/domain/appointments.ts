/** The rules of a booking, as the server enforces them. `now` is a timestamp in milliseconds. */
import { DATE_PATTERNS, formatDate } from './dates';

interface Appointment {
  requestId: string;
  status: 'booked' | 'cancelled' | 'attended' | 'missed';
  start: string;
}

interface ServiceRequest {
  id: string;
  status: string;
  requiresAssessment: boolean;
}

/** A date and time on the branch's clock. */
export interface LocalStart {
  localDate: string;
  localTime: string;
}

export type AppointmentPhase = 'upcoming' | 'awaitingOutcome' | 'cancelled' | 'attended' | 'missed';

const MIN_CHANGE_NOTICE_MS = 24 * 60 * 60 * 1000;

export function getPhase({ status, start }: Appointment, now: number): AppointmentPhase {
  if (status !== 'booked') return status;
  return Date.parse(start) > now ? 'upcoming' : 'awaitingOutcome';
}

/** Tells whether a user may still reschedule or cancel a booking that begins at `start`. */
export function isChangeable({ start }: { start: string }, now: number): boolean {
  return Date.parse(start) - now >= MIN_CHANGE_NOTICE_MS;
}

export function canBook(request: ServiceRequest, appointments: readonly Appointment[]): boolean {
  return (
    request.requiresAssessment &&
    ['submitted', 'in_analysis'].includes(request.status) &&
    !appointments.some(
      ({ requestId, status }) =>
        requestId === request.id && ['booked', 'attended'].includes(status),
    )
  );
}

/** The upcoming appointments, soonest first. */
export function listUpcoming<Item extends Appointment>(
  appointments: readonly Item[],
  now: number,
): Item[] {
  return appointments
    .filter((appointment) => getPhase(appointment, now) === 'upcoming')
    .sort((first, second) => Date.parse(first.start) - Date.parse(second.start));
}

/** "9h20" */
export function formatLocalTime({ localDate, localTime }: LocalStart): string {
  return formatDate(`${localDate}T${localTime}Z`, DATE_PATTERNS.time);
}

/** `instant` on the branch's clock, by the UTC offset that the branch has at `start`. */
export function convertToBranchTime(
  instant: string,
  { start, localDate, localTime }: LocalStart & { start: string },
): LocalStart {
  const offsetMs = Date.parse(`${localDate}T${localTime}Z`) - Date.parse(start);
  const localTimestamp = new Date(Date.parse(instant) + offsetMs).toISOString();
  return { localDate: localTimestamp.slice(0, 10), localTime: localTimestamp.slice(11, 19) };
}
