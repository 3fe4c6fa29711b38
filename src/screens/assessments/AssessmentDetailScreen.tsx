import { useTranslation } from 'react-i18next';

import { AppDialog } from '../../components/AppDialog';
import { Caption } from '../../components/AppText';
import { Button } from '../../components/Button';
import { MessageView } from '../../components/MessageView';
import { QueryStateView } from '../../components/QueryStateView';
import { Screen } from '../../components/Screen';
import { SkeletonCards } from '../../components/Skeleton';
import { DATE_PATTERNS } from '../../domain/dates';
import type { RouteProps } from '../../navigation/types';
import { AppointmentDetails } from './AppointmentDetails';
import { describeStart } from './describeStart';
import { useAssessmentsQuery } from './useAssessmentsQuery';

export function AssessmentDetailScreen({ navigation, route }: RouteProps<'AssessmentDetail'>) {
  const { t } = useTranslation();
  const { appointmentId, result } = route.params;
  const { query, bookableRequests } = useAssessmentsQuery();
  const appointment = query.currentData?.appointments.find(({ id }) => id === appointmentId);
  const bookableRequest = bookableRequests.find(({ id }) => id === appointment?.requestId);
  const closeResult = () => navigation.setParams({ result: undefined });

  const renderContent = () => {
    if (appointment) return <AppointmentDetails appointment={appointment} />;
    if (query.isFetching) return <SkeletonCards />;
    return (
      <MessageView
        icon="event-busy"
        title={t('assessments.detail.missingTitle')}
        message={t('assessments.detail.missingMessage')}
      >
        <Button
          label={t('assessments.booking.showAssessments')}
          onPress={() => navigation.popTo('Assessments')}
        />
      </MessageView>
    );
  };

  return (
    <Screen
      title={t('assessments.detail.title')}
      overlapsHeader
      onRefresh={query.refetch}
      footer={
        bookableRequest && (
          <Button
            icon="event"
            label={t('assessments.bookAgain')}
            onPress={() =>
              navigation.navigate('AssessmentBooking', { requestId: bookableRequest.id })
            }
          />
        )
      }
    >
      <QueryStateView query={query}>{renderContent}</QueryStateView>
      {appointment && result && (
        <AppDialog
          icon="event"
          emblem="success"
          title={t(`assessments.detail.${result}Title`)}
          message={`${describeStart(appointment, DATE_PATTERNS.dayMonth)}\n${appointment.branch.name}`}
          onDismiss={closeResult}
        >
          <Caption isCentered>{t('assessments.detail.reminderHint')}</Caption>
          <Button label={t('assessments.detail.showDetails')} onPress={closeResult} />
        </AppDialog>
      )}
    </Screen>
  );
}
