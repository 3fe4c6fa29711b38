import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { SkeletonCards } from '../../components/Skeleton';
import { StaleDataNotice } from '../../components/StaleDataNotice';
import type { Device } from '../../services/api/generated';
import type { QueryState } from '../../services/api/queryState';
import { useIsOnline } from '../../store/hooks';
import { DevicesCard } from './DevicesCard';

/** The device list's states stay within its card, because the rest of the screen works without it. */
export function DevicesSection({ query }: { query: QueryState<Device[]> }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (query.currentData) {
    return (
      <>
        <StaleDataNotice query={query} />
        <DevicesCard devices={query.currentData} />
      </>
    );
  }
  if (isOnline && (query.isFetching || !query.error)) {
    return <SkeletonCards cardCount={1} />;
  }
  return (
    <Card title={t('security.devices.title')}>
      {isOnline ? (
        <Notice
          tone="neutral"
          icon="cloud-off"
          title={t('common.failure.loadTitle')}
          message={t('security.devices.retry')}
          onPress={query.refetch}
        />
      ) : (
        <Notice tone="neutral" icon="wifi-off" message={t('security.devices.offline')} />
      )}
    </Card>
  );
}
