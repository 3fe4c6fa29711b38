import type { UseFormReturn } from 'react-hook-form';

import { ChoiceField } from '../../../components/form/ChoiceField';
import { DateField } from '../../../components/form/DateField';
import { TextField, type TextFieldProps } from '../../../components/form/TextField';
import { maskTypedMonth } from '../../../domain/answerFormats';
import { formatCpf } from '../../../domain/cpf';
import { formatBenefitNumber } from '../../../domain/statements/benefits';
import { t } from '../../../i18n';
import type { TextFormat } from '../../../services/api/generated';
import { findAnswerError } from './findAnswerError';
import type { AnswerFormField, RequestFormValues } from './formValues';

/** A branch or an account may end in X, which a numeric keypad lacks. */
const CHECK_DIGIT_INPUT = { autoCapitalize: 'characters', autoCorrect: false } as const;

const INPUT_PROPS: Record<TextFormat, Partial<TextFieldProps<RequestFormValues>>> = {
  plain: {},
  multiline: { multiline: true },
  cpf: { icon: 'badge', inputMode: 'numeric', placeholder: '000.000.000-00', mask: formatCpf },
  money: { icon: 'payments', inputMode: 'decimal', placeholder: 'R$ 0,00' },
  integer: { inputMode: 'numeric' },
  month: {
    icon: 'event',
    inputMode: 'numeric',
    placeholder: t('requests.form.monthPlaceholder'),
    mask: maskTypedMonth,
  },
  benefit_number: { inputMode: 'numeric', placeholder: '000.000.000-0', mask: formatBenefitNumber },
  bank_code: { icon: 'account-balance', inputMode: 'numeric' },
  bank_branch: CHECK_DIGIT_INPUT,
  bank_account: CHECK_DIGIT_INPUT,
};

interface AnswerFieldProps {
  form: UseFormReturn<RequestFormValues>;
  field: AnswerFormField;
  nextField: AnswerFormField | undefined;
}

export function AnswerField({ form, field, nextField }: AnswerFieldProps) {
  const fieldProps = {
    form,
    name: `answers.${field.key}` as const,
    label: field.label,
    hint: field.hint ?? undefined,
    isOptional: !field.required,
  };
  const nextName =
    nextField && nextField.type !== 'choice' ? (`answers.${nextField.key}` as const) : undefined;

  switch (field.type) {
    case 'choice':
      return (
        <ChoiceField
          {...fieldProps}
          options={field.options}
          columnCount={field.options.length === 2 ? 2 : 1}
        />
      );
    case 'date':
      return (
        <DateField
          {...fieldProps}
          nextName={nextName}
          allowsFuture={!field.pastOnly}
          startName={field.notBefore ? `answers.${field.notBefore}` : undefined}
        />
      );
    case 'text':
      return (
        <TextField
          {...fieldProps}
          {...INPUT_PROPS[field.format]}
          nextName={nextName}
          maxLength={field.maxLength}
          validate={(text) => findAnswerError(field, text)}
        />
      );
  }
}
