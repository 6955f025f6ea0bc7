import KeyRound from 'lucide-react-native/icons/key-round';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { SubmitButton } from '@/features/shared/SubmitButton';
import { useFormSubmission } from '@/features/shared/useFormSubmission';
import { formatEmailAddress } from '@/i18n/emailAddresses';
import { translateMessage } from '@/i18n/translate';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';

import { CodeField, EmailField, PasswordField } from './AccountFields';
import { FormIntroduction } from './FormIntroduction';
import { useRequestPasswordResetCode, useResetPassword } from './queries';
import { ResendCodeButton } from './ResendCodeButton';

export function ForgotPasswordScreen() {
  const requestCode = useRequestPasswordResetCode();
  const [recipient, setRecipient] = useState<string | null>(null);
  const form = useForm({ defaultValues: { email: '' } });
  const submission = useFormSubmission(form, async ({ email }) => {
    await requestCode.mutateAsync(email);
    setRecipient(email.trim());
  });

  if (recipient) return <NewPasswordForm email={recipient} onBack={() => setRecipient(null)} />;
  return (
    <Screen
      title={translateMessage('password.reset.title')}
      footer={
        <SubmitButton label={translateMessage('password.reset.sendCode')} submission={submission} />
      }
    >
      <FormIntroduction
        icons={[Mail, KeyRound, LockOpen]}
        message={translateMessage('password.reset.explanation')}
      />
      <EmailField
        autoFocus
        control={form.control}
        name="email"
        onSubmitEditing={submission.submitForm}
      />
    </Screen>
  );
}

function NewPasswordForm({ email, onBack }: { email: string; onBack: () => void }) {
  const requestCode = useRequestPasswordResetCode();
  const resetPassword = useResetPassword();
  const form = useForm({ defaultValues: { code: '', password: '' } });
  const submission = useFormSubmission(form, (values) =>
    resetPassword.mutateAsync({ ...values, email }),
  );
  return (
    <Screen
      title={translateMessage('signUp.codeTitle')}
      onBack={onBack}
      footer={
        <SubmitButton label={translateMessage('password.reset.submit')} submission={submission} />
      }
    >
      <Notice
        icon={Mail}
        message={translateMessage('password.reset.codeSent', { email: formatEmailAddress(email) })}
      />
      <CodeField
        control={form.control}
        name="code"
        pattern="0000 0000 0000"
        onComplete={() => form.setFocus('password')}
      />
      <PasswordField
        isNew
        control={form.control}
        name="password"
        label={translateMessage('password.new')}
        onSubmitEditing={submission.submitForm}
      />
      <Text variant="secondary">{translateMessage('password.signOutNote')}</Text>
      <ResendCodeButton onResend={() => requestCode.mutateAsync(email)} />
    </Screen>
  );
}
