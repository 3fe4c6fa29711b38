/** Fills the cache with what the user may want to read offline, without a visit to each screen. */
import type { AppThunk } from '../../store/createStore';
import { declarationsApi } from '../api/declarations';
import { api, type RequestSummary } from '../api/generated';
import { notificationsApi } from '../api/notifications';
import { requestsApi } from '../api/requests';
import { cacheEntryMarkedStale } from './staleEntriesMiddleware';

const HOUR_SECONDS = 60 * 60;
const PERSONAL_DATA = { subscribe: false, forceRefetch: HOUR_SECONDS };
const REFERENCE_DATA = { subscribe: false, forceRefetch: 24 * HOUR_SECONDS };
const STATEMENT_TYPES = ['benefit_payment', 'income_tax', 'payroll_loan'] as const;

type RunningQuery<Data> = Promise<{ data?: Data }> & { queryCacheKey: string };

/** One call at a time, which leaves a weak connection to the open screen. Stops when `signal` aborts. */
export function prefetchOfflineData(signal: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { endpoints } = api;

    async function prefetchQuery<Data>(query: AppThunk<RunningQuery<Data>>) {
      if (signal.aborted) return undefined;
      const runningQuery = dispatch(query);
      const { data } = await runningQuery;
      dispatch(cacheEntryMarkedStale(runningQuery.queryCacheKey));
      return data;
    }

    function isDetailCurrent({ id, updatedAt }: RequestSummary): boolean {
      const { data } = endpoints.getRequest.select({ requestId: id })(getState());
      return data?.updatedAt === updatedAt;
    }

    await prefetchQuery(endpoints.listServiceTypes.initiate(undefined, REFERENCE_DATA));
    await prefetchQuery(endpoints.listAppointments.initiate(undefined, PERSONAL_DATA));
    await prefetchQuery(endpoints.listContributionPeriods.initiate(undefined, PERSONAL_DATA));
    await prefetchQuery(endpoints.listRetirementRules.initiate(undefined, REFERENCE_DATA));

    const requests = await prefetchQuery(
      requestsApi.endpoints.listRequestPages.initiate({}, { subscribe: false, forceRefetch: true }),
    );
    for (const request of requests?.pages[0]?.items ?? []) {
      if (isDetailCurrent(request)) continue;
      const options = { subscribe: false, forceRefetch: true };
      await prefetchQuery(endpoints.getRequest.initiate({ requestId: request.id }, options));
    }

    const benefits = await prefetchQuery(endpoints.listBenefits.initiate(undefined, PERSONAL_DATA));
    for (const { id: benefitId } of benefits ?? []) {
      for (const type of STATEMENT_TYPES) {
        await prefetchQuery(endpoints.getStatement.initiate({ type, benefitId }, PERSONAL_DATA));
      }
    }

    await prefetchQuery(
      declarationsApi.endpoints.listDeclarationPages.initiate(undefined, PERSONAL_DATA),
    );
    await prefetchQuery(
      notificationsApi.endpoints.listInboxPages.initiate(undefined, PERSONAL_DATA),
    );
    await prefetchQuery(endpoints.listBranches.initiate(undefined, REFERENCE_DATA));
  };
}
