import Coins from 'lucide-react-native/icons/coins';
import House from 'lucide-react-native/icons/house';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useForm } from 'react-hook-form';

import { ErrorNotice } from '@/features/shared/ErrorNotice';
import type { ScreenProps } from '@/features/shared/featureDefinition';
import { useFormSubmission } from '@/features/shared/useFormSubmission';
import { translateMessage } from '@/i18n/translate';
import { Button } from '@/ui/Button';
import { Screen } from '@/ui/Screen';

import { EmailField, PasswordField } from './AccountFields';
import { FormIntroduction } from './FormIntroduction';
import { useSignIn } from './queries';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const signIn = useSignIn();
  const form = useForm({ defaultValues: { email: '', password: '' } });
  const { submitForm, isSubmitting, error } = useFormSubmission(form, signIn.mutateAsync);

  return (
    <Screen
      title={translateMessage('signIn.title')}
      footer={
        <Button
          label={translateMessage('signIn.submit')}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <FormIntroduction
        icons={[ListChecks, House, Coins]}
        message={translateMessage('signIn.explanation')}
      />
      <EmailField control={form.control} name="email" />
      <PasswordField control={form.control} name="password" onSubmitEditing={submitForm} />
      <ErrorNotice error={error} />
      <Button
        variant="link"
        size="medium"
        className="self-start"
        label={translateMessage('signIn.forgotPassword')}
        onPress={() => navigation.navigate('ForgotPassword')}
      />
    </Screen>
  );
}
