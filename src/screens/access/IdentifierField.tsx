import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { isEmailAddress } from '../../components/form/EmailField';
import { TextField, type TextFieldProps } from '../../components/form/TextField';
import { isValidCpf } from '../../domain/cpf';

/** A CPF or an e-mail address. It has no mask, because an address may start with digits. */
export function IdentifierField<Values extends FieldValues>(
  props: Omit<TextFieldProps<Values>, 'label'>,
) {
  const { t } = useTranslation();

  const findError = (text: string) => {
    if (/[@a-z]/i.test(text)) {
      return isEmailAddress(text) ? undefined : t('fieldErrors.invalid_email');
    }
    return isValidCpf(text) ? undefined : t('fieldErrors.invalid_cpf');
  };

  return (
    <TextField
      label={t('access.identifier')}
      icon="badge"
      placeholder="000.000.000-00"
      inputMode="email"
      autoComplete="username"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={254}
      validate={findError}
      {...props}
    />
  );
}
