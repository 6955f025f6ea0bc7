import { translateMessage } from '@/i18n/translate';
import { useCurrentTime } from '@/services/useCurrentTime';

const MILLISECONDS_PER_MINUTE = 60_000;
const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 1440;

/** Formats a duration in its two largest units, as in "1 day 7 hours". The minimum is 1 minute. */
export function formatDuration(milliseconds: number): string {
  const totalMinutes = Math.max(1, Math.ceil(milliseconds / MILLISECONDS_PER_MINUTE));
  const days = Math.floor(totalMinutes / MINUTES_PER_DAY);
  const hours = Math.floor((totalMinutes % MINUTES_PER_DAY) / MINUTES_PER_HOUR);
  const minutes = days > 0 ? 0 : totalMinutes % MINUTES_PER_HOUR;
  return [
    days && translateMessage('payday.days', { count: days }),
    hours && translateMessage('payday.hours', { count: hours }),
    minutes && translateMessage('payday.minutes', { count: minutes }),
  ]
    .filter(Boolean)
    .join(' ');
}

/** Returns the time left until `nextPaydayAt`, updated every minute. */
export function useCountdown(nextPaydayAt: string): string {
  return formatDuration(Date.parse(nextPaydayAt) - useCurrentTime());
}
