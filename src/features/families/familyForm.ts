import { getCalendars, getLocales } from 'expo-localization';

import type { Schemas } from '@/api/types';
import { readAmount } from '@/features/shared/formRules';
import { type Currency, formatAmountInput, getCurrencyDecimals } from '@/i18n/numbers';

/** The family's settings as typed: the two rate fields are text. */
export type FamilyFormValues = Omit<
  Schemas['FamilySettingsRequest'],
  'rateTokenCount' | 'rateAmount'
> & { rateTokenCount: string; rateAmount: string };

/** "ZZ" is the code for an unknown region. */
export const COUNTRIES = ['GB', 'US', 'AU', 'CA', 'IE', 'NZ', 'ZZ'] as const;

export const COMMON_CURRENCIES =
  'GBP USD EUR AUD CAD NZD AED BRL CHF CNY CZK DKK HKD ILS INR JPY KES KRW KWD MXN NGN NOK PLN SEK SGD UAH ZAR'.split(
    ' ',
  );

// Hermes cannot list the time zones. The device's own zone is always offered as well.
export const COMMON_TIME_ZONES = [
  'Africa/Johannesburg Africa/Lagos Africa/Nairobi America/Anchorage America/Chicago',
  'America/Denver America/Edmonton America/Halifax America/Los_Angeles America/Mexico_City',
  'America/New_York America/Phoenix America/Regina America/Sao_Paulo America/St_Johns',
  'America/Toronto America/Vancouver America/Winnipeg Asia/Dubai Asia/Hong_Kong Asia/Kolkata',
  'Asia/Singapore Asia/Tokyo Australia/Adelaide Australia/Brisbane Australia/Darwin',
  'Australia/Hobart Australia/Melbourne Australia/Perth Australia/Sydney Europe/Athens',
  'Europe/Berlin Europe/Dublin Europe/London Europe/Paris Pacific/Auckland Pacific/Honolulu',
].flatMap((line) => line.split(' '));

const FRIDAY = 4;

export function createCurrency(currency: string): Currency {
  return { currency, currencyDecimals: getCurrencyDecimals(currency) };
}

export function createDefaultFamilyValues(): FamilyFormValues {
  const { regionCode, currencyCode } = getLocales()[0];
  const currency = createCurrency(currencyCode ?? 'GBP');
  return {
    name: '',
    country: COUNTRIES.find((country) => country === regionCode) ?? 'ZZ',
    currency: currency.currency,
    timeZone: getCalendars()[0].timeZone ?? 'Europe/London',
    paydayWeekday: FRIDAY,
    autoSavePercent: 10,
    rateTokenCount: '10',
    rateAmount: formatAmountInput(100, currency),
  };
}

export function convertToFormValues(family: Schemas['FamilyResponse']): FamilyFormValues {
  const { name, country, currency, timeZone, paydayWeekday, autoSavePercent } = family;
  return {
    name,
    country,
    currency,
    timeZone,
    paydayWeekday,
    autoSavePercent,
    rateTokenCount: String(family.rateTokenCount),
    rateAmount: formatAmountInput(family.rateAmount, family),
  };
}

export function convertToSettings(values: FamilyFormValues): Schemas['FamilySettingsRequest'] {
  return {
    ...values,
    rateTokenCount: Number(values.rateTokenCount),
    rateAmount: readAmount(values.rateAmount, createCurrency(values.currency)),
  };
}
