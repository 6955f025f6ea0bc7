import Mail from 'lucide-react-native/icons/mail';
import { useForm } from 'react-hook-form';

import { ErrorNotice } from '@/features/shared/ErrorNotice';
import { useFormSubmission } from '@/features/shared/useFormSubmission';
import { translateMessage } from '@/i18n/translate';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';

import { CodeField } from './AccountFields';
import { ResendCodeButton } from './ResendCodeButton';

interface EmailCodeFormProps {
  title: string;
  email: string;
  submitLabel: string;
  onSubmit: (code: string) => Promise<unknown>;
  onResend: () => Promise<unknown>;
  onBack: () => void;
}

/** The screen on which a parent types a code that was just emailed. */
export function EmailCodeForm({
  title,
  email,
  submitLabel,
  onSubmit,
  onResend,
  onBack,
}: EmailCodeFormProps) {
  const form = useForm({ defaultValues: { code: '' } });
  const submission = useFormSubmission(form, ({ code }) => onSubmit(code));

  return (
    <Screen
      title={title}
      onBack={onBack}
      footer={
        <Button
          label={submitLabel}
          isLoading={submission.isSubmitting}
          onPress={submission.submitForm}
        />
      }
    >
      <Notice icon={Mail} message={translateMessage('account.codeSent', { email })} />
      <CodeField control={form.control} name="code" onSubmitEditing={submission.submitForm} />
      <ErrorNotice error={submission.error} />
      <ResendCodeButton onResend={onResend} />
    </Screen>
  );
}
