/** A home screen's Payday status can be days old offline. These functions move it to `today`. */

import type { Schemas } from '@/api/types';
import type { Family } from '@/auth/session';
import {
  addDays,
  convertToLocalDate,
  countDaysBetween,
  getStartOfDay,
  getWeekday,
  type IsoDate,
} from '@/i18n/dates';

type ChildStatus = Schemas['ChildPaydayStatus'];
type FamilyStatus = Schemas['FamilyPaydayStatus'];
type Schedule = Pick<Family, 'timeZone' | 'paydayWeekday'>;

const DAYS_PER_WEEK = 7;

export function advanceChildStatus(
  status: ChildStatus,
  schedule: Schedule,
  today: IsoDate,
): ChildStatus {
  const { isLaterWeek, ...week } = advanceWeek(status, schedule, today);
  if (!isLaterWeek) return { ...status, ...week };
  // `unpaidTotal` is 0 in a week that has a run, even if tokens were earned after the run.
  const unpaidTotal = Math.max(status.unpaidTotal, status.tokenAmount);
  return { ...status, ...week, unpaidTotal, paidLine: null };
}

export function advanceFamilyStatus(
  status: FamilyStatus,
  schedule: Schedule,
  today: IsoDate,
): FamilyStatus {
  const { isLaterWeek, ...week } = advanceWeek(status, schedule, today);
  const hasRun = status.hasRun && !isLaterWeek;
  const isOverdue = (status.isDue || isLaterWeek) && status.total > 0;
  return { ...status, ...week, hasRun, isDue: !hasRun && (week.isPayday || isOverdue) };
}

function advanceWeek(status: ChildStatus | FamilyStatus, schedule: Schedule, today: IsoDate) {
  const nextPaydayDate = convertToLocalDate(status.nextPaydayAt, schedule.timeZone);
  const elapsedDays = countDaysBetween(nextPaydayDate, today);
  const weekCount = Math.max(0, Math.floor(elapsedDays / DAYS_PER_WEEK) + 1);
  const isLaterWeek = weekCount > 0;
  const nextPaydayTime = isLaterWeek
    ? getStartOfDay(addDays(nextPaydayDate, weekCount * DAYS_PER_WEEK), schedule.timeZone)
    : status.nextPaydayAt;
  return {
    isLaterWeek,
    isPayday: (status.isPayday || isLaterWeek) && getWeekday(today) === schedule.paydayWeekday,
    nextPaydayAt: new Date(nextPaydayTime).toISOString(),
  };
}
