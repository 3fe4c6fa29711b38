import { type ReactNode, useState } from 'react';
import { type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps } from 'react-native';

import { countCharacters } from '../../domain/text';
import { useTheme } from '../../theme';
import { useRecordActivity } from '../ActivityContext';
import { Caption } from '../AppText';
import { getFontScalingProps } from '../fontScaling';
import type { IconName } from '../Icon';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { InputFrame, useInputStyle } from './InputFrame';

const MULTILINE_STYLE = { minHeight: 120, textAlignVertical: 'top' } as const;

export interface TextFieldProps<Values extends FieldValues>
  extends
    FieldProps<Values>,
    Pick<
      TextInputProps,
      | 'autoCapitalize'
      | 'autoComplete'
      | 'autoCorrect'
      | 'inputMode'
      | 'multiline'
      | 'onSubmitEditing'
      | 'placeholder'
      | 'secureTextEntry'
    > {
  icon?: IconName;
  trailing?: ReactNode;
  /** The field that the return key moves to. */
  nextName?: FieldPath<Values>;
  minLength?: number;
  /** Checked on submit and never enforced while typing, which would cut a paste silently. */
  maxLength?: number;
  mask?: (text: string) => string;
  /** Returns the error message for a text that is not blank. */
  validate?: (text: string, values: Values) => string | undefined;
}

export function TextField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  isOptional,
  icon,
  trailing,
  nextName,
  minLength = 1,
  maxLength = 200,
  mask,
  validate,
  ...inputProps
}: TextFieldProps<Values>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const recordActivity = useRecordActivity();
  const inputStyle = useInputStyle();
  const [isFocused, setIsFocused] = useState(false);

  const findError = (text: string | undefined = '', values: Values) => {
    const count = countCharacters(text);
    if (count === 0) return isOptional ? undefined : t('fieldErrors.required');
    if (count < minLength) return t('common.form.minLength', { minLength });
    if (count > maxLength) return t('common.form.maxLength', { maxLength });
    return validate?.(text, values);
  };
  const {
    field: { ref, value = '', onChange, onBlur },
    fieldState: { error },
  } = useController({ control: form.control, name, rules: { validate: findError } });

  return (
    <FieldFrame
      label={isOptional ? t('common.form.optionalLabel', { label }) : label}
      hint={hint}
      error={error?.message}
    >
      <InputFrame
        icon={icon}
        trailing={trailing}
        isFocused={isFocused}
        isInvalid={error !== undefined}
      >
        <TextInput
          ref={ref}
          aria-label={label}
          accessibilityHint={error?.message ?? hint}
          value={value}
          onChangeText={(text) => {
            recordActivity();
            onChange(mask ? mask(text) : text);
          }}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            // Passing through an empty field is not yet a mistake.
            if (value !== '') onBlur();
          }}
          returnKeyType={inputProps.multiline ? undefined : nextName ? 'next' : 'done'}
          // An iOS number pad has no return key, and the button that replaces it is in English.
          inputAccessoryViewButtonLabel={t(nextName ? 'common.form.nextField' : 'common.done')}
          submitBehavior={nextName && !inputProps.multiline ? 'submit' : undefined}
          onSubmitEditing={nextName && (() => form.setFocus(nextName))}
          placeholderTextColor={colors.textSecondary}
          {...getFontScalingProps(false)}
          style={[inputStyle, inputProps.multiline && MULTILINE_STYLE]}
          {...inputProps}
        />
      </InputFrame>
      {inputProps.multiline && (
        <Caption style={{ alignSelf: 'flex-end' }}>
          {t('common.form.counter', { length: countCharacters(value), maxLength })}
        </Caption>
      )}
    </FieldFrame>
  );
}
