import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { ErrorNotice } from '@/features/shared/ErrorNotice';
import type { ScreenProps } from '@/features/shared/featureDefinition';
import { useFormSubmission } from '@/features/shared/useFormSubmission';
import { translateMessage } from '@/i18n/translate';
import { Button } from '@/ui/Button';
import { Screen } from '@/ui/Screen';

import { EmailField, NameField, PasswordField } from './AccountFields';
import { EmailCodeForm } from './EmailCodeForm';
import { useRequestSignUpCode, useSignUp } from './queries';

export function SignUpScreen({ navigation }: ScreenProps<'SignUp'>) {
  const requestCode = useRequestSignUpCode();
  const signUp = useSignUp();
  const [isCodeSent, setIsCodeSent] = useState(false);
  const form = useForm({ defaultValues: { displayName: '', email: '', password: '' } });
  const { submitForm, isSubmitting, error } = useFormSubmission(form, async ({ email }) => {
    await requestCode.mutateAsync(email);
    setIsCodeSent(true);
  });

  if (isCodeSent) {
    const values = form.getValues();
    return (
      <EmailCodeForm
        title={translateMessage('signUp.codeTitle')}
        email={values.email.trim()}
        submitLabel={translateMessage('common.continue')}
        onSubmit={(code) => signUp.mutateAsync({ ...values, code })}
        onResend={() => requestCode.mutateAsync(values.email)}
        onBack={() => setIsCodeSent(false)}
      />
    );
  }
  return (
    <Screen
      title={translateMessage('signUp.title')}
      footer={
        <>
          <Button
            label={translateMessage('signUp.submit')}
            isLoading={isSubmitting}
            onPress={submitForm}
          />
          <Button
            variant="link"
            size="medium"
            label={translateMessage('signUp.signIn')}
            onPress={() => navigation.navigate('SignIn')}
          />
        </>
      }
    >
      <NameField control={form.control} name="displayName" />
      <EmailField control={form.control} name="email" />
      <PasswordField isNew control={form.control} name="password" onSubmitEditing={submitForm} />
      <ErrorNotice error={error} />
      <Button
        variant="link"
        size="medium"
        className="self-start"
        label={translateMessage('signUp.invitation')}
        onPress={() => navigation.navigate('JoinFamily')}
      />
      <Button
        variant="link"
        size="medium"
        className="self-start"
        label={translateMessage('account.privacyNotice')}
        onPress={() => navigation.navigate('PrivacyNotice', { audience: 'parent' })}
      />
    </Screen>
  );
}
