import { useForm } from 'react-hook-form';

import { ErrorNotice } from '@/features/shared/ErrorNotice';
import { useFormSubmission } from '@/features/shared/useFormSubmission';
import { WriteButton } from '@/features/shared/WriteButton';
import { translateMessage } from '@/i18n/translate';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { showToast } from '@/ui/Toast';

import { EmailField } from './AccountFields';
import { useInviteCoparent } from './queries';

export function InviteCoparentSheet({ onClose }: { onClose: () => void }) {
  const inviteCoparent = useInviteCoparent();
  const form = useForm({ defaultValues: { email: '' } });
  const { submitForm, isSubmitting, error } = useFormSubmission(form, async ({ email }) => {
    await inviteCoparent.mutateAsync(email);
    showToast(translateMessage('parents.inviteSent'));
    onClose();
  });
  return (
    <Sheet title={translateMessage('parents.invite')} onClose={onClose}>
      <Text tone="secondary">{translateMessage('parents.inviteExplanation')}</Text>
      <EmailField autoFocus control={form.control} name="email" onSubmitEditing={submitForm} />
      <ErrorNotice error={error} />
      <WriteButton
        label={translateMessage('parents.inviteSubmit')}
        isLoading={isSubmitting}
        onPress={submitForm}
      />
    </Sheet>
  );
}
