import type { Schemas } from '@/api/types';
import { addDays, countDaysBetween, getWeekday, type IsoDate } from '@/i18n/dates';
import { translateMessage } from '@/i18n/translate';

import { CHORE_ICON_NAMES, type ChoreIconName } from '../ChoreIcon';

type Chore = Schemas['ChoreResponse'];

export interface ChoreFormValues extends Omit<
  Chore,
  'id' | 'tokens' | 'icon' | 'nextDueDate' | 'nextChildIds'
> {
  tokens: string;
  /** Null until the parent picks one; the title then suggests it. */
  icon: ChoreIconName | null;
}

const FORTNIGHT_LENGTH = 14;

export function createDefaultValues(childIds: string[], today: IsoDate): ChoreFormValues {
  return {
    title: '',
    tokens: '10',
    icon: null,
    childIds,
    recurrence: 'daily',
    weekdays: [getWeekday(today)],
    dayOfMonth: Number(today.slice(8)),
    cycleStartDate: today,
    sharing: 'everyone',
    timeOfDay: 'any_time',
    isPhotoRequired: false,
  };
}

export function convertToFormValues(chore: Chore, today: IsoDate): ChoreFormValues {
  const { title, icon, childIds, recurrence, weekdays, dayOfMonth } = chore;
  const cycleStartDate = listCycleStartDates(today).find(
    (date) => countDaysBetween(chore.cycleStartDate, date) % FORTNIGHT_LENGTH === 0,
  );
  return {
    title,
    tokens: String(chore.tokens),
    icon,
    childIds,
    recurrence,
    weekdays,
    dayOfMonth,
    cycleStartDate: cycleStartDate ?? today,
    sharing: chore.sharing,
    timeOfDay: chore.timeOfDay,
    isPhotoRequired: chore.isPhotoRequired,
  };
}

export function convertToRequest(values: ChoreFormValues): Schemas['ChoreRequest'] {
  return {
    ...values,
    tokens: Number(values.tokens),
    icon: values.icon ?? suggestIcon(values.title),
    sharing: getEffectiveSharing(values),
  };
}

/** The 14 possible first days of a due week, from the week in progress to the next one. */
export function listCycleStartDates(today: IsoDate): IsoDate[] {
  return Array.from({ length: FORTNIGHT_LENGTH }, (_, index) => addDays(today, index - 6));
}

type SharingValues = Pick<ChoreFormValues, 'childIds' | 'recurrence' | 'sharing'>;

export function listSharingOptions({ childIds, recurrence }: SharingValues): Schemas['Sharing'][] {
  if (childIds.length < 2) return ['everyone'];
  return recurrence === 'once'
    ? ['everyone', 'first_come']
    : ['everyone', 'rotation', 'first_come'];
}

export function getEffectiveSharing(values: SharingValues): Schemas['Sharing'] {
  return listSharingOptions(values).includes(values.sharing) ? values.sharing : 'everyone';
}

export function hasExtraOptions({ recurrence, sharing, timeOfDay }: ChoreFormValues): boolean {
  const isExtraRecurrence = recurrence === 'fortnightly' || recurrence === 'monthly';
  return isExtraRecurrence || sharing !== 'everyone' || timeOfDay !== 'any_time';
}

export function suggestIcon(title: string): ChoreIconName {
  const words = title.toLowerCase().split(/[\s,.!’']+/);
  const isKeyword = (keyword: string) => words.includes(keyword) || words.includes(`${keyword}s`);
  const matchingName = CHORE_ICON_NAMES.find((name) =>
    translateMessage(`chores.iconKeywords.${name}`).split(' ').some(isKeyword),
  );
  return matchingName ?? 'star';
}

export function toggleValue<Value>(values: Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}
