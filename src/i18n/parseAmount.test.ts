import fc from 'fast-check';

import { formatAmountInput, MAX_AMOUNT } from './numbers';
import { parseAmount } from './parseAmount';

const GBP = { currency: 'GBP', currencyDecimals: 2 };
const JPY = { currency: 'JPY', currencyDecimals: 0 };
const KWD = { currency: 'KWD', currencyDecimals: 3 };

test.each(['1.50', '1,50', '1.5', '£1.50', ' 1,5 € ', 'GBP 1.50', '150p', '１.５０'])(
  '%s is 150 minor units',
  (text) => {
    expect(parseAmount(text, GBP)).toEqual({ amount: 150 });
  },
);

test.each(['1,234.50', '1.234,50', '1 234,5', '1234.5'])('%s is 123450 minor units', (text) => {
  expect(parseAmount(text, GBP)).toEqual({ amount: 123450 });
});

test.each([
  ['', 'empty'],
  ['1,000', 'ambiguous'],
  ['1.000', 'ambiguous'],
  ['0.125', 'tooPrecise'],
  ['0', 'tooSmall'],
  ['-5', 'invalid'],
  ['1 50', 'invalid'],
  ['1.2.3', 'invalid'],
  ['five', 'invalid'],
  ['1000000', 'tooLarge'],
])('"%s" is refused as %s', (text, error) => {
  expect(parseAmount(text, GBP)).toEqual({ error });
});

test('parsing reverses formatAmountInput in every currency', () => {
  const amounts = fc.integer({ min: 1, max: MAX_AMOUNT });
  const property = fc.property(amounts, fc.constantFrom(GBP, JPY, KWD), (amount, currency) => {
    expect(parseAmount(formatAmountInput(amount, currency), currency)).toEqual({ amount });
  });

  fc.assert(property, { seed: 1 });
});
