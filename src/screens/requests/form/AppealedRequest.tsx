import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Caption } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ChoiceTiles } from '../../../components/ChoiceTiles';
import { FieldFrame } from '../../../components/form/FieldFrame';
import { useChoiceController } from '../../../components/form/useChoiceController';
import { Column } from '../../../components/layout';
import { Notice } from '../../../components/Notice';
import { QueryStateView } from '../../../components/QueryStateView';
import { SkeletonCards } from '../../../components/Skeleton';
import { formatInstant } from '../../../domain/dates';
import { formatProtocol } from '../../../domain/text';
import { type RequestSummary, useGetRequestQuery } from '../../../services/api/generated';
import { useListRequestPagesInfiniteQuery } from '../../../services/api/requests';
import type { RequestFormValues } from './formValues';

/** The denied request that an appeal is about, with the reason to answer. */
export function AppealedRequestCard({ requestId }: { requestId: string }) {
  const { t } = useTranslation();
  const query = useGetRequestQuery({ requestId });
  return (
    <QueryStateView query={query} skeleton={<SkeletonCards cardCount={1} />}>
      {({ serviceName, protocol, denial }) => (
        <Card title={t('requests.appeal.appealedRequest')}>
          <Column gap="none">
            <AppText variant="bodyMedium">{serviceName}</AppText>
            <Caption>{t('common.protocol.label', { number: formatProtocol(protocol) })}</Caption>
          </Column>
          {denial?.reason ? <Notice tone="neutral" icon="gavel" message={denial.reason} /> : null}
        </Card>
      )}
    </QueryStateView>
  );
}

/** The choice among the denied requests that DeniedRequestGuard has loaded. */
export function AppealedRequestField({ form }: { form: UseFormReturn<RequestFormValues> }) {
  const { t } = useTranslation();
  const query = useListRequestPagesInfiniteQuery({ status: 'denied' });
  const label = t('requests.appeal.question');
  const { value, onChange, error, viewRef } = useChoiceController({
    form,
    name: 'appealedRequestId',
    label,
  });

  const buildOption = ({ id, serviceName, updatedAt, protocol }: RequestSummary) => ({
    value: id,
    label: t('requests.appeal.option', {
      serviceName,
      date: formatInstant(updatedAt),
      number: formatProtocol(protocol),
    }),
  });

  const requests = query.currentData?.pages.flatMap(({ items }) => items) ?? [];
  return (
    <View ref={viewRef}>
      <Card title={label}>
        <FieldFrame error={error}>
          <ChoiceTiles
            label={label}
            options={requests.map(buildOption)}
            value={value as string}
            onChange={onChange}
          />
        </FieldFrame>
        {query.hasNextPage && (
          <Button
            variant="text"
            label={t('requests.appeal.showOlder')}
            isBusy={query.isFetchingNextPage}
            onPress={query.fetchNextPage}
          />
        )}
      </Card>
    </View>
  );
}
