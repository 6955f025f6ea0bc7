import { useMutation } from '@tanstack/react-query';

import { ErrorNotice } from '@/features/shared/ErrorNotice';
import { translateMessage } from '@/i18n/translate';
import { Button } from '@/ui/Button';
import { showToast } from '@/ui/Toast';

export function ResendCodeButton({ onResend }: { onResend: () => Promise<unknown> }) {
  const resendCode = useMutation({
    mutationFn: () => onResend(),
    onSuccess: () => showToast(translateMessage('account.codeResent')),
  });
  return (
    <>
      <ErrorNotice error={resendCode.error} />
      <Button
        variant="link"
        size="medium"
        label={translateMessage('account.resendCode')}
        isLoading={resendCode.isPending}
        onPress={() => resendCode.mutate()}
      />
    </>
  );
}
