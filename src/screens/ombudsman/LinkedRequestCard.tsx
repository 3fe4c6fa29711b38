import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Caption } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import type { FieldProps } from '../../components/form/FieldFrame';
import { SelectField } from '../../components/form/Select';
import { formatProtocol } from '../../domain/text';
import { useListRequestPagesInfiniteQuery } from '../../services/api/requests';

/** Offers the user's requests. It shows nothing to a user who has none. */
export function LinkedRequestCard<Values extends FieldValues>({
  form,
  name,
}: Pick<FieldProps<Values>, 'form' | 'name'>) {
  const { t } = useTranslation();
  const query = useListRequestPagesInfiniteQuery({});
  const requests = query.data?.pages.flatMap((page) => page.items) ?? [];

  if (!query.data && query.error) {
    return (
      <Card>
        <Caption>{t('ombudsman.form.requestsUnavailable')}</Caption>
        <Button
          variant="text"
          icon="refresh"
          label={t('ombudsman.form.reloadRequests')}
          isBusy={query.isFetching}
          onPress={query.refetch}
        />
      </Card>
    );
  }
  if (requests.length === 0) {
    return null;
  }

  return (
    <Card>
      <SelectField
        form={form}
        name={name}
        label={t('ombudsman.form.request')}
        placeholder={t('ombudsman.form.noRequest')}
        isOptional
        icon="assignment"
        options={requests.map(({ id, serviceName, protocol }) => ({
          value: id,
          label: t('ombudsman.form.requestOption', {
            serviceName,
            protocol: formatProtocol(protocol),
          }),
        }))}
      />
      {query.hasNextPage && (
        <Button
          variant="text"
          label={t('ombudsman.form.olderRequests')}
          isBusy={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </Card>
  );
}
