import type { Schemas } from '@/api/types';
import type { Family } from '@/auth/session';
import { convertToLocalDate, formatDate } from '@/i18n/dates';
import { formatAmount, formatNumber } from '@/i18n/numbers';
import { translateMessage } from '@/i18n/translate';

/** The formatted text of an invoice, shared by the preview and the PDF. */
export function formatInvoiceContent(invoice: Schemas['InvoiceResponse'], family: Family) {
  const issueDate = convertToLocalDate(invoice.sentAt ?? invoice.createdAt, family.timeZone);
  return {
    details: [
      {
        label: translateMessage('business.invoice.customer'),
        value: invoice.booking.customerLabel,
      },
      {
        label: translateMessage('business.invoice.jobDate'),
        value: formatDate(invoice.booking.date, 'withYear'),
      },
      {
        label: translateMessage('business.invoice.issueDate'),
        value: formatDate(issueDate, 'withYear'),
      },
    ],
    items: invoice.items.map(({ description, quantity, unitPrice }) => ({
      description,
      quantity: formatNumber(quantity),
      unitPrice: formatAmount(unitPrice, family),
      amount: formatAmount(quantity * unitPrice, family),
    })),
    total: formatAmount(invoice.total, family),
  };
}
