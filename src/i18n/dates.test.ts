import { convertToLocalDate, formatRelativeDate, getStartOfDay, getWeekday } from './dates';

test.each([
  ['America/New_York', '2027-01-11'],
  ['Australia/Sydney', '2027-01-12'],
])('the date follows the time zone %s', (timeZone, expectedDate) => {
  expect(convertToLocalDate('2027-01-12T01:30:00Z', timeZone)).toBe(expectedDate);
});

test('weekdays count from Monday', () => {
  expect(['2027-01-11', '2027-01-17'].map(getWeekday)).toEqual([0, 6]);
});

test.each([
  ['2027-01-13', 'Today'],
  ['2027-01-12', 'Yesterday'],
  ['2027-01-08', 'Friday'],
  ['2027-01-03', '3 January'],
  ['2026-12-25', '25 December 2026'],
])('%s reads as %s', (date, expectedText) => {
  expect(formatRelativeDate(date, '2027-01-13')).toBe(expectedText);
});

test.each([
  ['Pacific/Kiritimati', '2027-01-15', '2027-01-14T10:00:00Z'],
  ['Asia/Kathmandu', '2027-01-15', '2027-01-14T18:15:00Z'],
  ['America/Havana', '2027-03-14', '2027-03-14T05:00:00Z'],
])('in %s, %s starts at %s', (timeZone, date, expectedTime) => {
  expect(getStartOfDay(date, timeZone)).toBe(Date.parse(expectedTime));
});
