import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DividedList, ListRow } from '../../components/ListRow';
import { MessageView } from '../../components/MessageView';
import { QueryStateView } from '../../components/QueryStateView';
import { Screen } from '../../components/Screen';
import { formatProtocol } from '../../domain/text';
import type { RouteProps } from '../../navigation/types';
import {
  type RequestSummary,
  useListBranchAvailabilityQuery,
  useListBranchesQuery,
} from '../../services/api/generated';
import { combineQueries } from '../../services/api/queryState';
import { BranchChoice } from './BranchChoice';
import { NoBookableRequest } from './NoBookableRequest';
import { useAssessmentsQuery } from './useAssessmentsQuery';

/** Chooses the request, if there is a choice, and then the branch. */
export function AssessmentBookingScreen({ navigation, route }: RouteProps<'AssessmentBooking'>) {
  const { t } = useTranslation();
  const { requestId, appointmentId } = route.params ?? {};
  const { query, bookableRequests } = useAssessmentsQuery();
  const eligibleRequests = appointmentId ? (query.currentData?.requests ?? []) : bookableRequests;
  const candidates = eligibleRequests.filter(({ id }) => !requestId || id === requestId);
  const [request] = candidates;

  if (request && candidates.length === 1) {
    return <BranchStep request={request} appointmentId={appointmentId} />;
  }
  return (
    <Screen title={t('assessments.booking.title')} onRefresh={query.refetch}>
      <QueryStateView query={query}>
        {({ appointments }) => {
          if (candidates.length > 0) {
            return (
              <RequestChoice
                requests={candidates}
                onChoose={({ id }) => navigation.push('AssessmentBooking', { requestId: id })}
              />
            );
          }
          const hasBooking = appointments.some(
            (row) => row.status === 'booked' && (!requestId || row.requestId === requestId),
          );
          return hasBooking ? (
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
          ) : (
            <NoBookableRequest />
          );
        }}
      </QueryStateView>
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
      <DividedList>
        {requests.map((request) => (
          <ListRow
            key={request.id}
            icon="description"
            title={request.serviceName}
            description={t('common.protocol.label', { number: formatProtocol(request.protocol) })}
            onPress={() => onChoose(request)}
          />
        ))}
      </DividedList>
    </Card>
  );
}

interface BranchStepProps {
  request: RequestSummary;
  appointmentId: string | undefined;
}

function BranchStep({ request, appointmentId }: BranchStepProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = combineQueries({
    branches: useListBranchesQuery(),
    availability: useListBranchAvailabilityQuery(),
  });

  return (
    <Screen
      title={t(appointmentId ? 'assessments.booking.rescheduleTitle' : 'assessments.booking.title')}
      subtitle={request.serviceName}
      isScrollable={!query.currentData?.availability.length}
    >
      <QueryStateView query={query}>
        {(directory) => (
          <BranchChoice
            {...directory}
            onRefresh={query.refetch}
            onChoose={({ id, name, city, distanceKm }) =>
              navigation.navigate('AssessmentTime', {
                requestId: request.id,
                serviceName: request.serviceName,
                appointmentId,
                branch: { id, name, city, distanceKm },
              })
            }
          />
        )}
      </QueryStateView>
    </Screen>
  );
}
