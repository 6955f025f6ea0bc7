import type { Control } from 'react-hook-form';

import { FormField } from '@/features/shared/FormField';
import { translateMessage } from '@/i18n/translate';

import { parseRecoveryCode } from './recoveryCode';

interface RecoveryCodeFieldProps {
  control: Control<{ code: string; password: string }>;
  /** Returns the message for a correctly typed code that is not the expected one. */
  validateCode?: (recoveryCode: string) => string | undefined;
}

export function RecoveryCodeField({ control, validateCode }: RecoveryCodeFieldProps) {
  function validateText(text: string): string | undefined {
    if (text.trim() === '') return translateMessage('form.required');
    const recoveryCode = parseRecoveryCode(text);
    return recoveryCode
      ? validateCode?.(recoveryCode)
      : translateMessage('privateMode.codeMistyped');
  }
  return (
    <FormField
      control={control}
      name="code"
      label={translateMessage('privateMode.code')}
      hint={translateMessage('privateMode.codeHint')}
      placeholder={translateMessage('privateMode.codePlaceholder')}
      rule={validateText}
      multiline
      numberOfLines={4}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
    />
  );
}
