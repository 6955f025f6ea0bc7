import { useIsSocketConnected } from '@/api/connection';
import { useIsOnline } from '@/api/network';
import { useFamily } from '@/auth/session';
import { translateMessage } from '@/i18n/translate';

/** Returns why a message cannot be sent right now, in the child's words, or null. */
export function useSendRestriction(isEnabled: boolean | undefined): string | null {
  const { isLapsed } = useFamily();
  const isOnline = useIsOnline();
  const isConnected = useIsSocketConnected();
  if (!isEnabled) return translateMessage('errors.compass_disabled');
  if (isLapsed) return translateMessage('compass.lapsed');
  if (!isOnline) return translateMessage('compass.offline');
  return isConnected ? null : translateMessage('compass.connecting');
}
