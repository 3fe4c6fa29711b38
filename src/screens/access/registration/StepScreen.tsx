import { useTranslation } from 'react-i18next';

import { Screen, type ScreenProps } from '../../../components/Screen';
import { StepIndicator } from '../../../components/StepIndicator';

const STEPS = ['identity', 'questions', 'credentials'] as const;

interface StepScreenProps extends Pick<ScreenProps, 'footer' | 'children'> {
  step: (typeof STEPS)[number];
}

export function StepScreen({ step, ...screenProps }: StepScreenProps) {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('access.register.title')}
      headerContent={
        <StepIndicator
          stepNumber={STEPS.indexOf(step) + 1}
          stepCount={STEPS.length}
          name={t(`access.${step}.step`)}
        />
      }
      {...screenProps}
    />
  );
}
