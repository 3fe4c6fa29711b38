import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Row } from '../../components/layout';
import { QueryStateView } from '../../components/QueryStateView';
import { SkeletonCards } from '../../components/Skeleton';
import { StatTile } from '../../components/StatTile';
import { showTab } from '../../navigation/showTab';
import { type RequestSummary, useGetProfileQuery } from '../../services/api/generated';
import { getCurrentTime } from '../../services/clock';
import { NextAssessmentTile } from '../assessments/NextAssessmentTile';
import { UnsentRequests } from '../requests/UnsentRequests';
import { RetirementCard } from '../retirement/RetirementCard';
import { LatestPaymentCard } from '../statements/LatestPaymentCard';
import { TabScreen } from '../TabScreen';
import { RequirementNotice } from './RequirementNotice';
import { Shortcuts } from './Shortcuts';
import { useHomeQuery } from './useHomeQuery';

export function HomeScreen() {
  const { t } = useTranslation();
  const profile = useGetProfileQuery();
  const query = useHomeQuery();

  return (
    <TabScreen
      title={t('common.appName')}
      headerContent={profile.data && <Greeting name={profile.data.displayName} />}
      overlapsHeader
      onRefresh={query.refetch}
    >
      <QueryStateView query={query} skeleton={<SkeletonCards cardCount={2} />}>
        {({ openRequests }) => (
          <>
            <LatestPaymentCard />
            <RetirementCard />
            {openRequests.map((request) => (
              <RequirementNotice key={request.id} request={request} />
            ))}
            <UnsentRequests />
            <Row wraps>
              <OpenRequestsTile requests={openRequests} />
              <NextAssessmentTile />
            </Row>
          </>
        )}
      </QueryStateView>
      <Shortcuts />
    </TabScreen>
  );
}

function Greeting({ name }: { name: string }) {
  const { t } = useTranslation();
  const hour = new Date(getCurrentTime()).getHours();
  const dayPeriod = hour < 5 || hour >= 18 ? 'evening' : hour < 12 ? 'morning' : 'afternoon';
  return (
    <AppText variant="figure" color="onHeader">
      {t(`home.greeting.${dayPeriod}`, { name: name.split(' ')[0] })}
    </AppText>
  );
}

function OpenRequestsTile({ requests }: { requests: RequestSummary[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = requests.filter(({ status }) => status === 'pending_requirement').length;
  return (
    <StatTile
      tone="info"
      label={t('home.openRequests.label')}
      value={String(requests.length)}
      detail={t('home.openRequests.waiting', { count })}
      onPress={() => showTab(navigation, 'MyRequests')}
    />
  );
}
