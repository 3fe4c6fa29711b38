import { useTranslation } from 'react-i18next';

import { Caption, Heading } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/layout';
import { QueryStateView } from '../../components/QueryStateView';
import { Screen } from '../../components/Screen';
import { useIsCompact } from '../../components/useIsCompact';
import { formatInstant } from '../../domain/dates';
import { useGetProfileQuery, useListOpenRequestsQuery } from '../../services/api/generated';
import { combineQueries } from '../../services/api/queryState';
import { ContactCard } from './ContactCard';
import { PersonalDataCard } from './PersonalDataCard';

export function ProfileScreen() {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const query = combineQueries({
    profile: useGetProfileQuery(),
    openRequests: useListOpenRequestsQuery(),
  });

  return (
    <Screen title={t('common.navigation.profile')} overlapsHeader onRefresh={query.refetch}>
      <QueryStateView query={query}>
        {({ profile, openRequests }) => (
          <>
            <Card>
              <Row>
                {!isCompact && <Avatar name={profile.displayName} />}
                <Column fills gap="none">
                  <Heading>{profile.displayName}</Heading>
                  <Caption>
                    {t('profile.verifiedOn', { date: formatInstant(profile.verifiedAt) })}
                  </Caption>
                </Column>
              </Row>
            </Card>
            <ContactCard profile={profile} openRequests={openRequests} />
            <PersonalDataCard profile={profile} />
          </>
        )}
      </QueryStateView>
    </Screen>
  );
}
