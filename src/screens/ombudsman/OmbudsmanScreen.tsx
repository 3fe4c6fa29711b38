import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { MessageView } from '../../components/MessageView';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import type { RouteProps } from '../../navigation/types';
import { useListOmbudsmanPagesInfiniteQuery } from '../../services/api/ombudsman';
import { MessageCard } from './MessageCard';

export function OmbudsmanScreen({ navigation }: RouteProps<'Ombudsman'>) {
  const { t } = useTranslation();
  const query = useListOmbudsmanPagesInfiniteQuery();

  return (
    <Screen
      title={t('common.navigation.ombudsman')}
      subtitle={t('ombudsman.list.subtitle')}
      isScrollable={false}
      footer={
        <Button
          icon="edit"
          label={t('ombudsman.list.write')}
          onPress={() => navigation.navigate('OmbudsmanForm')}
        />
      }
    >
      <PagedList
        query={query}
        renderItem={(message) => <MessageCard message={message} />}
        empty={
          <MessageView
            icon="campaign"
            emblem="add"
            title={t('ombudsman.list.emptyTitle')}
            message={t('ombudsman.list.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
