import Heart from 'lucide-react-native/icons/heart';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { useProfile } from '@/auth/profileHooks';
import { formatDate } from '@/i18n/dates';
import { translateMessage } from '@/i18n/translate';
import { Notice } from '@/ui/Notice';

import type { StreakSummary } from './streakText';

/** Explains a used shield or a reset. Renders nothing without one. */
export function StreakNotice({ notice }: Pick<StreakSummary, 'notice'>) {
  const { role } = useProfile();
  if (!notice) return null;
  const day = formatDate(notice.date, 'weekday');
  return notice.kind === 'shield_used' ? (
    <Notice
      icon={ShieldCheck}
      message={translateMessage(`streaks.notice.shield_used.${role}`, { day })}
    />
  ) : (
    <Notice
      variant="warning"
      icon={Heart}
      message={translateMessage(`streaks.notice.reset.${role}`, { count: notice.length, day })}
    />
  );
}
