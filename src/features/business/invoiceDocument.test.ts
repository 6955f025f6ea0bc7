import { BOOKING, INVOICE } from '@/testing/businessData';
import { FAMILY } from '@/testing/renderScreen';

import { createInvoiceDocument } from './invoiceDocument';

const MARKUP = '<u>Wax</u>';

test.each([
  { businessName: MARKUP },
  { tagline: MARKUP },
  { booking: { ...BOOKING, customerLabel: MARKUP } },
  { items: [{ description: MARKUP, quantity: 1, unitPrice: 1 }] },
])('typed text is escaped in %j', (overrides) => {
  const { html } = createInvoiceDocument({ ...INVOICE, ...overrides }, FAMILY);

  expect(html).toContain('&#60;u&#62;Wax&#60;/u&#62;');
  expect(html).not.toContain(MARKUP);
});

test('the invoice date is in the time zone of the family', () => {
  const invoice = { ...INVOICE, sentAt: '2027-01-11T20:00:00Z' };

  const { html } = createInvoiceDocument(invoice, { ...FAMILY, timeZone: 'Australia/Sydney' });

  expect(html).toContain('12 January 2027');
});

test.each([
  ['GB', 595],
  ['US', 612],
])('a family in %s gets a page %i points wide', (country, expectedWidth) => {
  expect(createInvoiceDocument(INVOICE, { ...FAMILY, country }).page.width).toBe(expectedWidth);
});
