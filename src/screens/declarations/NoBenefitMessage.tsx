import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { HelpLineButton } from '../../components/HelpLineButton';
import { MessageView } from '../../components/MessageView';
import { showTab } from '../../navigation/showTab';

export function NoBenefitMessage() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <MessageView
      icon="description"
      emblem="info"
      title={t('declarations.noBenefit.title')}
      message={t('declarations.noBenefit.message')}
    >
      <Button
        label={t('declarations.noBenefit.action')}
        onPress={() => showTab(navigation, 'MyRequests')}
      />
      <HelpLineButton />
    </MessageView>
  );
}
