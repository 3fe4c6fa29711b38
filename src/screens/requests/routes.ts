import type { RouteTable } from '../../navigation/routeTable';
import { RequestDetailScreen } from './RequestDetailScreen';
import { RequestFormScreen } from './RequestFormScreen';

export type RequestsParams = {
  RequestForm: {
    serviceCode: string;
    /** Initial answers by field key, as a user would type them. */ answers?: Record<
      string,
      string
    >;
    appealedRequestId?: string;
  };
  RequestDetail: { requestId: string; isJustSubmitted?: boolean };
};

export const requestsRoutes: RouteTable<RequestsParams> = {
  RequestForm: { component: RequestFormScreen, path: 'services/:serviceCode' },
  RequestDetail: { component: RequestDetailScreen, path: 'requests/:requestId' },
};
