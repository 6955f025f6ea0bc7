import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useForm } from 'react-hook-form';

import { unlockParentProfile } from '@/auth/parentAccess';
import { useProfileStore } from '@/auth/profileHooks';
import { ErrorNotice } from '@/features/shared/ErrorNotice';
import type { ScreenProps } from '@/features/shared/featureDefinition';
import { useFormSubmission } from '@/features/shared/useFormSubmission';
import { translateMessage } from '@/i18n/translate';
import { useServices } from '@/services/appServices';
import { Button } from '@/ui/Button';
import { Screen } from '@/ui/Screen';

import { PasswordField } from './AccountFields';
import { FormIntroduction } from './FormIntroduction';
import { useOpenedProfile } from './useOpenedProfile';

export function ParentUnlockScreen({ navigation, route }: ScreenProps<'ParentUnlock'>) {
  const store = useProfileStore();
  const { apiUrl } = useServices();
  const profile = useOpenedProfile(route.params.profileId, 'parent');
  const form = useForm({ defaultValues: { password: '' } });
  const { submitForm, isSubmitting, error } = useFormSubmission(form, async ({ password }) => {
    try {
      await unlockParentProfile(store, apiUrl, profile, password);
    } finally {
      if (!store.findProfile(profile.id)) navigation.replace('SignIn');
    }
  });

  return (
    <Screen
      title={translateMessage('profiles.greeting', { name: profile.name })}
      footer={
        <Button
          label={translateMessage('profiles.unlock')}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <FormIntroduction
        icons={[Lock, KeyRound, ShieldCheck]}
        message={translateMessage('profiles.passwordPrompt')}
      />
      <PasswordField
        autoFocus
        control={form.control}
        name="password"
        onSubmitEditing={submitForm}
      />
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
