import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppDialog } from '../../../components/AppDialog';
import { Button } from '../../../components/Button';
import { Protocol } from '../../../components/Protocol';
import type { RequestDetail } from '../../../services/api/generated';

export function ResultDialog(props: { request: RequestDetail; onDismiss: () => void }) {
  const { request, onDismiss } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const offersAssessment = request.requiresAssessment && request.status === 'submitted';

  const bookAssessment = () => {
    onDismiss();
    navigation.navigate('AssessmentBooking', { requestId: request.id });
  };

  return (
    <AppDialog
      icon="description"
      emblem="success"
      title={t('requests.result.title')}
      message={t(
        offersAssessment ? 'requests.result.assessmentMessage' : 'requests.result.message',
      )}
      onDismiss={onDismiss}
    >
      <Protocol variant="panel" protocol={request.protocol} />
      {offersAssessment && (
        <Button icon="event" label={t('requests.result.bookAssessment')} onPress={bookAssessment} />
      )}
      <Button
        variant={offersAssessment ? 'outlined' : 'filled'}
        label={t('requests.result.follow')}
        onPress={onDismiss}
      />
    </AppDialog>
  );
}
