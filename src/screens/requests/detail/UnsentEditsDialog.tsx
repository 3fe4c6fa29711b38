import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppDialog } from '../../../components/AppDialog';
import { Button } from '../../../components/Button';
import { Protocol } from '../../../components/Protocol';
import type { RequestDetail } from '../../../services/api/generated';

/** Says that an earlier attempt had arrived, and leads to what the server holds. */
export function UnsentEditsDialog(props: { request: RequestDetail; onDismiss: () => void }) {
  const { request, onDismiss } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();

  const showAnswers = () => {
    onDismiss();
    navigation.navigate('RequestAnswers', { requestId: request.id });
  };

  return (
    <AppDialog
      icon="description"
      emblem="priority-high"
      title={t('requests.unsentEdits.title')}
      message={t('requests.unsentEdits.message')}
      onDismiss={onDismiss}
    >
      <Protocol variant="panel" protocol={request.protocol} />
      <Button label={t('requests.unsentEdits.showAnswers')} onPress={showAnswers} />
      <Button variant="outlined" label={t('requests.result.follow')} onPress={onDismiss} />
    </AppDialog>
  );
}
