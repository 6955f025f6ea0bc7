import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import User from 'lucide-react-native/icons/user';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { useIsOnline } from '@/api/network';
import { useProfile, useProfileStore } from '@/auth/profileHooks';
import { useFamily, useSession } from '@/auth/session';
import { NameField } from '@/features/accounts/AccountFields';
import { useSignOut, useUpdateAccount } from '@/features/accounts/queries';
import { ErrorNotice } from '@/features/shared/ErrorNotice';
import { SubmitButton } from '@/features/shared/SubmitButton';
import { useFormSubmission } from '@/features/shared/useFormSubmission';
import { formatEmailAddress } from '@/i18n/emailAddresses';
import { translateMessage } from '@/i18n/translate';
import { IconCircle } from '@/ui/Icon';
import { Notice } from '@/ui/Notice';
import { Row, RowGroup } from '@/ui/Row';
import { SectionHeader } from '@/ui/SectionHeader';
import { ConfirmSheet, Sheet } from '@/ui/Sheet';

export function AccountSection() {
  const navigation = useNavigation();
  const profileStore = useProfileStore();
  const { name } = useProfile();
  const { email } = useSession();
  const [openSheet, setOpenSheet] = useState<'name' | 'signOut' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  return (
    <>
      <SectionHeader title={translateMessage('settings.account')} />
      <RowGroup>
        <Row
          leading={<IconCircle icon={User} tint="orange" />}
          title={name}
          subtitle={email && formatEmailAddress(email)}
          onPress={() => setOpenSheet('name')}
        />
        <Row
          leading={<IconCircle icon={KeyRound} tint="yellow" />}
          title={translateMessage('password.change.title')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <Row
          leading={<IconCircle icon={ArrowLeftRight} />}
          title={translateMessage('settings.switchProfile')}
          subtitle={translateMessage('settings.switchProfileDetail')}
          onPress={() => void profileStore.activateProfile(null)}
        />
        <Row
          leading={<IconCircle icon={LogOut} tint="orange" color="danger" />}
          tone="danger"
          title={translateMessage('account.signOut')}
          onPress={() => setOpenSheet('signOut')}
        />
      </RowGroup>
      {openSheet === 'name' && <NameSheet displayName={name} onClose={closeSheet} />}
      {openSheet === 'signOut' && <SignOutSheet onClose={closeSheet} />}
    </>
  );
}

function NameSheet({ displayName, onClose }: { displayName: string; onClose: () => void }) {
  const updateAccount = useUpdateAccount();
  const form = useForm({ defaultValues: { displayName } });
  const submission = useFormSubmission(form, async (values) => {
    await updateAccount.mutateAsync(values);
    onClose();
  });
  return (
    <Sheet title={translateMessage('settings.rename')} onClose={onClose}>
      <NameField
        autoFocus
        control={form.control}
        name="displayName"
        onSubmitEditing={submission.submitForm}
      />
      <SubmitButton label={translateMessage('common.save')} submission={submission} />
    </Sheet>
  );
}

function SignOutSheet({ onClose }: { onClose: () => void }) {
  const signOut = useSignOut();
  const isOnline = useIsOnline();
  const { privateKeyId } = useFamily();
  return (
    <ConfirmSheet
      title={translateMessage('settings.signOut.title')}
      message={translateMessage(isOnline ? 'settings.signOut.message' : 'settings.signOut.offline')}
      confirmLabel={translateMessage('settings.signOut.confirm')}
      isLoading={signOut.isPending}
      onConfirm={() => signOut.mutate()}
      onClose={onClose}
    >
      {privateKeyId && (
        <Notice variant="warning" message={translateMessage('settings.signOut.familyKey')} />
      )}
      <ErrorNotice error={signOut.error} />
    </ConfirmSheet>
  );
}
