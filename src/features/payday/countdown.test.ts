import { formatDuration } from './countdown';

test.each([
  [31 * 60 + 20, '1\u00A0day 7\u00A0hours'],
  [48 * 60, '2\u00A0days'],
  [61, '1\u00A0hour 1\u00A0minute'],
  [59.5, '1\u00A0hour'],
  [0.2, '1\u00A0minute'],
  [-5, '1\u00A0minute'],
])('%s minutes reads "%s"', (minutes, expectedText) => {
  expect(formatDuration(minutes * 60_000)).toBe(expectedText);
});
