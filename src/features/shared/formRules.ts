import {
  type Currency,
  formatAmount,
  formatAmountInput,
  formatNumber,
  MAX_AMOUNT,
} from '@/i18n/numbers';
import { parseAmount } from '@/i18n/parseAmount';
import { translateMessage } from '@/i18n/translate';

/** Returns the message for invalid text. The limits come from `@/api/fieldLimits`. */
export type TextRule = (text: string) => string | undefined;

export function createTextRule({
  minLength = 0,
  maxLength,
}: {
  minLength?: number;
  maxLength: number;
}): TextRule {
  return (text) => {
    const { length } = [...text.trim()];
    if (length === 0 && minLength > 0) return translateMessage('form.required');
    if (length < minLength) return translateMessage('form.tooShort', { count: minLength });
    return length > maxLength ? translateMessage('form.tooLong', { count: maxLength }) : undefined;
  };
}

export function createIntegerRule({
  minimum,
  maximum,
}: {
  minimum: number;
  maximum: number;
}): TextRule {
  return (text) =>
    /^\s*\d+\s*$/.test(text) && Number(text) >= minimum && Number(text) <= maximum
      ? undefined
      : translateMessage('form.integerRange', {
          minimum: formatNumber(minimum),
          maximum: formatNumber(maximum),
        });
}

export function createAmountRule(currency: Currency): TextRule {
  return (text) => {
    const { error } = parseAmount(text, currency);
    const parameters = {
      example: formatAmountInput(15 * 10 ** Math.max(1, currency.currencyDecimals - 1), currency),
      maximum: formatAmount(MAX_AMOUNT, currency),
    };
    return error && translateMessage(`form.amount.${error}`, parameters);
  };
}

export function validateEmail(text: string): string | undefined {
  return /^[^\s@]+@[^\s@]+\.[^\s@]+$/.test(text.trim())
    ? undefined
    : translateMessage('form.email');
}

/** Converts text that has passed `createAmountRule` to minor units. */
export function readAmount(text: string, currency: Currency): number {
  const result = parseAmount(text, currency);
  if (result.error) throw new Error(`amount text failed validation: ${result.error}`);
  return result.amount;
}
