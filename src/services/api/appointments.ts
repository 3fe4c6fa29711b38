import { api, type AppointmentView } from './generated';

const SLOT_RETENTION_SECONDS = 60;

// Free slots go out of date within minutes and are of no use offline, so they are not kept.
export const { useListFreeDatesQuery, useListSlotsQuery } = api.enhanceEndpoints({
  endpoints: {
    listFreeDates: { keepUnusedDataFor: SLOT_RETENTION_SECONDS },
    listSlots: { keepUnusedDataFor: SLOT_RETENTION_SECONDS },
  },
});

/** Puts a mutation's result in the cached list, so that it shows even if the refetch fails. */
export function cacheAppointment(appointment: AppointmentView) {
  return api.util.updateQueryData('listAppointments', undefined, (appointments) => [
    appointment,
    ...appointments.filter(({ id }) => id !== appointment.id),
  ]);
}
