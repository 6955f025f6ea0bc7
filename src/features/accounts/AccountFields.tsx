import type { Control, FieldPath, FieldValues } from 'react-hook-form';

import { fieldLimits } from '@/api/fieldLimits';
import { FormField } from '@/features/shared/FormField';
import { createTextRule, validateEmail } from '@/features/shared/formRules';
import { translateMessage } from '@/i18n/translate';

interface AccountFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  label?: string;
  autoFocus?: boolean;
  onNext?: () => void;
  onSubmitEditing?: () => void;
}

export function NameField<Values extends FieldValues>(props: AccountFieldProps<Values>) {
  return (
    <FormField
      label={translateMessage('account.name')}
      rule={createTextRule(fieldLimits.SignUpRequest.displayName)}
      autoComplete="given-name"
      {...props}
    />
  );
}

export function EmailField<Values extends FieldValues>(props: AccountFieldProps<Values>) {
  return (
    <FormField
      label={translateMessage('account.email')}
      rule={validateEmail}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues>({
  isNew,
  ...props
}: AccountFieldProps<Values> & { isNew?: boolean }) {
  const limits = fieldLimits[isNew ? 'SignUpRequest' : 'SignInRequest'].password;
  return (
    <FormField
      label={translateMessage('account.password')}
      hint={
        isNew ? translateMessage('account.passwordHint', { count: limits.minLength }) : undefined
      }
      rule={createTextRule(limits)}
      secureTextEntry
      autoComplete={isNew ? 'new-password' : 'current-password'}
      {...props}
    />
  );
}

interface CodeFieldProps<Values extends FieldValues> extends AccountFieldProps<Values> {
  pattern?: '000 000' | '0000 0000 0000';
  /** Called as soon as the last digit is typed or pasted. */
  onComplete?: () => void;
}

export function CodeField<Values extends FieldValues>({
  pattern = '000 000',
  onComplete,
  ...props
}: CodeFieldProps<Values>) {
  const digitCount = pattern.replaceAll(' ', '').length;
  function isCodeComplete(text: string): boolean {
    const digits = text.replace(/[\s\-\u2010-\u2015]/g, '');
    return /^\d+$/.test(digits) && digits.length === digitCount;
  }
  return (
    <FormField
      label={translateMessage('account.code')}
      rule={(text) =>
        isCodeComplete(text)
          ? undefined
          : translateMessage('account.codeError', { count: digitCount })
      }
      isCode={digitCount === 6}
      onChangeText={(text) => isCodeComplete(text) && onComplete?.()}
      inputMode="numeric"
      autoComplete="one-time-code"
      placeholder={pattern.replaceAll('0', '•')}
      autoFocus
      {...props}
    />
  );
}
