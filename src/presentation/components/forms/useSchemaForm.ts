import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import {
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod/v3';

import { ApiError, reportError } from '../../../data/api/ApiError';

/** Returns a form whose input values `schema` validates and converts for submitting. */
export function useSchemaForm<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, z.ZodTypeDef, Values>,
  defaultValues: DefaultValues<Values>,
): UseFormReturn<Values, unknown, Output> {
  return useForm({ resolver: standardSchemaResolver(schema), defaultValues });
}

// The return key and the submit button both call submitForm.
const submittingForms = new WeakSet<object>();

/**
 * Validates the form and calls `onValid`. If that fails, shows each of the server's field errors
 * at the form field of the same name, and any other error in FormError. The values are kept.
 */
export async function submitForm<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  onValid: (output: Output) => unknown,
): Promise<void> {
  if (submittingForms.has(form.control)) {
    return;
  }
  submittingForms.add(form.control);
  try {
    await form.handleSubmit(onValid)();
  } catch (error) {
    showSubmitError(form, error);
  } finally {
    submittingForms.delete(form.control);
  }
}

function showSubmitError<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  error: unknown,
): void {
  const fieldErrors =
    error instanceof ApiError ? Object.entries(error.body.fieldErrors) : [];
  if (fieldErrors.length === 0) {
    form.setError('root', { message: reportError(error) });
  }
  fieldErrors.forEach(([path, message], index) => {
    // getValues returns undefined for a path that is not a field of this form.
    const name = path as FieldPath<Values>;
    form.setError(
      form.getValues(name) === undefined ? 'root' : name,
      { message },
      { shouldFocus: index === 0 },
    );
  });
}
