import { Screen } from '../../components/Screen';

export function AssessmentBookingScreen() {
  return <Screen title="AssessmentBooking" />;
}
