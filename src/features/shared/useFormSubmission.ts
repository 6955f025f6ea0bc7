import { useState } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

import { ApiError } from '@/api/errors';
import { translateMessage } from '@/i18n/translate';

/** Validates and submits a form. A failure keeps the input and is returned for an ErrorNotice. */
export function useFormSubmission<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  submitValues: (values: Values) => Promise<unknown>,
) {
  const [error, setError] = useState<unknown>(null);

  async function submitValidValues(values: Values): Promise<void> {
    setError(null);
    try {
      await submitValues(values);
    } catch (submissionError) {
      setError(submissionError);
      const fieldNames =
        submissionError instanceof ApiError ? Object.keys(submissionError.fields) : [];
      for (const name of fieldNames.filter((fieldName) => fieldName in values)) {
        form.setError(name as FieldPath<Values>, { message: translateMessage('form.invalid') });
      }
    }
  }

  const { isSubmitting, isDirty } = form.formState;
  return {
    submitForm: () => {
      if (!isSubmitting) void form.handleSubmit(submitValidValues)();
    },
    isSubmitting,
    /** For DiscardGuard. It is false during submission, so that success can navigate away. */
    hasUnsavedChanges: isDirty && !isSubmitting,
    error,
  };
}
