import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { MessageView } from '../../components/MessageView';
import { showTab } from '../../navigation/showTab';

export function NoBookableRequest() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <MessageView
      icon="medical-services"
      emblem="event"
      title={t('assessments.booking.noRequestTitle')}
      message={t('assessments.booking.noRequestMessage')}
    >
      <Button
        label={t('assessments.booking.showServices')}
        onPress={() => showTab(navigation, 'Services')}
      />
      <Button
        variant="text"
        label={t('assessments.booking.showRequests')}
        onPress={() => showTab(navigation, 'MyRequests')}
      />
    </MessageView>
  );
}
