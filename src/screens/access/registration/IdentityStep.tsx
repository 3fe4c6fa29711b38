import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { CpfField } from '../../../components/form/CpfField';
import { DateField } from '../../../components/form/DateField';
import { SelectField } from '../../../components/form/Select';
import { type MutationState, SubmitButton } from '../../../components/form/SubmitButton';
import { TextField } from '../../../components/form/TextField';
import { STATE_OPTIONS } from '../../../domain/states';
import type { IdentityCheckInput } from '../../../services/api/generated';
import { AgencyCodeOffer } from '../AgencyCodeOffer';
import { StepScreen } from './StepScreen';

interface IdentityStepProps {
  /** Its `birthDate` is the typed text. */
  form: UseFormReturn<IdentityCheckInput>;
  mutation: MutationState;
  onSubmit: () => void;
}

export function IdentityStep({ form, mutation, onSubmit }: IdentityStepProps) {
  const { t } = useTranslation();
  return (
    <StepScreen
      step="identity"
      footer={
        <SubmitButton
          label={t('common.continue')}
          mutation={mutation}
          form={form}
          onPress={form.handleSubmit(onSubmit)}
        />
      }
    >
      <Card>
        <CpfField form={form} name="cpf" label={t('access.cpf')} nextName="fullName" />
        <TextField
          form={form}
          name="fullName"
          label={t('access.identity.fullName')}
          icon="person"
          autoComplete="name"
          autoCapitalize="words"
          autoCorrect={false}
          nextName="birthDate"
        />
        <DateField
          form={form}
          name="birthDate"
          label={t('access.identity.birthDate')}
          icon="cake"
          nextName="motherName"
        />
        <TextField
          form={form}
          name="motherName"
          label={t('access.identity.motherName')}
          icon="face-3"
          autoComplete="off"
          autoCapitalize="words"
          autoCorrect={false}
        />
        <SelectField
          form={form}
          name="birthState"
          label={t('access.identity.birthState')}
          icon="map"
          options={STATE_OPTIONS}
        />
      </Card>
      <Card>
        <AgencyCodeOffer title={t('access.identity.alternative')} />
      </Card>
    </StepScreen>
  );
}
