import { StackActions, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppDialog } from '../../components/AppDialog';
import { Button } from '../../components/Button';
import { LeaveGuard } from '../../components/form/LeaveGuard';
import { SubmitButton } from '../../components/form/SubmitButton';
import { useAppForm } from '../../components/form/useAppForm';
import { QueryStateView } from '../../components/QueryStateView';
import { Screen } from '../../components/Screen';
import { convertTypedDate } from '../../domain/dates';
import {
  type BenefitRecord,
  type DeclarationInput,
  useCreateDeclarationMutation,
  useListBenefitsQuery,
} from '../../services/api/generated';
import { buildFormValues, DeclarationFields } from './DeclarationFields';
import { NoBenefitMessage } from './NoBenefitMessage';
import { ShareDeclarationButton } from './ShareDeclarationButton';
import { VerificationCode } from './VerificationCode';

export function DeclarationFormScreen() {
  const { t } = useTranslation();
  const query = useListBenefitsQuery();
  const benefits = query.currentData ?? [];
  const [firstBenefit] = benefits;
  return firstBenefit ? (
    <DeclarationForm benefits={benefits} initialBenefit={firstBenefit} />
  ) : (
    <Screen title={t('declarations.issueNew')}>
      <QueryStateView query={query}>{() => <NoBenefitMessage />}</QueryStateView>
    </Screen>
  );
}

interface DeclarationFormProps {
  benefits: BenefitRecord[];
  initialBenefit: BenefitRecord;
}

function DeclarationForm({ benefits, initialBenefit }: DeclarationFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useAppForm<DeclarationInput>(buildFormValues(initialBenefit));
  const [createDeclaration, mutation] = useCreateDeclarationMutation();
  // A retry of the same terms reuses its key, and other terms get a declaration of their own.
  const [keysByTerms] = useState(() => new Map<string, string>());

  const issueDeclaration = form.handleSubmit(({ benefitId, periodFrom, periodTo }) => {
    const declarationInput = {
      benefitId,
      periodFrom: convertTypedDate(periodFrom),
      periodTo: convertTypedDate(periodTo),
    };
    const terms = JSON.stringify(declarationInput);
    const key = keysByTerms.get(terms) ?? randomUUID();
    keysByTerms.set(terms, key);
    return createDeclaration({ 'Idempotency-Key': key, declarationInput });
  });
  const showList = () => navigation.dispatch(StackActions.popTo('Declarations'));

  return (
    <Screen
      title={t('declarations.issueNew')}
      subtitle={t('declarations.subtitle')}
      footer={
        <SubmitButton
          form={form}
          mutation={mutation}
          icon="verified"
          label={t('declarations.issue')}
          onPress={issueDeclaration}
        />
      }
    >
      <DeclarationFields form={form} benefits={benefits} />
      {mutation.data ? (
        <AppDialog
          icon="description"
          emblem="success"
          title={t('declarations.issued.title')}
          message={t('declarations.issued.message')}
          onDismiss={showList}
        >
          <VerificationCode code={mutation.data.verificationCode} />
          <ShareDeclarationButton declaration={mutation.data} />
          <Button variant="text" label={t('common.done')} onPress={showList} />
        </AppDialog>
      ) : (
        <LeaveGuard form={form} />
      )}
    </Screen>
  );
}
