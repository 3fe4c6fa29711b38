import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formatCpf, isValidCpf } from '../../domain/cpf';
import { TextField, type TextFieldProps } from './TextField';

export function CpfField<Values extends FieldValues>(props: TextFieldProps<Values>) {
  const { t } = useTranslation();
  return (
    <TextField
      icon="badge"
      inputMode="numeric"
      placeholder="000.000.000-00"
      mask={formatCpf}
      validate={(text) => (isValidCpf(text) ? undefined : t('fieldErrors.invalid_cpf'))}
      {...props}
    />
  );
}
