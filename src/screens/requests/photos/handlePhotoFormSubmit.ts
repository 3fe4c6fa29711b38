import type { UseFormReturn } from 'react-hook-form';

import type { PhotoValues } from './photoUploader';

/** `form.handleSubmit` for a form with photos. It does nothing while a photo is being prepared. */
export function handlePhotoFormSubmit<Values extends PhotoValues>(
  form: UseFormReturn<Values>,
  onValid: (values: Values) => unknown,
): () => Promise<unknown> {
  return () => {
    // The server may name what is no field, such as `uploadIds.0`, and validation never clears that.
    form.clearErrors();
    return form.handleSubmit((values) => !values.pickingFieldKey && onValid(values))();
  };
}
