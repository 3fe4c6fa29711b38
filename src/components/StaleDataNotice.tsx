import { useTranslation } from 'react-i18next';

import type { QueryState } from '../services/api/queryState';
import { useIsOnline } from '../store/hooks';
import { Button } from './Button';
import { describeLocalTime } from './describeTime';
import { Notice } from './Notice';

/** Says when the data on screen was fetched, while it cannot be refreshed. */
export function StaleDataNotice({ query }: { query: QueryState<unknown> }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if ((isOnline && !query.error) || !query.fulfilledTimeStamp) {
    return null;
  }

  const message = t('common.stale.lastUpdated', {
    time: describeLocalTime(query.fulfilledTimeStamp),
  });
  return isOnline ? (
    <Notice
      tone="neutral"
      icon="cloud-off"
      title={t('common.stale.refreshFailed')}
      message={message}
    >
      <Button
        variant="outlined"
        icon="refresh"
        label={t('common.retry')}
        isBusy={query.isFetching}
        onPress={query.refetch}
      />
    </Notice>
  ) : (
    <Notice tone="neutral" icon="wifi-off" title={t('common.offline.title')} message={message} />
  );
}
