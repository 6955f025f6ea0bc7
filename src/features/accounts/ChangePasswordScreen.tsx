import { useForm } from 'react-hook-form';

import { DiscardGuard } from '@/features/shared/DiscardGuard';
import { ErrorNotice } from '@/features/shared/ErrorNotice';
import type { ScreenProps } from '@/features/shared/featureDefinition';
import { useFormSubmission } from '@/features/shared/useFormSubmission';
import { WriteButton } from '@/features/shared/WriteButton';
import { translateMessage } from '@/i18n/translate';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { showToast } from '@/ui/Toast';

import { PasswordField } from './AccountFields';
import { useChangePassword } from './queries';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>) {
  const changePassword = useChangePassword();
  const form = useForm({ defaultValues: { password: '', newPassword: '' } });
  const { submitForm, isSubmitting, hasUnsavedChanges, error } = useFormSubmission(
    form,
    async (values) => {
      await changePassword.mutateAsync(values);
      showToast(translateMessage('password.change.done'));
      navigation.goBack();
    },
  );
  return (
    <Screen
      title={translateMessage('password.change.title')}
      footer={
        <WriteButton
          worksWhenLapsed
          label={translateMessage('common.save')}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <PasswordField
        control={form.control}
        name="password"
        label={translateMessage('password.current')}
      />
      <PasswordField
        isNew
        control={form.control}
        name="newPassword"
        label={translateMessage('password.new')}
        onSubmitEditing={submitForm}
      />
      <ErrorNotice error={error} />
      <Notice message={translateMessage('password.signOutNote')} />
      <DiscardGuard hasUnsavedChanges={hasUnsavedChanges} />
    </Screen>
  );
}
