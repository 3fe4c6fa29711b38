import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { canBook } from '../../domain/appointments';
import { isOpenStatus } from '../../domain/requests';
import { type RequestDetail, useListAppointmentsQuery } from '../../services/api/generated';
import { AppointmentBadge, AppointmentNotice } from './AppointmentStatus';
import { AppointmentSummary } from './AppointmentSummary';

/** For an open request that requires an assessment: offers booking, or shows its latest one. */
export function RequestAssessmentCard({ request }: { request: RequestDetail }) {
  return request.requiresAssessment && isOpenStatus(request.status) ? (
    // An operator's change to a booking also updates its request; the remount fetches it again.
    <AssessmentCard key={request.updatedAt} request={request} />
  ) : null;
}

function AssessmentCard({ request }: { request: RequestDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: appointments, isLoading } = useListAppointmentsQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  const appointment = appointments?.find(({ requestId }) => requestId === request.id);
  const isBookable = canBook(request, appointments ?? []);
  if (isLoading || (!appointment && !isBookable)) return null;

  return (
    <Card
      title={t('assessments.requestCard.title')}
      aside={appointment && <AppointmentBadge appointment={appointment} />}
    >
      {appointment ? (
        <>
          <AppointmentSummary appointment={appointment} />
          <AppointmentNotice appointment={appointment} />
        </>
      ) : (
        <AppText>{t('assessments.requestCard.message')}</AppText>
      )}
      {isBookable && (
        <Button
          icon="event"
          label={t(appointment ? 'assessments.bookAgain' : 'assessments.book')}
          onPress={() => navigation.navigate('AssessmentBooking', { requestId: request.id })}
        />
      )}
      {appointment?.status === 'booked' && (
        <Button
          variant="outlined"
          label={t('assessments.show')}
          onPress={() =>
            navigation.navigate(
              'AssessmentDetail',
              { appointmentId: appointment.id },
              { pop: true },
            )
          }
        />
      )}
    </Card>
  );
}
