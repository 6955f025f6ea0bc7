import Coins from 'lucide-react-native/icons/coins';
import House from 'lucide-react-native/icons/house';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useForm } from 'react-hook-form';

import { translateMessage } from '@/i18n/translate';

import { EmailField } from './AccountFields';
import { PasswordForm } from './PasswordForm';
import { useSignIn } from './queries';

export function SignInScreen() {
  const signIn = useSignIn();
  const form = useForm({ defaultValues: { email: '', password: '' } });
  return (
    <PasswordForm
      title={translateMessage('signIn.title')}
      introduction={{
        icons: [ListChecks, House, Coins],
        message: translateMessage('signIn.explanation'),
      }}
      submitLabel={translateMessage('signIn.submit')}
      form={form}
      onSubmit={signIn.mutateAsync}
    >
      <EmailField control={form.control} name="email" onNext={() => form.setFocus('password')} />
    </PasswordForm>
  );
}
