import { getLocales } from 'expo-localization';

export interface Currency {
  currency: string;
  currencyDecimals: number;
}

export const MAX_AMOUNT = 99_999_999;

const deviceLocale = getLocales()[0].languageTag;
const numberFormat = new Intl.NumberFormat(deviceLocale);
const amountFormats = new Map<string, Intl.NumberFormat>();

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** Formats an amount in minor units, as in "£1.50". */
export function formatAmount(amount: number, { currency, currencyDecimals }: Currency): string {
  const format =
    amountFormats.get(currency) ??
    new Intl.NumberFormat(deviceLocale, {
      style: 'currency',
      currency,
      minimumFractionDigits: currencyDecimals,
      maximumFractionDigits: currencyDecimals,
    });
  amountFormats.set(currency, format);
  return format.format(amount / 10 ** currencyDecimals);
}

/** Hermes on iOS has no `formatToParts` for numbers, so the symbol is cut out of an amount. */
export function getCurrencySymbol(currency: Currency): string {
  return formatAmount(0, currency).replace(/\s*0(?:[.,]0+)?\s*/, '');
}

export function formatSignedAmount(amount: number, currency: Currency): string {
  return `${amount < 0 ? '−' : '+'}${formatAmount(Math.abs(amount), currency)}`;
}

/** Formats an amount in minor units as the initial text of a field, as in "1.50". */
export function formatAmountInput(amount: number, { currencyDecimals }: Currency): string {
  return (amount / 10 ** currencyDecimals).toFixed(currencyDecimals);
}

export function getCurrencyDecimals(currency: string): number {
  const format = new Intl.NumberFormat('en', { style: 'currency', currency });
  return format.resolvedOptions().maximumFractionDigits ?? 2;
}
