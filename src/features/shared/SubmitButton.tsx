import type { ButtonProps } from '@/ui/Button';

import { ErrorNotice } from './ErrorNotice';
import type { useFormSubmission } from './useFormSubmission';
import { WriteButton, type WriteOptions } from './WriteButton';

interface SubmitButtonProps extends WriteOptions, Pick<ButtonProps, 'variant'> {
  label: string;
  submission: ReturnType<typeof useFormSubmission>;
}

/** A form's primary button, below the error of its last submission. */
export function SubmitButton({ submission, ...buttonProps }: SubmitButtonProps) {
  return (
    <>
      <ErrorNotice isPinned error={submission.error} />
      <WriteButton
        {...buttonProps}
        isLoading={submission.isSubmitting}
        onPress={submission.submitForm}
      />
    </>
  );
}
