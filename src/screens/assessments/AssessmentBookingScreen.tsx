import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DividedList } from '../../components/ListRow';
import { MessageView } from '../../components/MessageView';
import { QueryStateView } from '../../components/QueryStateView';
import { Screen } from '../../components/Screen';
import { SkeletonCards } from '../../components/Skeleton';
import type { RouteProps } from '../../navigation/types';
import type { RequestSummary } from '../../services/api/generated';
import { RequestRow } from '../requests/RequestRow';
import { BranchStep } from './BranchStep';
import { NoBookableRequest } from './NoBookableRequest';
import { useAssessmentsQuery } from './useAssessmentsQuery';

/** Chooses the request, if there is a choice, and then the branch. */
export function AssessmentBookingScreen({ navigation, route }: RouteProps<'AssessmentBooking'>) {
  const { t } = useTranslation();
  const { requestId, appointmentId } = route.params ?? {};
  const { query, bookableRequests } = useAssessmentsQuery();
  const { appointments = [], requests = [] } = query.currentData ?? {};
  const candidates = (appointmentId ? requests : bookableRequests).filter(
    ({ id }) => !requestId || id === requestId,
  );
  const [request] = candidates;

  if (request && candidates.length === 1) {
    return <BranchStep request={request} appointmentId={appointmentId} />;
  }

  const renderContent = () => {
    if (candidates.length > 1) {
      return (
        <RequestChoice
          requests={candidates}
          onChoose={({ id }) => navigation.push('AssessmentBooking', { requestId: id })}
        />
      );
    }
    // The cached list does not yet have a request that was just sent.
    if (query.isFetching) return <SkeletonCards />;
    const hasBooking = appointments.some(
      (row) => row.status === 'booked' && (!requestId || row.requestId === requestId),
    );
    if (!hasBooking) return <NoBookableRequest />;
    return (
      <MessageView
        icon="event-available"
        title={t('assessments.booking.alreadyBookedTitle')}
        message={t('assessments.booking.alreadyBookedMessage')}
      >
        <Button
          label={t('assessments.booking.showAssessments')}
          onPress={() => navigation.popTo('Assessments')}
        />
      </MessageView>
    );
  };

  return (
    <Screen title={t('assessments.booking.title')} onRefresh={query.refetch}>
      <QueryStateView query={query}>{renderContent}</QueryStateView>
    </Screen>
  );
}

interface RequestChoiceProps {
  requests: RequestSummary[];
  onChoose: (request: RequestSummary) => void;
}

function RequestChoice({ requests, onChoose }: RequestChoiceProps) {
  const { t } = useTranslation();
  return (
    <Card title={t('assessments.booking.chooseRequest')}>
      <AppText>{t('assessments.booking.chooseRequestHint')}</AppText>
      <DividedList>
        {requests.map((request) => (
          <RequestRow
            key={request.id}
            serviceName={request.serviceName}
            protocol={request.protocol}
            onPress={() => onChoose(request)}
          />
        ))}
      </DividedList>
    </Card>
  );
}
