import { useRef } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

import { showToast } from '@/design-system';
import { ApiError } from '@/services/api-error';
import { getErrorMessage } from '@/services/error-messages';

interface FormSubmission {
  isSubmitting: boolean;
  submitForm(): Promise<void>;
}

/**
 * Validates `form` and passes its values to `submitValues`, one submission at a time.
 * A refusal whose code is in `fieldsByErrorCode` appears under that field, and any other in a toast.
 */
export function useFormSubmission<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  submitValues: (values: Output) => Promise<unknown>,
  fieldsByErrorCode: Record<string, FieldPath<Values>> = {},
): FormSubmission {
  // A second tap can arrive before the render that disables the button.
  const isLockedRef = useRef(false);

  async function submitForm(): Promise<void> {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    try {
      await form.handleSubmit((values) => submitValues(values))();
    } catch (error) {
      const fieldName = error instanceof ApiError ? fieldsByErrorCode[error.code] : undefined;
      if (fieldName) {
        form.setError(fieldName, { message: getErrorMessage(error) }, { shouldFocus: true });
      } else {
        showToast(getErrorMessage(error));
      }
    }
    isLockedRef.current = false;
  }

  return { isSubmitting: form.formState.isSubmitting, submitForm };
}
