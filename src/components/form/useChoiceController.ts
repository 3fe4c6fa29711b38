import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useScrollTarget } from '../ScrollTarget';
import type { FieldProps } from './FieldFrame';

/** Registers a field that takes no keyboard focus. Give `viewRef` to its view, to scroll to an error. */
export function useChoiceController<Values extends FieldValues>({
  form,
  name,
  isOptional,
}: FieldProps<Values>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control: form.control,
    name,
    rules: { required: !isOptional && t('common.form.choiceRequired') },
  });
  const viewRef = useScrollTarget(field.ref);
  return {
    value: field.value,
    onChange: field.onChange,
    error: fieldState.error?.message,
    viewRef,
  };
}
