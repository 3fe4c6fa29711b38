import type { RouteTable } from '../../navigation/routeTable';
import { AssessmentBookingScreen } from './AssessmentBookingScreen';
import { AssessmentDetailScreen } from './AssessmentDetailScreen';
import { AssessmentsScreen } from './AssessmentsScreen';
import { AssessmentTimeScreen } from './AssessmentTimeScreen';

/** An `appointmentId` makes a booking step reschedule that appointment. */
export type AssessmentsParams = {
  Assessments: undefined;
  AssessmentBooking: { requestId?: string; appointmentId?: string } | undefined;
  AssessmentTime: {
    requestId: string;
    serviceName: string;
    appointmentId?: string;
    branch: { id: string; name: string; city: string; distanceKm?: number };
  };
  AssessmentDetail: { appointmentId: string; result?: 'booked' | 'rescheduled' };
};

export const assessmentsRoutes: RouteTable<AssessmentsParams> = {
  Assessments: { component: AssessmentsScreen, path: 'assessments' },
  AssessmentBooking: { component: AssessmentBookingScreen, path: 'assessments/booking' },
  AssessmentTime: { component: AssessmentTimeScreen },
  AssessmentDetail: { component: AssessmentDetailScreen, path: 'assessments/:appointmentId' },
};
