import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LeaveGuard } from '../../../components/form/LeaveGuard';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { useAppForm } from '../../../components/form/useAppForm';
import { convertTypedDate } from '../../../domain/dates';
import {
  type IdentityCheckInput,
  type QuestionSet,
  type RegistrationGrant,
  useCheckIdentityMutation,
} from '../../../services/api/generated';
import { CredentialsStep, useCredentialsForm } from './CredentialsStep';
import { IdentityStep } from './IdentityStep';
import { getInterruption, type Interruption } from './interruption';
import { InterruptionStep } from './InterruptionStep';
import { QuestionsStep } from './QuestionsStep';

type Step =
  | { name: 'identity' }
  | { name: 'questions'; questionSet: QuestionSet }
  | { name: 'credentials'; grant: RegistrationGrant }
  | { name: 'interruption'; interruption: Interruption };

/** After these, the same identity fields open another set of questions. */
const RESUMABLE_CODES: Interruption['code'][] = [
  'questions_expired',
  'registration_expired',
  'wrong_answers',
];

/** The three steps share one route, so that no personal data or token enters navigation state. */
export function RegisterScreen() {
  const { t } = useTranslation();
  const [step, setStep] = useState<Step>({ name: 'identity' });
  const [checkIdentity, mutation] = useCheckIdentityMutation();
  const credentialsForm = useCredentialsForm();
  const identityForm = useAppForm<IdentityCheckInput>({
    cpf: '',
    fullName: '',
    birthDate: '',
    motherName: '',
  });
  const canContinue =
    step.name !== 'interruption' || RESUMABLE_CODES.includes(step.interruption.code);

  const showInterruption = (interruption: Interruption) =>
    setStep({ name: 'interruption', interruption });

  const requestQuestions = async () => {
    const values = identityForm.getValues();
    const { data: questionSet, error } = await checkIdentity({
      identityCheckInput: { ...values, birthDate: convertTypedDate(values.birthDate) },
    });
    const interruption = getInterruption(error);
    if (questionSet) setStep({ name: 'questions', questionSet });
    if (interruption) showInterruption(interruption);
  };

  return (
    <>
      {step.name === 'identity' && (
        <IdentityStep form={identityForm} mutation={mutation} onSubmit={requestQuestions} />
      )}
      {step.name === 'questions' && (
        <QuestionsStep
          questionSet={step.questionSet}
          onPass={(grant) => setStep({ name: 'credentials', grant })}
          onInterrupt={showInterruption}
        />
      )}
      {step.name === 'credentials' && (
        <CredentialsStep
          form={credentialsForm}
          cpf={identityForm.getValues('cpf')}
          grant={step.grant}
          onInterrupt={showInterruption}
        />
      )}
      {step.name === 'interruption' && (
        <InterruptionStep interruption={step.interruption}>
          {canContinue && (
            <SubmitButton
              label={t('access.interruption.newQuestions')}
              mutation={mutation}
              onPress={requestQuestions}
            />
          )}
        </InterruptionStep>
      )}
      {canContinue && <LeaveGuard form={identityForm} />}
    </>
  );
}
