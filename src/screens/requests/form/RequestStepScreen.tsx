import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { FormDraft } from '../../../components/form/useFormDraft';
import { Screen, type ScreenProps } from '../../../components/Screen';
import { StepIndicator } from '../../../components/StepIndicator';
import type { ServiceTypeView } from '../../../services/api/generated';
import { APPLICATION_STEP_COUNT } from '../../retirement/ApplicationStep';
import type { PhotoUploader } from '../photos/photoUploader';
import type { RequestFormParams, RequestFormValues } from './formValues';

const APPLICATION_STEP_NUMBERS = { form: 3, review: 4 };

export interface StepProps {
  service: ServiceTypeView;
  params: RequestFormParams;
  form: UseFormReturn<RequestFormValues>;
  draft: FormDraft;
  uploader: PhotoUploader;
}

interface RequestStepScreenProps
  extends Pick<StepProps, 'service' | 'params'>, Pick<ScreenProps, 'footer' | 'children'> {
  step: keyof typeof APPLICATION_STEP_NUMBERS;
  /** In a retirement application, the step indicator replaces it. */
  subtitle: string;
}

export function RequestStepScreen({
  service,
  params,
  step,
  subtitle,
  ...screenProps
}: RequestStepScreenProps) {
  const { t } = useTranslation();
  const stepIndicator = params.periodReview && (
    <StepIndicator
      stepNumber={APPLICATION_STEP_NUMBERS[step]}
      stepCount={APPLICATION_STEP_COUNT}
      name={t(`requests.${step}.stepName`)}
    />
  );
  return (
    <Screen
      title={service.name}
      subtitle={stepIndicator ? undefined : subtitle}
      headerContent={stepIndicator}
      {...screenProps}
    />
  );
}
