import { useFamilyCipher } from '@/auth/familyCipher';
import { useChildName } from '@/features/shared/children';
import { translateMessage } from '@/i18n/translate';

import type { Alert } from './queries';

function describeAlert({ kind, category }: Alert, name: string): string {
  if (kind === 'talk_request') return translateMessage('alerts.talkRequest', { name });
  if (category === null || category === 'abuse')
    return translateMessage('alerts.noExcerpt', { name });
  return translateMessage(`alerts.danger.${category}`, { name });
}

/** `text` is the excerpt, or else fixed text that never says why there is none. */
export function useAlertText(alert: Alert): { text: string; isLocked: boolean } {
  const name = useChildName(alert.childId);
  const stored = { text: alert.excerpt, sealedText: alert.sealedExcerpt };
  const excerpt = useFamilyCipher().decodeText(alert.messageId ?? '', stored);
  return excerpt
    ? { text: translateMessage('alerts.excerpt', { text: excerpt }), isLocked: false }
    : { text: describeAlert(alert, name), isLocked: alert.sealedExcerpt !== null };
}
