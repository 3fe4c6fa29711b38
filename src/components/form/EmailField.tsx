import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from './TextField';

export function isEmailAddress(text: string): boolean {
  return /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/.test(text.trim());
}

export function EmailField<Values extends FieldValues>(props: TextFieldProps<Values>) {
  const { t } = useTranslation();
  return (
    <TextField
      icon="mail"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={254}
      validate={(text) => (isEmailAddress(text) ? undefined : t('fieldErrors.invalid_email'))}
      {...props}
    />
  );
}
