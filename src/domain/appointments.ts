/** The rules of a booking, as the server enforces them. `now` is a timestamp in milliseconds. */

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
