import type { Schemas } from '@/api/types';
import type { Profile } from '@/auth/profiles';
import { translateMessage } from '@/i18n/translate';

export type StreakSummary = Schemas['StreakSummary'];

export function getStreakTitle({ length, isPaused }: StreakSummary, role: Profile['role']): string {
  if (length > 0) return translateMessage('streaks.length', { count: length });
  return translateMessage(isPaused ? 'streaks.none.paused' : `streaks.none.${role}`);
}

export function getStreakHint(streak: StreakSummary): string {
  const { isPaused, length, daysUntilShield, week, today } = streak;
  if (length === 0) {
    if (isPaused) return translateMessage('streaks.hint.pausedWithoutStreak');
    const isPending = week.some(({ date, status }) => date === today && status === 'pending');
    return translateMessage(isPending ? 'streaks.hint.pending' : 'streaks.hint.start');
  }
  if (isPaused) return translateMessage('streaks.hint.paused');
  if (daysUntilShield === null) return translateMessage('streaks.hint.allShields');
  return translateMessage('streaks.hint.nextShield', { count: daysUntilShield });
}
