import { canBook } from '../../domain/appointments';
import { useListAppointmentsQuery, useListOpenRequestsQuery } from '../../services/api/generated';
import { combineQueries } from '../../services/api/queryState';

/** The user's appointments and open requests, and those requests that may be booked now. */
export function useAssessmentsQuery() {
  const query = combineQueries({
    appointments: useListAppointmentsQuery(),
    requests: useListOpenRequestsQuery(),
  });
  const { appointments = [], requests = [] } = query.currentData ?? {};
  return { query, bookableRequests: requests.filter((request) => canBook(request, appointments)) };
}
