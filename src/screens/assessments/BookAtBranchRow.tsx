import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import type { BranchView } from '../../services/api/generated';
import { useAssessmentsQuery } from './useAssessmentsQuery';

/** Opens the times of `branch` directly when exactly one request can be booked. */
export function BookAtBranchRow({ branch }: { branch: BranchView }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [request, ...otherRequests] = useAssessmentsQuery().bookableRequests;

  const startBooking = () => {
    if (request && otherRequests.length === 0) {
      const { id: requestId, serviceName } = request;
      navigation.navigate('AssessmentTime', { requestId, serviceName, branch });
    } else {
      navigation.navigate('AssessmentBooking');
    }
  };

  return (
    <ListRow
      icon="medical-services"
      title={t('branches.offersAssessment')}
      description={t('branches.detail.assessmentYes')}
      onPress={startBooking}
    />
  );
}
