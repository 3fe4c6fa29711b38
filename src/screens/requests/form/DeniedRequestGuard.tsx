import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { MessageView } from '../../../components/MessageView';
import { QueryStateView } from '../../../components/QueryStateView';
import { Screen } from '../../../components/Screen';
import { showTab } from '../../../navigation/showTab';
import { useListRequestPagesInfiniteQuery } from '../../../services/api/requests';

/** Renders `children`, an appeal's form, only for a user who has a denied request. */
export function DeniedRequestGuard({ title, children }: PropsWithChildren<{ title: string }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useListRequestPagesInfiniteQuery({ status: 'denied' });

  if (query.currentData?.pages[0]?.items.length) {
    return children;
  }
  return (
    <Screen title={title} onRefresh={query.refetch}>
      <QueryStateView query={query}>
        {() => (
          <MessageView
            icon="gavel"
            title={t('requests.appeal.noneTitle')}
            message={t('requests.appeal.noneMessage')}
          >
            <Button
              icon="assignment"
              label={t('requests.appeal.showRequests')}
              onPress={() => showTab(navigation, 'MyRequests')}
            />
          </MessageView>
        )}
      </QueryStateView>
    </Screen>
  );
}
