import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';

/** A form that checks a field when the user leaves it, and again on each change after that. */
export function useAppForm<Values extends FieldValues>(
  defaultValues: DefaultValues<Values>,
): UseFormReturn<Values> {
  return useForm<Values>({ defaultValues, mode: 'onTouched' });
}
