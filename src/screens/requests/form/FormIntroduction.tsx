import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/layout';
import { Notice } from '../../../components/Notice';
import { formatProtocol } from '../../../domain/text';
import { type ServiceTypeView, useListOpenRequestsQuery } from '../../../services/api/generated';
import { createStyles } from '../../../theme';

export function OpenRequestWarning({ service }: { service: ServiceTypeView }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: openRequests } = useListOpenRequestsQuery();
  // All retirements count as one type.
  const request = openRequests?.find(({ serviceCode, serviceCategory }) =>
    service.category === 'retirement'
      ? serviceCategory === 'retirement'
      : serviceCode === service.code,
  );
  return (
    request && (
      <Notice
        tone="warning"
        icon="pending-actions"
        title={t('requests.form.openRequestTitle')}
        message={t('requests.form.openRequestMessage', {
          number: formatProtocol(request.protocol),
        })}
        onPress={() => navigation.navigate('RequestDetail', { requestId: request.id })}
      />
    )
  );
}

export function NeededItemsCard({ items }: { items: string[] }) {
  const styles = useStyles();
  const { t } = useTranslation();
  if (items.length === 0) {
    return null;
  }
  return (
    <Card title={t('requests.form.neededItems')}>
      <Column gap="sm">
        {items.map((item) => (
          <Row key={item} gap="sm" style={styles.item}>
            <Icon name="check-circle-outline" size={22} />
            <AppText style={styles.text}>{item}</AppText>
          </Row>
        ))}
      </Column>
    </Card>
  );
}

const useStyles = createStyles(() => ({ item: { alignItems: 'flex-start' }, text: { flex: 1 } }));
