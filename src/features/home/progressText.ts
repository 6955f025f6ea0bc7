import type { Schemas } from '@/api/types';
import type { IsoDate } from '@/i18n/dates';
import { translateMessage } from '@/i18n/translate';

/** Returns undefined for an overview that was cached before `today`. */
export function describeProgress(
  { progress: { doneCount, totalCount }, streak }: Schemas['ChildOverview'],
  today: IsoDate,
): string | undefined {
  if (streak.today < today) return undefined;
  return totalCount === 0
    ? translateMessage('home.noChoresToday')
    : translateMessage('home.progress', { doneCount, count: totalCount });
}
