import { useForm } from 'react-hook-form';

import { SubmitButton } from '@/features/shared/SubmitButton';
import { useFormSubmission } from '@/features/shared/useFormSubmission';
import { translateMessage } from '@/i18n/translate';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { showToast } from '@/ui/Toast';

import { EmailField } from './AccountFields';
import { useInviteCoparent } from './queries';

export function InviteCoparentSheet({ onClose }: { onClose: () => void }) {
  const inviteCoparent = useInviteCoparent();
  const form = useForm({ defaultValues: { email: '' } });
  const submission = useFormSubmission(form, async ({ email }) => {
    await inviteCoparent.mutateAsync(email);
    showToast(translateMessage('parents.inviteSent'));
    onClose();
  });
  return (
    <Sheet title={translateMessage('parents.invite')} onClose={onClose}>
      <Text tone="secondary">{translateMessage('parents.inviteExplanation')}</Text>
      <EmailField
        autoFocus
        control={form.control}
        name="email"
        onSubmitEditing={submission.submitForm}
      />
      <SubmitButton label={translateMessage('parents.inviteSubmit')} submission={submission} />
    </Sheet>
  );
}
