import { CommonActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Heading } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { DividedList, ListRow } from '../../components/ListRow';
import { MessageView } from '../../components/MessageView';
import { QueryStateView } from '../../components/QueryStateView';
import { SearchBox } from '../../components/SearchBox';
import { matchesSearch } from '../../domain/text';
import {
  type ServiceCategory,
  type ServiceTypeView,
  useListServiceTypesQuery,
} from '../../services/api/generated';
import { UnsentRequests } from '../requests/UnsentRequests';
import { TabScreen } from '../TabScreen';
import { getServiceRoute } from './serviceRoute';

const CATEGORIES: ServiceCategory[] = [
  'benefits',
  'retirement',
  'statements',
  'medical_assessment',
  'registration',
  'other',
];

export function ServicesScreen() {
  const { t } = useTranslation();
  const query = useListServiceTypesQuery();
  const [searchText, setSearchText] = useState('');

  const renderServices = (services: ServiceTypeView[]) => {
    const matches = services.filter(({ name, description, searchTerms }) =>
      matchesSearch(searchText, [name, description, ...searchTerms]),
    );
    if (matches.length === 0) {
      return (
        <MessageView
          icon="search-off"
          title={t('services.noResult.title')}
          message={t('services.noResult.message')}
        >
          <Button label={t('services.noResult.showAll')} onPress={() => setSearchText('')} />
        </MessageView>
      );
    }
    return CATEGORIES.map((category) => (
      <ServiceGroup
        key={category}
        title={t(`services.category.${category}`)}
        services={matches.filter((service) => service.category === category)}
      />
    ));
  };

  return (
    <TabScreen
      title={t('common.navigation.services')}
      headerContent={
        <SearchBox
          label={t('services.search.label')}
          placeholder={t('services.search.placeholder')}
          value={searchText}
          onChange={setSearchText}
        />
      }
      onRefresh={query.refetch}
    >
      {searchText === '' && <UnsentRequests />}
      <QueryStateView query={query}>{renderServices}</QueryStateView>
    </TabScreen>
  );
}

function ServiceGroup({ title, services }: { title: string; services: ServiceTypeView[] }) {
  const navigation = useNavigation();
  if (services.length === 0) {
    return null;
  }

  const openService = (service: ServiceTypeView) => {
    const { name, params } = getServiceRoute(service);
    navigation.dispatch(CommonActions.navigate(name, params));
  };

  return (
    <>
      <Heading>{title}</Heading>
      <Card>
        <DividedList>
          {services.map((service) => (
            <ListRow
              key={service.id}
              icon={service.icon as IconName}
              title={service.name}
              description={service.description}
              onPress={() => openService(service)}
            />
          ))}
        </DividedList>
      </Card>
    </>
  );
}
