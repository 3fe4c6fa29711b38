import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { MessageView } from '../../components/MessageView';
import { QueryStateView } from '../../components/QueryStateView';
import { Screen } from '../../components/Screen';
import { isOpenStatus } from '../../domain/requests';
import type { RouteProps } from '../../navigation/types';
import { type RequestDetail, useGetRequestQuery } from '../../services/api/generated';
import { DocumentsForm } from './documents/DocumentsForm';
import { countAcceptedPhotos } from './documents/documentValues';

export function SendDocumentsScreen({ route, navigation }: RouteProps<'SendDocuments'>) {
  const { t } = useTranslation();
  const { requestId } = route.params;
  const query = useGetRequestQuery({ requestId });

  // A refetch must not take the form away: after a lost response, its retry still has to succeed.
  const [formRequest, setFormRequest] = useState<RequestDetail>();
  const request = query.currentData;
  if (request && request !== formRequest && countAcceptedPhotos(request) > 0) {
    setFormRequest(request);
  }

  if (formRequest) {
    return <DocumentsForm request={formRequest} />;
  }
  return (
    <Screen title={t('requests.documents.title')} subtitle={request?.serviceName}>
      <QueryStateView query={query}>
        {({ status }) => (
          <MessageView
            icon="photo-library"
            emblem="block"
            title={t('requests.documents.blockedTitle')}
            message={t(
              isOpenStatus(status) ? 'requests.documents.full' : 'problems.request_closed',
            )}
          >
            <Button
              label={t('requests.documents.showRequest')}
              onPress={() => navigation.popTo('RequestDetail', { requestId })}
            />
          </MessageView>
        )}
      </QueryStateView>
    </Screen>
  );
}
