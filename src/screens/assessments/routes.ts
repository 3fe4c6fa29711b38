import type { RouteTable } from '../../navigation/routeTable';
import { AssessmentBookingScreen } from './AssessmentBookingScreen';
import { AssessmentsScreen } from './AssessmentsScreen';

export type AssessmentsParams = {
  Assessments: undefined;
  AssessmentBooking: { requestId?: string } | undefined;
};

export const assessmentsRoutes: RouteTable<AssessmentsParams> = {
  Assessments: { component: AssessmentsScreen, path: 'assessments' },
  AssessmentBooking: { component: AssessmentBookingScreen, path: 'assessments/booking' },
};
