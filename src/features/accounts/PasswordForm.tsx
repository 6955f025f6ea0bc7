import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

import { SubmitButton } from '@/features/shared/SubmitButton';
import { useFormSubmission } from '@/features/shared/useFormSubmission';
import { translateMessage } from '@/i18n/translate';
import { Button } from '@/ui/Button';
import { Screen } from '@/ui/Screen';

import { PasswordField } from './AccountFields';
import { FormIntroduction } from './FormIntroduction';

interface PasswordFormProps<Values extends FieldValues> {
  title: string;
  introduction: ComponentProps<typeof FormIntroduction>;
  submitLabel: string;
  form: UseFormReturn<Values>;
  onSubmit: (values: Values) => Promise<unknown>;
  /** The fields above the password. Without any, the password has the focus. */
  children?: ReactNode;
}

/** The screen on which a signed-out or locked parent types their password. */
export function PasswordForm<Values extends { password: string }>({
  title,
  introduction,
  submitLabel,
  form,
  onSubmit,
  children,
}: PasswordFormProps<Values>) {
  const navigation = useNavigation();
  const submission = useFormSubmission(form, onSubmit);
  return (
    <Screen title={title} footer={<SubmitButton label={submitLabel} submission={submission} />}>
      <FormIntroduction {...introduction} />
      {children}
      <PasswordField
        autoFocus={!children}
        control={form.control}
        name={'password' as FieldPath<Values>}
        onSubmitEditing={submission.submitForm}
      />
      <Button
        variant="link"
        size="medium"
        label={translateMessage('signIn.forgotPassword')}
        onPress={() => navigation.navigate('ForgotPassword')}
      />
    </Screen>
  );
}
