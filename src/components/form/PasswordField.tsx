import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../Button';
import { TextField, type TextFieldProps } from './TextField';

const MIN_PASSWORD_LENGTH = 8;

function isStrongPassword(password: string): boolean {
  return (
    Array.from(password).length >= MIN_PASSWORD_LENGTH &&
    /\p{L}/u.test(password) &&
    /\d/.test(password)
  );
}

export function PasswordField<Values extends FieldValues>(props: TextFieldProps<Values>) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      icon="lock"
      secureTextEntry={!isVisible}
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={256}
      trailing={
        <IconButton
          icon={isVisible ? 'visibility-off' : 'visibility'}
          label={t(isVisible ? 'common.form.hidePassword' : 'common.form.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}

export function NewPasswordField<Values extends FieldValues>(props: TextFieldProps<Values>) {
  const { t } = useTranslation();
  return (
    <PasswordField
      autoComplete="new-password"
      hint={t('common.form.passwordRule')}
      validate={(password) =>
        isStrongPassword(password) ? undefined : t('fieldErrors.weak_password')
      }
      {...props}
    />
  );
}
