import { useForm } from 'react-hook-form';

import { DiscardGuard } from '@/features/shared/DiscardGuard';
import type { ScreenProps } from '@/features/shared/featureDefinition';
import { SubmitButton } from '@/features/shared/SubmitButton';
import { useFormSubmission } from '@/features/shared/useFormSubmission';
import { translateMessage } from '@/i18n/translate';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { showToast } from '@/ui/Toast';

import { PasswordField } from './AccountFields';
import { useChangePassword } from './queries';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>) {
  const changePassword = useChangePassword();
  const form = useForm({ defaultValues: { password: '', newPassword: '' } });
  const submission = useFormSubmission(form, async (values) => {
    await changePassword.mutateAsync(values);
    showToast(translateMessage('password.change.done'));
    navigation.goBack();
  });
  return (
    <Screen
      title={translateMessage('password.change.title')}
      footer={
        <SubmitButton
          worksWhenLapsed
          label={translateMessage('common.save')}
          submission={submission}
        />
      }
    >
      <PasswordField
        control={form.control}
        name="password"
        label={translateMessage('password.current')}
        onNext={() => form.setFocus('newPassword')}
      />
      <PasswordField
        isNew
        control={form.control}
        name="newPassword"
        label={translateMessage('password.new')}
        onSubmitEditing={submission.submitForm}
      />
      <Notice message={translateMessage('password.signOutNote')} />
      <DiscardGuard hasUnsavedChanges={submission.hasUnsavedChanges} />
    </Screen>
  );
}
