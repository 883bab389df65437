import { type Control, type FieldValues, useFormState } from 'react-hook-form';

import { Notice } from '../common';

/** Shows a submit error that belongs to no field. */
export function FormError<Values extends FieldValues, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}) {
  const message = useFormState({ control }).errors.root?.message;
  return message ? <Notice tone="error" message={message} /> : null;
}
