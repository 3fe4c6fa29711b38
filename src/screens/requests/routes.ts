import type { RouteTable } from '../../navigation/routeTable';
import type { PeriodReviewSubmission } from '../../services/api/generated';
import { RequestDetailScreen } from './RequestDetailScreen';
import { RequestFormScreen } from './RequestFormScreen';

export type RequestsParams = {
  RequestForm: {
    serviceCode: string;
    /** Initial answers by field key, typed or canonical. */
    answers?: Record<string, string>;
    appealedRequestId?: string;
    periodReview?: PeriodReviewSubmission;
  };
  RequestDetail: { requestId: string; isJustSubmitted?: boolean };
};

export const requestsRoutes: RouteTable<RequestsParams> = {
  RequestForm: { component: RequestFormScreen, path: 'services/:serviceCode' },
  RequestDetail: { component: RequestDetailScreen, path: 'requests/:requestId' },
};
