import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { describeProblem, getProblem } from '../services/api/failure';
import type { QueryState } from '../services/api/queryState';
import { useIsOnline } from '../store/hooks';
import { Button } from './Button';
import { HelpLineButton } from './HelpLineButton';
import { MessageView } from './MessageView';
import { SkeletonCards } from './Skeleton';
import { StaleDataNotice } from './StaleDataNotice';

interface QueryStateViewProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  /** Renders loaded data, which includes the empty state. */
  children: (data: Data) => ReactNode;
}

/** Renders a query: its data (dated when stale), or why there is none. */
export function QueryStateView<Data>({
  query,
  skeleton = <SkeletonCards />,
  children,
}: QueryStateViewProps<Data>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (query.currentData !== undefined) {
    return (
      <>
        <StaleDataNotice query={query} />
        {children(query.currentData)}
      </>
    );
  }
  if (!isOnline) {
    return (
      <MessageView
        icon="wifi-off"
        title={t('common.offline.title')}
        message={t('common.offline.neverLoaded')}
      />
    );
  }
  if (!query.error || query.isFetching) {
    return skeleton;
  }

  const problem = getProblem(query.error);
  return (
    <MessageView
      icon="cloud-off"
      emblem="priority-high"
      title={t('common.failure.loadTitle')}
      message={problem ? describeProblem(problem) : t('common.failure.loadMessage')}
    >
      <Button icon="refresh" label={t('common.retry')} onPress={query.refetch} />
      <HelpLineButton />
    </MessageView>
  );
}
