import { getNextMonth, getPreviousMonth, listMonthWeeks } from './calendarMonths';

test('a February that starts on Monday has four weeks', () => {
  expect(listMonthWeeks('2027-02')).toHaveLength(4);
});

test('the first date falls under its weekday', () => {
  expect(listMonthWeeks('2027-01')[0].indexOf('2027-01-01')).toBe(4);
});

test('a leap day is listed', () => {
  expect(listMonthWeeks('2028-02').flat()).toContain('2028-02-29');
});

test('adjacent months cross the end of a year', () => {
  expect([getPreviousMonth('2027-01'), getNextMonth('2026-12')]).toEqual(['2026-12', '2027-01']);
});
