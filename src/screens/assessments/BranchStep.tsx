import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { QueryStateView } from '../../components/QueryStateView';
import { Screen } from '../../components/Screen';
import {
  type RequestSummary,
  useListBranchAvailabilityQuery,
  useListBranchesQuery,
} from '../../services/api/generated';
import { combineQueries } from '../../services/api/queryState';
import { BranchChoice } from './BranchChoice';

interface BranchStepProps {
  request: RequestSummary;
  appointmentId: string | undefined;
}

export function BranchStep({ request, appointmentId }: BranchStepProps) {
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
