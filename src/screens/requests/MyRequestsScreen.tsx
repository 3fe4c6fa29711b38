import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import type { Option } from '../../components/ChoiceTiles';
import { FilterChips } from '../../components/FilterChips';
import { MessageView } from '../../components/MessageView';
import { PagedList } from '../../components/PagedList';
import { showTab } from '../../navigation/showTab';
import type { RequestStatus } from '../../services/api/generated';
import { useListRequestPagesInfiniteQuery } from '../../services/api/requests';
import { TabScreen } from '../TabScreen';
import { RequestCard } from './RequestCard';
import { REQUEST_STATUS_BADGES } from './requestStatus';

const STATUS_OPTIONS = Object.entries(REQUEST_STATUS_BADGES).map(([value, { label }]) => ({
  value,
  label,
})) as Option<RequestStatus>[];

export function MyRequestsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [filter, setFilter] = useState<RequestStatus | 'all'>('all');
  const status = filter === 'all' ? undefined : filter;
  const query = useListRequestPagesInfiniteQuery({ status });
  const hasNoRequests = !status && query.currentData?.pages[0]?.items.length === 0;

  const empty = status ? (
    <MessageView
      icon="filter-list"
      title={t('requests.list.noMatchTitle')}
      message={t('requests.list.noMatchMessage', { status: REQUEST_STATUS_BADGES[status].label })}
    >
      <Button label={t('requests.list.showAll')} onPress={() => setFilter('all')} />
    </MessageView>
  ) : (
    <MessageView
      icon="assignment"
      emblem="add"
      title={t('requests.list.emptyTitle')}
      message={t('requests.list.emptyMessage')}
    >
      <Button
        icon="apps"
        label={t('requests.showServices')}
        onPress={() => showTab(navigation, 'Services')}
      />
    </MessageView>
  );

  return (
    <TabScreen
      title={t('common.navigation.requests')}
      subtitle={t('requests.list.subtitle')}
      isScrollable={false}
    >
      {!hasNoRequests && (
        <FilterChips
          options={[{ value: 'all', label: t('requests.list.all') }, ...STATUS_OPTIONS]}
          value={filter}
          onChange={setFilter}
        />
      )}
      <PagedList
        key={filter}
        query={query}
        renderItem={(request) => <RequestCard request={request} />}
        empty={empty}
      />
    </TabScreen>
  );
}
