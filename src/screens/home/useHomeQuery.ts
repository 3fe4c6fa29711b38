import {
  useCountUnreadNotificationsQuery,
  useGetProfileQuery,
  useListAppointmentsQuery,
  useListLatestPaymentsQuery,
  useListOpenRequestsQuery,
} from '../../services/api/generated';
import { combineQueries } from '../../services/api/queryState';
import { useRetirementRecord } from '../retirement/useRetirementRecord';

/**
 * Starts the calls of every card at once, and `refetch` repeats them all. The result waits only for
 * the profile and the open requests: each other card shows its own loading and failure.
 */
export function useHomeQuery() {
  const query = combineQueries({
    profile: useGetProfileQuery(),
    openRequests: useListOpenRequestsQuery(),
  });
  const cardQueries = [
    useRetirementRecord(),
    useListLatestPaymentsQuery(),
    useListAppointmentsQuery(),
    useCountUnreadNotificationsQuery(),
  ];
  return {
    ...query,
    refetch: () => Promise.all([query, ...cardQueries].map(({ refetch }) => refetch())),
  };
}
