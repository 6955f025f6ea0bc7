import { type Currency, MAX_AMOUNT } from './numbers';

export type AmountError =
  'empty' | 'invalid' | 'ambiguous' | 'tooPrecise' | 'tooSmall' | 'tooLarge';
export type ParsedAmount = { amount: number; error?: undefined } | { error: AmountError };

const CURRENCY_SYMBOL = /(?:[A-Z]{0,2}\$|[£€¥₹₩₪₺₴₦₱]|kr\.?|zł)/i;
const MINOR_UNIT_AMOUNT = /^(\d+)[pc¢]$/i;
const GROUPED_AMOUNT = /^([1-9]\d{0,2}([.,])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
const PLAIN_AMOUNT = /^(\d*)(?:[.,](\d*))?$/;

/** Converts typed text such as "1.50", "1,5", "£1.50" or "50p" to a positive amount in minor units. */
export function parseAmount(text: string, { currency, currencyDecimals }: Currency): ParsedAmount {
  const digits = text
    .normalize('NFKC')
    .replace(new RegExp(currency, 'i'), '')
    .replace(CURRENCY_SYMBOL, '')
    .trim()
    .replace(/[\s'’](?=\d{3}(?!\d)|[pc¢]$)/gi, '');
  if (text.trim() === '') return { error: 'empty' };

  const minorUnits = MINOR_UNIT_AMOUNT.exec(digits)?.[1];
  if (minorUnits && currencyDecimals === 2) return checkRange(Number(minorUnits));

  const grouped = GROUPED_AMOUNT.exec(digits);
  const plain = PLAIN_AMOUNT.exec(digits);
  // "1,000" is one thousand in London and one in Berlin. Only a currency with three decimals,
  // written with a point, leaves no doubt.
  const isAmbiguous = grouped && plain && !(currencyDecimals === 3 && grouped[2] === '.');
  if (isAmbiguous) return { error: 'ambiguous' };
  if (plain && /\d/.test(digits)) return combineParts(plain[1], plain[2], currencyDecimals);
  if (grouped) return combineParts(grouped[1]?.replace(/\D/g, ''), grouped[3], currencyDecimals);
  return { error: 'invalid' };
}

function combineParts(whole = '', fraction = '', decimals: number): ParsedAmount {
  const significantFraction = fraction.replace(/0+$/, '');
  if (significantFraction.length > decimals) return { error: 'tooPrecise' };
  return checkRange(Number(whole + significantFraction.padEnd(decimals, '0')));
}

function checkRange(amount: number): ParsedAmount {
  if (amount < 1) return { error: 'tooSmall' };
  return amount > MAX_AMOUNT ? { error: 'tooLarge' } : { amount };
}
