import { getCurrencySymbol } from './numbers';

test.each([
  ['GBP', 2, '£'],
  ['JPY', 0, 'JP¥'],
  ['KWD', 3, 'KWD'],
])('the symbol of %s with %i decimals is %s', (currency, currencyDecimals, expectedSymbol) => {
  expect(getCurrencySymbol({ currency, currencyDecimals })).toBe(expectedSymbol);
});
