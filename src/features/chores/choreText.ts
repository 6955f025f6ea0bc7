import type { Schemas } from '@/api/types';
import type { Family } from '@/auth/session';
import { getChildName } from '@/features/shared/children';
import { formatWeekday } from '@/i18n/dates';
import { formatAmount } from '@/i18n/numbers';
import { translateMessage } from '@/i18n/translate';

type Chore = Schemas['ChoreResponse'];

export const TIMES_OF_DAY: Schemas['TimeOfDay'][] = ['morning', 'afternoon', 'evening', 'any_time'];

export function describeTokenValue(tokenCount: number, family: Family): string {
  const amount = Math.round((tokenCount * family.rateAmount) / family.rateTokenCount);
  return translateMessage('chores.tokensHint', { amount: formatAmount(amount, family) });
}

export function formatSchedule({ recurrence, weekdays, dayOfMonth }: Chore): string {
  switch (recurrence) {
    case 'once':
    case 'daily':
      return translateMessage(`chores.recurrence.${recurrence}`);
    case 'weekly':
      return formatWeekdays(weekdays);
    case 'fortnightly':
      return translateMessage('chores.schedule.fortnightly', { days: formatWeekdays(weekdays) });
    case 'monthly':
      return translateMessage('chores.schedule.monthly', { day: dayOfMonth });
  }
}

export function formatAssignees(chore: Chore, family: Family): string {
  const names = chore.childIds.map((childId) => getChildName(family, childId)).join(', ');
  if (chore.childIds.length === 0) return translateMessage('chores.unassigned');
  if (chore.childIds.length === 1 || chore.sharing === 'everyone') return names;
  return chore.sharing === 'rotation'
    ? translateMessage('chores.assignees.rotation', {
        name: getChildName(family, chore.nextChildIds[0]),
      })
    : translateMessage('chores.assignees.first_come', { names });
}

function formatWeekdays(weekdays: number[]): string {
  switch (weekdays.join('')) {
    case '0123456':
      return translateMessage('chores.recurrence.daily');
    case '01234':
      return translateMessage('chores.schedule.weekdays');
    case '56':
      return translateMessage('chores.schedule.weekends');
    default:
      return weekdays.map((weekday) => formatWeekday(weekday, 'weekdayShort')).join(', ');
  }
}
