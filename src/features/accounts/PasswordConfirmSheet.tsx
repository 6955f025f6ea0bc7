import { useForm } from 'react-hook-form';

import { ErrorNotice } from '@/features/shared/ErrorNotice';
import { useFormSubmission } from '@/features/shared/useFormSubmission';
import { translateMessage } from '@/i18n/translate';
import { ConfirmSheet } from '@/ui/Sheet';

import { PasswordField } from './AccountFields';

interface PasswordConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  variant?: 'danger' | 'primary';
  onConfirm: (password: string) => Promise<unknown>;
  onClose: () => void;
}

/** Confirms an action with the parent's password, and closes once `onConfirm` has succeeded. */
export function PasswordConfirmSheet({ onConfirm, ...sheetProps }: PasswordConfirmSheetProps) {
  const form = useForm({ defaultValues: { password: '' } });
  const { submitForm, isSubmitting, error } = useFormSubmission(form, async ({ password }) => {
    await onConfirm(password);
    sheetProps.onClose();
  });
  return (
    <ConfirmSheet {...sheetProps} isLoading={isSubmitting} onConfirm={submitForm}>
      <PasswordField
        control={form.control}
        name="password"
        label={translateMessage('password.confirm')}
        onSubmitEditing={submitForm}
      />
      <ErrorNotice error={error} />
    </ConfirmSheet>
  );
}
