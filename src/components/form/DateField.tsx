import { useState } from 'react';
import type { FieldPathValue, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { formatDate, maskTypedDate, parseTypedDate } from '../../domain/dates';
import { useAdapters } from '../../platform/environment';
import { getToday } from '../../services/clock';
import { IconButton } from '../Button';
import { TextField, type TextFieldProps } from './TextField';

interface DateFieldProps<Values extends FieldValues> extends TextFieldProps<Values> {
  allowsFuture?: boolean;
  /** Another DateField of the form, which this date may not precede. */
  startName?: TextFieldProps<Values>['name'];
}

/** A date that is typed or picked. Its value is the typed text: read it with convertTypedDate. */
export function DateField<Values extends FieldValues>({
  allowsFuture,
  startName,
  validate,
  ...fieldProps
}: DateFieldProps<Values>) {
  const { t } = useTranslation();
  const { DatePicker } = useAdapters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { form, name, label } = fieldProps;
  const readDate = (fieldName: typeof name) => parseTypedDate(form.getValues(fieldName) ?? '').date;

  const findError = (text: string, values: Values) => {
    const { date, error } = parseTypedDate(text);
    if (error)
      return t(
        error === 'nonexistent' ? 'common.form.nonexistentDate' : 'fieldErrors.invalid_date',
      );
    if (!allowsFuture && date > getToday()) return t('fieldErrors.future_date');
    const startDate = startName && readDate(startName);
    if (startDate && date < startDate) return t('fieldErrors.end_before_start');
    return validate?.(text, values);
  };

  const togglePicker = () => {
    Keyboard.dismiss();
    setIsPickerOpen(!isPickerOpen);
  };

  const setDate = (date: string) =>
    form.setValue(name, formatDate(date) as FieldPathValue<Values, typeof name>, {
      shouldDirty: true,
      shouldValidate: true,
    });

  return (
    <>
      <TextField
        icon="event"
        inputMode="numeric"
        placeholder={t('common.form.datePlaceholder')}
        mask={maskTypedDate}
        validate={findError}
        trailing={
          <IconButton
            icon={isPickerOpen ? 'check' : 'calendar-today'}
            label={t('common.form.pickDate', { label })}
            onPress={togglePicker}
          />
        }
        {...fieldProps}
      />
      {isPickerOpen && (
        <DatePicker
          date={readDate(name) ?? getToday()}
          maximumDate={allowsFuture ? undefined : getToday()}
          onChange={setDate}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
