import { getLocales } from 'expo-localization';

import { translateMessage } from './translate';

/** A calendar date as the API writes it: "2027-01-11". It has no time zone. */
export type IsoDate = string;

const MILLISECONDS_PER_DAY = 86_400_000;
const MAX_UTC_OFFSET_MILLISECONDS = 14 * 3_600_000;
const UTC_OFFSET_STEP_MILLISECONDS = 15 * 60_000;
const FIRST_MONDAY = '2024-01-01';

const DATE_STYLES = {
  full: { weekday: 'long', day: 'numeric', month: 'long' },
  short: { weekday: 'short', day: 'numeric', month: 'short' },
  dayMonth: { day: 'numeric', month: 'long' },
  dayMonthShort: { day: 'numeric', month: 'short' },
  withYear: { day: 'numeric', month: 'long', year: 'numeric' },
  withYearShort: { day: 'numeric', month: 'short', year: 'numeric' },
  month: { month: 'long', year: 'numeric' },
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
  weekdayNarrow: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

// The app's text is English, so day and month names are too.
const { languageCode, languageTag } = getLocales()[0];
const dateLocale = languageCode === 'en' ? languageTag : 'en-GB';
const dateFormats = new Map<string, Intl.DateTimeFormat>();

function getDateFormat(locale: string, options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  const cacheKey = locale + JSON.stringify(options);
  const format = dateFormats.get(cacheKey) ?? new Intl.DateTimeFormat(locale, options);
  dateFormats.set(cacheKey, format);
  return format;
}

/** Returns the date in `timeZone` at `time`, a timestamp in milliseconds or ISO 8601. */
export function convertToLocalDate(time: number | string, timeZone: string): IsoDate {
  const format = getDateFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  });
  const [month, day, year] = format.format(new Date(time)).split('/');
  return `${year}-${month}-${day}`;
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return new Date(Date.parse(date) + dayCount * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MILLISECONDS_PER_DAY;
}

/** Returns 0 for Monday to 6 for Sunday, as the API numbers weekdays. */
export function getWeekday(date: IsoDate): number {
  return (new Date(date).getUTCDay() + 6) % 7;
}

export function formatDate(date: IsoDate, style: keyof typeof DATE_STYLES): string {
  return getDateFormat(dateLocale, { ...DATE_STYLES[style], timeZone: 'UTC' }).format(
    new Date(date),
  );
}

/** Formats the date in `timeZone` at `time`, a timestamp in ISO 8601. */
export function formatLocalDate(
  time: string,
  timeZone: string,
  style: keyof typeof DATE_STYLES,
): string {
  return formatDate(convertToLocalDate(time, timeZone), style);
}

export function formatWeekday(
  weekday: number,
  style: 'weekday' | 'weekdayShort' | 'weekdayNarrow' = 'weekday',
): string {
  return formatDate(addDays(FIRST_MONDAY, weekday), style);
}

/** Returns "Today", "Yesterday", a weekday within the past week, or else the date. */
export function formatRelativeDate(date: IsoDate, today: IsoDate): string {
  const elapsedDays = countDaysBetween(date, today);
  if (elapsedDays === 0) return translateMessage('common.today');
  if (elapsedDays === 1) return translateMessage('common.yesterday');
  if (elapsedDays > 1 && elapsedDays < 7) return formatDate(date, 'weekday');
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'dayMonth' : 'withYear');
}

export function formatTime(time: number | string, timeZone: string): string {
  return getDateFormat(dateLocale, { timeZone, hour: 'numeric', minute: '2-digit' }).format(
    new Date(time),
  );
}

/** Returns the first timestamp of `date` in `timeZone`, which a clock change can move off 00:00. */
export function getStartOfDay(date: IsoDate, timeZone: string): number {
  let time = Date.parse(date) - MAX_UTC_OFFSET_MILLISECONDS;
  while (convertToLocalDate(time, timeZone) < date) time += UTC_OFFSET_STEP_MILLISECONDS;
  return time;
}
