import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useForm } from 'react-hook-form';

import { unlockParentProfile } from '@/auth/parentAccess';
import { useProfileStore } from '@/auth/profileHooks';
import type { ScreenProps } from '@/features/shared/featureDefinition';
import { translateMessage } from '@/i18n/translate';
import { useServices } from '@/services/appServices';

import { PasswordForm } from './PasswordForm';
import { useOpenedProfile } from './useOpenedProfile';

export function ParentUnlockScreen({ navigation, route }: ScreenProps<'ParentUnlock'>) {
  const store = useProfileStore();
  const { apiUrl } = useServices();
  const profile = useOpenedProfile(route.params.profileId, 'parent');
  const form = useForm({ defaultValues: { password: '' } });

  async function submitPassword({ password }: { password: string }): Promise<void> {
    try {
      await unlockParentProfile(store, apiUrl, profile, password);
    } finally {
      if (!store.findProfile(profile.id)) navigation.replace('SignIn');
    }
  }

  return (
    <PasswordForm
      title={translateMessage('profiles.greeting', { name: profile.name })}
      introduction={{
        icons: [Lock, KeyRound, ShieldCheck],
        message: translateMessage('profiles.passwordPrompt'),
      }}
      submitLabel={translateMessage('profiles.unlock')}
      form={form}
      onSubmit={submitPassword}
    />
  );
}
