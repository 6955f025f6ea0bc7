import { formatDuration } from './countdown';

test.each([
  [31 * 60 + 20, '1 day 7 hours'],
  [48 * 60, '2 days'],
  [61, '1 hour 1 minute'],
  [59.5, '1 hour'],
  [0.2, '1 minute'],
  [-5, '1 minute'],
])('%s minutes reads "%s"', (minutes, expectedText) => {
  expect(formatDuration(minutes * 60_000)).toBe(expectedText);
});
