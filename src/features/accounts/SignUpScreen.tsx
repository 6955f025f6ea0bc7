import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';

import type { ScreenProps } from '@/features/shared/featureDefinition';
import { SubmitButton } from '@/features/shared/SubmitButton';
import { useFormSubmission } from '@/features/shared/useFormSubmission';
import { translateMessage } from '@/i18n/translate';
import { Button } from '@/ui/Button';
import { Screen } from '@/ui/Screen';

import { EmailField, NameField, PasswordField } from './AccountFields';
import { EmailCodeForm } from './EmailCodeForm';
import { PrivacyNoticeLink } from './PrivacyNoticeLink';
import { useRequestSignUpCode, useSignUp } from './queries';

export function SignUpScreen({ navigation }: ScreenProps<'SignUp'>) {
  const requestCode = useRequestSignUpCode();
  const signUp = useSignUp();
  const [isCodeSent, setIsCodeSent] = useState(false);
  const form = useForm({ defaultValues: { displayName: '', email: '', password: '' } });
  const submission = useFormSubmission(form, async ({ email }) => {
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
        submitsWhenComplete
        onSubmit={(code) => signUp.mutateAsync({ ...values, code })}
        onResend={() => requestCode.mutateAsync(values.email)}
        onBack={() => setIsCodeSent(false)}
      />
    );
  }
  return (
    <Screen
      title={translateMessage('signUp.title')}
      headerAction={
        <Button
          variant="link"
          size="medium"
          label={translateMessage('signIn.submit')}
          accessibilityLabel={translateMessage('signUp.signIn')}
          onPress={() => navigation.navigate('SignIn')}
        />
      }
      footer={<SubmitButton label={translateMessage('signUp.submit')} submission={submission} />}
    >
      <NameField
        autoFocus
        control={form.control}
        name="displayName"
        onNext={() => form.setFocus('email')}
      />
      <EmailField control={form.control} name="email" onNext={() => form.setFocus('password')} />
      <PasswordField
        isNew
        control={form.control}
        name="password"
        onSubmitEditing={submission.submitForm}
      />
      <View>
        <Button
          variant="link"
          size="medium"
          label={translateMessage('signUp.invitation')}
          onPress={() => navigation.navigate('JoinFamily')}
        />
        <PrivacyNoticeLink />
      </View>
    </Screen>
  );
}
