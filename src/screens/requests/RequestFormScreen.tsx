import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useAppForm } from '../../components/form/useAppForm';
import { MessageView } from '../../components/MessageView';
import { QueryStateView } from '../../components/QueryStateView';
import { Screen } from '../../components/Screen';
import { showTab } from '../../navigation/showTab';
import type { RouteProps } from '../../navigation/types';
import { type ServiceTypeView, useListServiceTypesQuery } from '../../services/api/generated';
import { getServiceRoute } from '../services/serviceRoute';
import { DeniedRequestGuard } from './form/DeniedRequestGuard';
import { buildDraftKey } from './form/draftKey';
import { FormStep } from './form/FormStep';
import { buildInitialValues, type RequestFormParams } from './form/formValues';
import { ReviewStep } from './form/ReviewStep';
import { usePhotoDraft } from './photos/usePhotoDraft';

export function RequestFormScreen({ route: { params }, navigation }: RouteProps<'RequestForm'>) {
  const { t } = useTranslation();
  const query = useListServiceTypesQuery();
  const service = query.currentData?.find(({ code }) => code === params.serviceCode);

  if (service?.screen || (service?.requiresPeriodReview && !params.periodReview?.periods)) {
    return <ServiceRedirect service={service} />;
  }
  if (service) {
    const form = <RequestForm key={buildDraftKey(params)} service={service} params={params} />;
    const needsDeniedRequest = service.requiresAppealedRequest && !params.appealedRequestId;
    return needsDeniedRequest ? (
      <DeniedRequestGuard title={service.name}>{form}</DeniedRequestGuard>
    ) : (
      form
    );
  }
  return (
    <Screen title={t('requests.form.title')}>
      <QueryStateView query={query}>
        {() => (
          <MessageView
            icon="apps"
            emblem="block"
            title={t('requests.form.notOfferedTitle')}
            message={t('problems.service_not_offered')}
          >
            <Button
              label={t('requests.showServices')}
              onPress={() => showTab(navigation, 'Services')}
            />
          </MessageView>
        )}
      </QueryStateView>
    </Screen>
  );
}

/** For a link to a service that starts on another screen. */
function ServiceRedirect({ service }: { service: ServiceTypeView }) {
  const navigation = useNavigation();
  useEffect(() => {
    const { name, params } = getServiceRoute(service);
    navigation.dispatch(StackActions.replace(name, params));
  }, [navigation, service]);
  return null;
}

function RequestForm({ service, params }: { service: ServiceTypeView; params: RequestFormParams }) {
  const form = useAppForm(buildInitialValues(service, params));
  const { draft, uploader } = usePhotoDraft(buildDraftKey(params), form);
  const [isReviewing, setIsReviewing] = useState(false);
  const stepProps = { service, params, form, draft, uploader };
  return isReviewing ? (
    <ReviewStep {...stepProps} onEdit={() => setIsReviewing(false)} />
  ) : (
    <FormStep {...stepProps} onReview={() => setIsReviewing(true)} />
  );
}
