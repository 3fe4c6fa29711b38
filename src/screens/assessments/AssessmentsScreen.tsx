import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Heading } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { MessageView } from '../../components/MessageView';
import { QueryStateView } from '../../components/QueryStateView';
import { Screen } from '../../components/Screen';
import { listUpcoming } from '../../domain/appointments';
import type { RouteProps } from '../../navigation/types';
import type { AppointmentView } from '../../services/api/generated';
import { getCurrentTime } from '../../services/clock';
import { AppointmentBadge } from './AppointmentStatus';
import { AppointmentSummary } from './AppointmentSummary';
import { LinkFooter } from './LinkFooter';
import { NoBookableRequest } from './NoBookableRequest';
import { useAssessmentsQuery } from './useAssessmentsQuery';

export function AssessmentsScreen({ navigation }: RouteProps<'Assessments'>) {
  const { t } = useTranslation();
  const { query, bookableRequests } = useAssessmentsQuery();
  const bookButton = bookableRequests.length > 0 && (
    <Button
      icon="event"
      label={t('assessments.book')}
      onPress={() => navigation.navigate('AssessmentBooking')}
    />
  );

  return (
    <Screen
      title={t('assessments.title')}
      subtitle={t('assessments.subtitle')}
      onRefresh={query.refetch}
      footer={query.currentData?.appointments.length ? bookButton : undefined}
    >
      <QueryStateView query={query}>
        {({ appointments }) => {
          if (appointments.length > 0) return <AppointmentCards appointments={appointments} />;
          if (!bookButton) return <NoBookableRequest />;
          return (
            <MessageView
              icon="medical-services"
              emblem="event"
              title={t('assessments.empty.title')}
              message={t('assessments.empty.message')}
            >
              {bookButton}
            </MessageView>
          );
        }}
      </QueryStateView>
    </Screen>
  );
}

function AppointmentCards({ appointments }: { appointments: AppointmentView[] }) {
  const { t } = useTranslation();
  const upcomingAppointments = listUpcoming(appointments, getCurrentTime());
  const closedAppointments = appointments.filter((row) => !upcomingAppointments.includes(row));
  const renderCard = (row: AppointmentView) => <AppointmentCard key={row.id} appointment={row} />;

  return (
    <>
      {upcomingAppointments.map(renderCard)}
      {closedAppointments.length > 0 && <Heading>{t('assessments.history')}</Heading>}
      {closedAppointments.map(renderCard)}
    </>
  );
}

function AppointmentCard({ appointment }: { appointment: AppointmentView }) {
  const navigation = useNavigation();
  return (
    <Card
      title={appointment.serviceName}
      onPress={() => navigation.navigate('AssessmentDetail', { appointmentId: appointment.id })}
    >
      <AppointmentSummary appointment={appointment} />
      <LinkFooter>
        <AppointmentBadge appointment={appointment} />
      </LinkFooter>
    </Card>
  );
}
