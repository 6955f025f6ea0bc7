import { getCalendars, getLocales } from 'expo-localization';

import type { Schemas } from '@/api/types';
import { readAmount } from '@/features/shared/formRules';
import { type Currency, formatAmountInput, getCurrencyDecimals } from '@/i18n/numbers';

import { COUNTRIES } from './regions';

/** The family's settings as typed: the two rate fields are text. */
export type FamilyFormValues = Omit<
  Schemas['FamilySettingsRequest'],
  'rateTokenCount' | 'rateAmount'
> & { rateTokenCount: string; rateAmount: string };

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
