import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { Notice } from '../../components/Notice';
import { useListServiceTypesQuery } from '../../services/api/generated';
import { useAppSelector } from '../../store/hooks';
import { parseDraftKey } from './form/draftKey';
import type { RequestFormParams } from './form/formValues';

/** A link to each request that has a draft. */
export function UnsentRequests() {
  const draftKeys = useAppSelector(({ drafts }) => Object.keys(drafts), shallowEqual);
  return draftKeys.map((key) => {
    const params = parseDraftKey(key);
    return params && <UnsentRequest key={key} params={params} />;
  });
}

function UnsentRequest({ params }: { params: RequestFormParams }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: services } = useListServiceTypesQuery();
  const service = services?.find(({ code }) => code === params.serviceCode);
  return (
    service && (
      <Notice
        tone="info"
        icon="edit-note"
        title={t('requests.unsent.title')}
        message={t('requests.unsent.message', { serviceName: service.name })}
        onPress={() => navigation.navigate('RequestForm', params)}
      />
    )
  );
}
