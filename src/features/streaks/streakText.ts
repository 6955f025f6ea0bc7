import type { Schemas } from '@/api/types';
import type { Profile } from '@/auth/profiles';
import { translateMessage } from '@/i18n/translate';

export type StreakSummary = Schemas['StreakSummary'];

export function getStreakTitle({ length }: StreakSummary, role: Profile['role']): string {
  return length > 0
    ? translateMessage('streaks.length', { count: length })
    : translateMessage(`streaks.none.${role}`);
}

export function getStreakHint({ isPaused, length, daysUntilShield }: StreakSummary): string {
  if (isPaused) return translateMessage('streaks.hint.paused');
  if (length === 0) return translateMessage('streaks.hint.start');
  if (daysUntilShield === null) return translateMessage('streaks.hint.allShields');
  return translateMessage('streaks.hint.nextShield', { count: daysUntilShield });
}
