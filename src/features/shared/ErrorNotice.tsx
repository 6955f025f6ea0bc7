import { ApiError } from '@/api/errors';
import { useOptionalFamily } from '@/auth/session';
import { type Currency, formatAmount } from '@/i18n/numbers';
import { findMessage, translateMessage } from '@/i18n/translate';
import { Notice } from '@/ui/Notice';

/** Words an error from the message "errors.<code>". Details named "...Amount" appear as money. */
export function translateError(error: unknown, currency?: Currency): string {
  const fallback = translateMessage('errors.internal_error');
  if (!(error instanceof ApiError)) return fallback;
  const parameters = Object.entries(error.details).map(([name, value]) => [
    name,
    currency && name.endsWith('Amount') ? formatAmount(Number(value), currency) : value,
  ]);
  return findMessage(`errors.${error.code}`, Object.fromEntries(parameters)) ?? fallback;
}

/** Renders nothing without an error. */
export function ErrorNotice({ error, isPinned }: { error: unknown; isPinned?: boolean }) {
  const family = useOptionalFamily();
  if (!error) return null;
  return <Notice variant="error" isPinned={isPinned} message={translateError(error, family)} />;
}
