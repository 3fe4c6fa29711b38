import { useEffect, useRef } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';

import { extractDigits } from '../../domain/text';
import { createStyles, radius, size, spacing, typography, useTheme } from '../../theme';
import { getFontScalingProps } from '../fontScaling';
import { FieldFrame, type FieldProps } from './FieldFrame';

const CODE_LENGTH = 6;

/** A 6-digit code from an e-mail. Its value is the digits, whatever was pasted around them. */
export function CodeField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
}: Omit<FieldProps<Values>, 'isOptional'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const inputRef = useRef<OtpInputRef>(null);
  const {
    field: { ref: registerField, value = '', onChange },
    fieldState: { error },
  } = useController({
    control: form.control,
    name,
    rules: { validate: (code) => code?.length === CODE_LENGTH || t('common.form.incompleteCode') },
  });

  useEffect(() => {
    registerField({ focus: () => inputRef.current?.focus() });
  }, [registerField]);
  // OtpInput keeps its own copy of the text, which follows the form's value.
  useEffect(() => inputRef.current?.setValue(value), [value]);

  return (
    <FieldFrame label={label} hint={hint} error={error?.message}>
      <OtpInput
        ref={inputRef}
        numberOfDigits={CODE_LENGTH}
        autoFocus={false}
        hideStick
        focusColor={colors.primary}
        textProps={getFontScalingProps(true)}
        // The library's own length limit and filter would refuse a pasted "012 345".
        textInputProps={{
          'aria-label': label,
          accessibilityHint: error?.message ?? hint,
          maxLength: undefined,
          onChangeText: (text) => onChange(extractDigits(text).slice(0, CODE_LENGTH)),
        }}
        theme={{
          containerStyle: styles.cells,
          pinCodeContainerStyle: { ...styles.cell, ...(error && styles.invalidCell) },
          focusedPinCodeContainerStyle: styles.focusedCell,
          pinCodeTextStyle: styles.digit,
        }}
      />
    </FieldFrame>
  );
}

const useStyles = createStyles(({ colors }) => ({
  cells: { gap: spacing.xs },
  cell: {
    flex: 1,
    height: size.button + spacing.sm,
    borderRadius: radius.control,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  focusedCell: { borderWidth: 2 },
  invalidCell: { borderColor: colors.error },
  digit: { ...typography.figure, color: colors.text },
}));
