import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Heading } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ChoiceTiles } from '../../components/ChoiceTiles';
import { HelpLineButton } from '../../components/HelpLineButton';
import { MessageView } from '../../components/MessageView';
import { Notice } from '../../components/Notice';
import { QueryStateView } from '../../components/QueryStateView';
import { StaleDataNotice } from '../../components/StaleDataNotice';
import type { RouteProps } from '../../navigation/types';
import { useListOpenRequestsQuery, useListServiceTypesQuery } from '../../services/api/generated';
import { combineQueries } from '../../services/api/queryState';
import { ApplicationStep } from './ApplicationStep';
import { EligibilityNotices } from './EligibilityNotices';
import { EstimateCard } from './EstimateCard';
import { EstimateLimits } from './EstimateLimits';
import { estimateServices } from './serviceEstimates';
import { useRetirementRecord } from './useRetirementRecord';
import { useSimulatedPeriods } from './useSimulatedPeriods';

/** The application's first step: the estimate for the chosen service, without simulated periods. */
export function RetirementApplicationScreen({
  route,
  navigation,
}: RouteProps<'RetirementApplication'>) {
  const { t } = useTranslation();
  const [chosenCode, setChosenCode] = useState(route.params?.serviceCode);
  const hasSimulation = useSimulatedPeriods().length > 0;
  const query = combineQueries({
    record: useRetirementRecord(),
    services: useListServiceTypesQuery(),
    openRequests: useListOpenRequestsQuery(),
  });
  if (!query.currentData) {
    return (
      <ApplicationStep step="estimateStep">
        <QueryStateView query={query}>{() => null}</QueryStateView>
      </ApplicationStep>
    );
  }

  const { record, services, openRequests } = query.currentData;
  const openRequest = openRequests.find(({ serviceCategory }) => serviceCategory === 'retirement');
  if (openRequest) {
    return (
      <ApplicationStep onRefresh={query.refetch}>
        <StaleDataNotice query={query} />
        <MessageView
          icon="assignment"
          emblem="hourglass-top"
          title={t('retirement.application.openTitle')}
          message={t('retirement.application.openMessage', { service: openRequest.serviceName })}
        >
          <Button
            label={t('retirement.application.openLink')}
            onPress={() => navigation.replace('RequestDetail', { requestId: openRequest.id })}
          />
        </MessageView>
      </ApplicationStep>
    );
  }

  const { options, earliestOption } = estimateServices(
    record,
    services.filter(({ requiresPeriodReview }) => requiresPeriodReview),
  );
  const option =
    options.find(({ service }) => service.code === chosenCode) ?? earliestOption ?? options[0];
  if (!option) {
    return (
      <ApplicationStep onRefresh={query.refetch}>
        <MessageView
          icon="assignment-late"
          title={t('retirement.application.unavailableTitle')}
          message={t('retirement.application.unavailableMessage')}
        >
          <HelpLineButton />
        </MessageView>
      </ApplicationStep>
    );
  }

  const { service, estimate } = option;
  const isEligible = estimate?.eligibleDate === record.today && !record.isRetired;
  return (
    <ApplicationStep
      step="estimateStep"
      onRefresh={query.refetch}
      footer={
        <Button
          label={t(`retirement.application.${isEligible ? 'continue' : 'continueAnyway'}`)}
          onPress={() =>
            navigation.navigate('RetirementPeriodReview', { serviceCode: service.code })
          }
        />
      }
    >
      <StaleDataNotice query={query} />
      <EligibilityNotices record={record} option={option} earliestOption={earliestOption} />
      <Heading>{t('retirement.application.service')}</Heading>
      <ChoiceTiles
        label={t('retirement.application.service')}
        options={options.map(({ service }) => ({ value: service.code, label: service.name }))}
        value={service.code}
        onChange={setChosenCode}
      />
      {estimate && !record.isRetired && <EstimateCard estimate={estimate} today={record.today} />}
      {hasSimulation && (
        <Notice
          tone="info"
          icon="science"
          message={t('retirement.application.simulationExcluded')}
        />
      )}
      {!record.isRetired && <EstimateLimits />}
    </ApplicationStep>
  );
}
