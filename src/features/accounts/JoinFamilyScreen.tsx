import Mail from 'lucide-react-native/icons/mail';
import { useForm } from 'react-hook-form';

import { hasErrorCode } from '@/api/errors';
import { ErrorNotice } from '@/features/shared/ErrorNotice';
import { useFormSubmission } from '@/features/shared/useFormSubmission';
import { translateMessage } from '@/i18n/translate';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';

import { CodeField, EmailField, NameField, PasswordField } from './AccountFields';
import { PrivacyNoticeLink } from './PrivacyNoticeLink';
import { useAcceptInvitation } from './queries';

export function JoinFamilyScreen() {
  const acceptInvitation = useAcceptInvitation();
  const form = useForm({ defaultValues: { email: '', code: '', displayName: '', password: '' } });
  const { submitForm, isSubmitting, error } = useFormSubmission(form, (values) =>
    acceptInvitation.mutateAsync(values),
  );
  return (
    <Screen
      title={translateMessage('join.title')}
      footer={
        <>
          {hasErrorCode(error, 'invalid_email_code') ? (
            <Notice isPinned variant="error" message={translateMessage('join.invalidCode')} />
          ) : (
            <ErrorNotice isPinned error={error} />
          )}
          <Button
            label={translateMessage('join.submit')}
            isLoading={isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      <Notice icon={Mail} message={translateMessage('join.explanation')} />
      <EmailField control={form.control} name="email" onNext={() => form.setFocus('code')} />
      <CodeField
        control={form.control}
        name="code"
        autoFocus={false}
        onComplete={() => form.setFocus('displayName')}
      />
      <NameField
        control={form.control}
        name="displayName"
        onNext={() => form.setFocus('password')}
      />
      <PasswordField isNew control={form.control} name="password" onSubmitEditing={submitForm} />
      <PrivacyNoticeLink />
    </Screen>
  );
}
