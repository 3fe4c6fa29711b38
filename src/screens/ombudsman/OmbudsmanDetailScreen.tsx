import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Protocol } from '../../components/Protocol';
import { QueryStateView } from '../../components/QueryStateView';
import { Screen } from '../../components/Screen';
import { SkeletonCards } from '../../components/Skeleton';
import { formatInstant } from '../../domain/dates';
import type { RouteProps } from '../../navigation/types';
import { useGetOmbudsmanMessageQuery } from '../../services/api/generated';
import { RequestRow } from '../requests/RequestRow';
import { AnswerCard } from './AnswerCard';
import { KIND_ICONS } from './kindIcons';

export function OmbudsmanDetailScreen({ navigation, route }: RouteProps<'OmbudsmanDetail'>) {
  const { t } = useTranslation();
  const query = useGetOmbudsmanMessageQuery({ messageId: route.params.messageId });
  const protocol = query.currentData?.protocol;

  return (
    <Screen
      title={t('common.navigation.ombudsman')}
      headerContent={protocol && <Protocol protocol={protocol} variant="header" />}
      onRefresh={query.refetch}
    >
      <QueryStateView query={query} skeleton={<SkeletonCards cardCount={2} />}>
        {(message) => {
          const { kind, requestId, requestProtocol, requestServiceName } = message;
          return (
            <>
              <AnswerCard message={message} />
              <Card title={t('ombudsman.detail.yourMessage')}>
                <ListRow
                  icon={KIND_ICONS[kind]}
                  title={message.subject}
                  description={t('ombudsman.detail.kindAndDate', {
                    kind: t(`ombudsman.kinds.${kind}`),
                    date: formatInstant(message.createdAt),
                  })}
                />
                <AppText selectable>{message.text}</AppText>
              </Card>
              {requestId && requestProtocol && requestServiceName && (
                <Card title={t('ombudsman.detail.linkedRequest')}>
                  <RequestRow
                    serviceName={requestServiceName}
                    protocol={requestProtocol}
                    onPress={() => navigation.navigate('RequestDetail', { requestId })}
                  />
                </Card>
              )}
            </>
          );
        }}
      </QueryStateView>
    </Screen>
  );
}
