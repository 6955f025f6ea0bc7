import { addDays, countDaysBetween, getWeekday, type IsoDate } from '@/i18n/dates';

/** A month as the API writes it: "2027-01". */
export type IsoMonth = string;

export function getMonth(date: IsoDate): IsoMonth {
  return date.slice(0, 7);
}

export function getPreviousMonth(month: IsoMonth): IsoMonth {
  return getMonth(addDays(`${month}-01`, -1));
}

export function getNextMonth(month: IsoMonth): IsoMonth {
  return getMonth(addDays(`${month}-01`, 31));
}

/** Returns the weeks of `month` from Monday to Sunday, with null for a date of another month. */
export function listMonthWeeks(month: IsoMonth): (IsoDate | null)[][] {
  const firstDate = `${month}-01`;
  const firstMonday = addDays(firstDate, -getWeekday(firstDate));
  const weekCount = Math.ceil(countDaysBetween(firstMonday, `${getNextMonth(month)}-01`) / 7);
  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from({ length: 7 }, (_day, weekday) => {
      const date = addDays(firstMonday, weekIndex * 7 + weekday);
      return getMonth(date) === month ? date : null;
    }),
  );
}
