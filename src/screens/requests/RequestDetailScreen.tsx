import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { DividedList, ListRow } from '../../components/ListRow';
import { Protocol } from '../../components/Protocol';
import { QueryStateView } from '../../components/QueryStateView';
import { Screen } from '../../components/Screen';
import type { RouteProps } from '../../navigation/types';
import { type RequestDetail, useGetRequestQuery } from '../../services/api/generated';
import { RequestAssessmentCard } from '../assessments/RequestAssessmentCard';
import { CancelRequest } from './detail/CancelRequest';
import { ResultDialog } from './detail/ResultDialog';
import { StatusNotice } from './detail/StatusNotice';
import { Timeline } from './detail/Timeline';
import { UnsentEditsDialog } from './detail/UnsentEditsDialog';
import { countAcceptedPhotos } from './documents/documentValues';

export function RequestDetailScreen({ route, navigation }: RouteProps<'RequestDetail'>) {
  const { t } = useTranslation();
  const { requestId, isJustSubmitted, hasUnsentEdits } = route.params;
  const query = useGetRequestQuery({ requestId });
  const { currentData } = query;
  const closeDialog = () =>
    navigation.setParams({ isJustSubmitted: undefined, hasUnsentEdits: undefined });

  return (
    <Screen
      title={currentData?.serviceName ?? t('requests.detail.title')}
      headerContent={currentData && <Protocol variant="header" protocol={currentData.protocol} />}
      onRefresh={query.refetch}
    >
      <QueryStateView query={query}>
        {(request) => (
          <>
            <StatusNotice request={request} />
            <RequestAssessmentCard request={request} />
            <Timeline request={request} />
            <DocumentsCard request={request} />
            {request.status === 'submitted' && <CancelRequest requestId={requestId} />}
            {hasUnsentEdits ? (
              <UnsentEditsDialog request={request} onDismiss={closeDialog} />
            ) : (
              isJustSubmitted && <ResultDialog request={request} onDismiss={closeDialog} />
            )}
          </>
        )}
      </QueryStateView>
    </Screen>
  );
}

function DocumentsCard({ request }: { request: RequestDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const params = { requestId: request.id };
  const acceptedCount = countAcceptedPhotos(request);
  return (
    <Card>
      <DividedList>
        <ListRow
          icon="photo-library"
          title={t('requests.detail.answers')}
          description={t('requests.detail.photoCount', { count: request.attachments.length })}
          onPress={() => navigation.navigate('RequestAnswers', params)}
        />
        {acceptedCount > 0 && !request.requirement && (
          <ListRow
            icon="add-a-photo"
            title={t('requests.detail.sendMore')}
            description={t('requests.detail.sendMoreRoom', { count: acceptedCount })}
            onPress={() => navigation.navigate('SendDocuments', params)}
          />
        )}
      </DividedList>
    </Card>
  );
}
