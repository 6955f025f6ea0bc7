import Hash from 'lucide-react-native/icons/hash';
import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useForm } from 'react-hook-form';

import { SubmitButton } from '@/features/shared/SubmitButton';
import { useFormSubmission } from '@/features/shared/useFormSubmission';
import { formatEmailAddress } from '@/i18n/emailAddresses';
import { translateMessage } from '@/i18n/translate';
import { Screen } from '@/ui/Screen';

import { CodeField } from './AccountFields';
import { FormIntroduction } from './FormIntroduction';
import { ResendCodeButton } from './ResendCodeButton';

interface EmailCodeFormProps {
  title: string;
  email: string;
  submitLabel: string;
  /** Leave it off where pressing the button is itself the parent's agreement. */
  submitsWhenComplete?: boolean;
  onSubmit: (code: string) => Promise<unknown>;
  onResend: () => Promise<unknown>;
  onBack: () => void;
}

/** The screen on which a parent types a code that was just emailed. */
export function EmailCodeForm({
  title,
  email,
  submitLabel,
  submitsWhenComplete,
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
      footer={<SubmitButton worksWhenLapsed label={submitLabel} submission={submission} />}
    >
      <FormIntroduction
        icons={[Smartphone, Mail, Hash]}
        message={translateMessage('account.codeSent', { email: formatEmailAddress(email) })}
      />
      <CodeField
        control={form.control}
        name="code"
        onComplete={submitsWhenComplete ? submission.submitForm : undefined}
        onSubmitEditing={submission.submitForm}
      />
      <ResendCodeButton onResend={onResend} />
    </Screen>
  );
}
