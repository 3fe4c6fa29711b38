import { useEffect } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText, Caption } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ChoiceField } from '../../components/form/ChoiceField';
import { DateField } from '../../components/form/DateField';
import { Column } from '../../components/layout';
import { ValueRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { convertTypedDate, formatDate } from '../../domain/dates';
import { formatMoney } from '../../domain/money';
import {
  formatBenefitNumber,
  getLastDeclarableDate,
  suggestDeclarationPeriod,
} from '../../domain/statements/benefits';
import { spellDigits } from '../../domain/text';
import type { BenefitRecord, DeclarationInput } from '../../services/api/generated';
import { getToday } from '../../services/clock';
import { BenefitStatusBadge } from './BenefitStatusBadge';

interface DeclarationFieldsProps {
  /** Its dates are typed text. */
  form: UseFormReturn<DeclarationInput>;
  benefits: BenefitRecord[];
}

export function buildFormValues(benefit: BenefitRecord): DeclarationInput {
  const { periodFrom, periodTo } = suggestDeclarationPeriod(benefit, getToday());
  return {
    benefitId: benefit.id,
    periodFrom: formatDate(periodFrom),
    periodTo: formatDate(periodTo),
  };
}

export function DeclarationFields({ form, benefits }: DeclarationFieldsProps) {
  const { t } = useTranslation();
  const benefitId = useWatch({ control: form.control, name: 'benefitId' });
  const benefit = benefits.find(({ id }) => id === benefitId);
  const hasChoice = benefits.length > 1;

  // Another benefit has other dates, so choosing it suggests a period again.
  useEffect(() => {
    if (benefit && benefit.id !== form.formState.defaultValues?.benefitId) {
      form.reset(buildFormValues(benefit));
    }
  }, [benefit, form]);

  if (!benefit) return null;
  return (
    <>
      <Card
        title={t(hasChoice ? 'declarations.form.benefit' : 'declarations.form.onlyBenefit')}
        aside={<BenefitStatusBadge isActive={benefit.active} />}
      >
        {hasChoice ? (
          <ChoiceField
            form={form}
            name="benefitId"
            label={t('declarations.form.benefit')}
            isLabelHidden
            options={benefits.map(({ id, kind, number }) => ({
              value: id,
              label: `${kind}\n${formatBenefitNumber(number)}`,
            }))}
          />
        ) : (
          <>
            <AppText variant="bodyMedium">{benefit.kind}</AppText>
            <ValueRow
              label={t('declarations.benefitNumber')}
              value={formatBenefitNumber(benefit.number)}
              spokenValue={spellDigits(benefit.number)}
            />
          </>
        )}
        <ValueRow
          label={t('declarations.monthlyAmount')}
          value={formatMoney(benefit.monthlyAmount)}
        />
      </Card>
      <PeriodCard form={form} benefit={benefit} />
    </>
  );
}

function PeriodCard({
  form,
  benefit,
}: Pick<DeclarationFieldsProps, 'form'> & { benefit: BenefitRecord }) {
  const { t } = useTranslation();
  const { startDate, endDate } = benefit;
  const lastDate = getLastDeclarableDate(benefit, getToday());

  const findDateError = (text: string) => {
    const date = convertTypedDate(text);
    if (date < startDate)
      return t('declarations.form.beforeStart', { date: formatDate(startDate) });
    if (endDate && date > endDate)
      return t('declarations.form.afterEnd', { date: formatDate(endDate) });
    return undefined;
  };

  return (
    <Card title={t('declarations.form.period')}>
      {startDate > lastDate ? (
        <Notice
          tone="info"
          icon="info"
          message={t('declarations.form.notStarted', { date: formatDate(startDate) })}
        />
      ) : (
        <Caption>
          {t('declarations.form.periodHint', {
            first: formatDate(startDate),
            last: formatDate(lastDate),
          })}
        </Caption>
      )}
      <Column>
        <DateField
          form={form}
          name="periodFrom"
          nextName="periodTo"
          label={t('declarations.form.periodFrom')}
          validate={findDateError}
        />
        <DateField
          form={form}
          name="periodTo"
          startName="periodFrom"
          label={t('declarations.form.periodTo')}
          validate={findDateError}
        />
      </Column>
    </Card>
  );
}
