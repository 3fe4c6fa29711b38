import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText, Caption } from '../../components/AppText';
import { Button, type ButtonProps } from '../../components/Button';
import { Column } from '../../components/layout';

interface AgencyCodeOfferProps extends Pick<ButtonProps, 'variant'> {
  title?: string;
}

/** Says how to get a code from a branch, and leads to the screen that takes it. */
export function AgencyCodeOffer({ title, variant = 'text' }: AgencyCodeOfferProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Column gap="sm">
      {title !== undefined && (
        <AppText variant="bodyMedium" isCentered>
          {title}
        </AppText>
      )}
      <Caption isCentered>{t('access.agencyCode.explanation')}</Caption>
      <Button
        variant={variant}
        icon="vpn-key"
        label={t('access.agencyCode.link')}
        onPress={() => navigation.navigate('AgencyCode')}
      />
    </Column>
  );
}
