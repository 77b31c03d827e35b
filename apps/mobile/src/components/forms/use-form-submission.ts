import { useRef } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { type FieldNames, showServerError } from './server-errors';

export interface FormSubmission {
  isSubmitting: boolean;
  submitForm(): Promise<void>;
}

/** Validates `form`, passes its values to `submitValues`, one submission at a time, and shows any failure. */
export function useFormSubmission<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  submitValues: (values: Output) => Promise<unknown>,
  fieldNames: FieldNames<Values> = {},
): FormSubmission {
  // A second tap can arrive before the render that disables the button.
  const isLockedRef = useRef(false);

  async function submitForm(): Promise<void> {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    try {
      await form.handleSubmit((values) => submitValues(values))();
    } catch (error) {
      showServerError(form, error, fieldNames);
    }
    isLockedRef.current = false;
  }

  return { isSubmitting: form.formState.isSubmitting, submitForm };
}
