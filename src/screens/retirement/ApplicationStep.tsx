import { useTranslation } from 'react-i18next';

import { Screen, type ScreenProps } from '../../components/Screen';
import { StepIndicator } from '../../components/StepIndicator';

const STEP_NUMBERS = { estimateStep: 1, reviewStep: 2 };
/** The last two steps are the request form and its review. */
export const APPLICATION_STEP_COUNT = 4;

interface ApplicationStepProps extends Omit<ScreenProps, 'title'> {
  /** Absent when the application cannot proceed. */
  step?: keyof typeof STEP_NUMBERS;
}

export function ApplicationStep({ step, ...screenProps }: ApplicationStepProps) {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('retirement.apply')}
      headerContent={
        step && (
          <StepIndicator
            stepNumber={STEP_NUMBERS[step]}
            stepCount={APPLICATION_STEP_COUNT}
            name={t(`retirement.application.${step}`)}
          />
        )
      }
      {...screenProps}
    />
  );
}
