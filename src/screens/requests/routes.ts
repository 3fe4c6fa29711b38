import type { RouteTable } from '../../navigation/routeTable';
import type { PeriodReviewSubmission } from '../../services/api/generated';
import { RequestAnswersScreen } from './RequestAnswersScreen';
import { RequestDetailScreen } from './RequestDetailScreen';
import { RequestFormScreen } from './RequestFormScreen';
import { SendDocumentsScreen } from './SendDocumentsScreen';

export type RequestsParams = {
  RequestForm: {
    serviceCode: string;
    /** Initial answers by field key, typed or canonical. */
    answers?: Record<string, string>;
    appealedRequestId?: string;
    periodReview?: PeriodReviewSubmission;
  };
  RequestDetail: { requestId: string; isJustSubmitted?: boolean; hasUnsentEdits?: boolean };
  RequestAnswers: { requestId: string };
  SendDocuments: { requestId: string };
};

export const requestsRoutes: RouteTable<RequestsParams> = {
  RequestForm: { component: RequestFormScreen, path: 'services/:serviceCode' },
  RequestDetail: { component: RequestDetailScreen, path: 'requests/:requestId' },
  RequestAnswers: { component: RequestAnswersScreen, path: 'requests/:requestId/answers' },
  SendDocuments: { component: SendDocumentsScreen, path: 'requests/:requestId/documents' },
};
