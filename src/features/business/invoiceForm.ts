import { fieldLimits } from '@/api/fieldLimits';
import type { Schemas } from '@/api/types';
import { createIntegerRule, readAmount } from '@/features/shared/formRules';
import { type Currency, formatAmount, formatAmountInput, MAX_AMOUNT } from '@/i18n/numbers';
import { parseAmount } from '@/i18n/parseAmount';
import { translateMessage } from '@/i18n/translate';

/** An invoice item as typed. */
export type InvoiceLine = Record<keyof Schemas['InvoiceItem'], string>;

export interface InvoiceFormValues {
  lines: InvoiceLine[];
}

export const MAX_LINE_COUNT = fieldLimits.InvoiceItemsRequest.items.maxItems;
export const BLANK_LINE: InvoiceLine = { description: '', quantity: '1', unitPrice: '' };
export const validateQuantity = createIntegerRule(fieldLimits.InvoiceItemRequest.quantity);

export function convertToLine(item: Schemas['InvoiceItem'], currency: Currency): InvoiceLine {
  return {
    description: item.description,
    quantity: String(item.quantity),
    unitPrice: formatAmountInput(item.unitPrice, currency),
  };
}

export function convertToItem(line: InvoiceLine, currency: Currency): Schemas['InvoiceItem'] {
  return {
    description: line.description,
    quantity: Number(line.quantity),
    unitPrice: readAmount(line.unitPrice, currency),
  };
}

/** The running total in minor units. A line with an invalid quantity or price counts as 0. */
export function calculateTotal(lines: InvoiceLine[], currency: Currency): number {
  return lines.reduce((total, { quantity, unitPrice }) => {
    const price = parseAmount(unitPrice, currency);
    if (price.error || validateQuantity(quantity)) return total;
    return total + Number(quantity) * price.amount;
  }, 0);
}

export function validateLines(lines: InvoiceLine[], currency: Currency): string | undefined {
  if (lines.length === 0) return translateMessage('business.invoice.noLines');
  if (calculateTotal(lines, currency) <= MAX_AMOUNT) return undefined;
  const maximum = formatAmount(MAX_AMOUNT, currency);
  return translateMessage('business.invoice.totalTooLarge', { maximum });
}
