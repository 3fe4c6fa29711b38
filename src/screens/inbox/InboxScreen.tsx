import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { MessageView } from '../../components/MessageView';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { showToast } from '../../components/ToastHost';
import { showTab } from '../../navigation/showTab';
import {
  useCountUnreadNotificationsQuery,
  useMarkNotificationsReadThroughMutation,
} from '../../services/api/generated';
import { useListInboxPagesInfiniteQuery } from '../../services/api/notifications';
import { useIsOnline } from '../../store/hooks';
import { InboxCard } from './InboxCard';
import { useOpenSubject } from './useOpenSubject';

export function InboxScreen() {
  const { t } = useTranslation();
  const query = useListInboxPagesInfiniteQuery();
  const unreadCount = useCountUnreadNotificationsQuery().data?.count;
  const { openEntry } = useOpenSubject();
  const newestEntry = query.currentData?.pages[0]?.items[0];
  const canMarkAllRead = useIsOnline() && Boolean(unreadCount) && newestEntry !== undefined;

  return (
    <Screen
      title={t('inbox.title')}
      subtitle={unreadCount === undefined ? undefined : t('inbox.unread', { count: unreadCount })}
      isScrollable={false}
      footer={canMarkAllRead && <MarkAllReadButton newestId={newestEntry.id} />}
    >
      <PagedList
        query={query}
        renderItem={(entry) => <InboxCard entry={entry} onPress={() => openEntry(entry)} />}
        empty={<EmptyInbox />}
      />
    </Screen>
  );
}

function MarkAllReadButton({ newestId }: { newestId: string }) {
  const { t } = useTranslation();
  const [markReadThrough, { isLoading }] = useMarkNotificationsReadThroughMutation();

  const markAllRead = async () => {
    const { error } = await markReadThrough({ notificationId: newestId });
    if (error) showToast({ tone: 'danger', title: t('inbox.markAllReadFailed') });
  };

  return (
    <Button
      variant="outlined"
      icon="done-all"
      label={t('inbox.markAllRead')}
      isBusy={isLoading}
      onPress={markAllRead}
    />
  );
}

function EmptyInbox() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <MessageView
      icon="notifications"
      emblem="check"
      title={t('inbox.empty.title')}
      message={t('inbox.empty.message')}
    >
      <Button
        icon="assignment"
        label={t('inbox.empty.action')}
        onPress={() => showTab(navigation, 'MyRequests')}
      />
    </MessageView>
  );
}
