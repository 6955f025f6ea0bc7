import { ErrorNotice } from './ErrorNotice';
import type { useFormSubmission } from './useFormSubmission';
import { WriteButton } from './WriteButton';

interface SubmitButtonProps {
  label: string;
  submission: ReturnType<typeof useFormSubmission>;
}

/** A form's primary button, below the error of its last submission. */
export function SubmitButton({ label, submission }: SubmitButtonProps) {
  return (
    <>
      <ErrorNotice error={submission.error} />
      <WriteButton
        label={label}
        isLoading={submission.isSubmitting}
        onPress={submission.submitForm}
      />
    </>
  );
}
