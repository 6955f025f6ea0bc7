import type { Schemas } from '@/api/types';
import type { Family } from '@/auth/session';
import { translateMessage } from '@/i18n/translate';
import type { PrintedDocument } from '@/services/printing';
import { cardColors } from '@/theme/cardColors';
import { themeColors } from '@/theme/colors';

import { formatInvoiceContent } from './invoiceContent';

const A4_PAGE = { width: 595, height: 842, margin: 40 };
const LETTER_PAGE = { width: 612, height: 792, margin: 40 };
const LETTER_COUNTRIES = ['US', 'CA', 'MX', 'PH'];

/** Markup whose interpolated text has been escaped. */
interface Markup {
  source: string;
}

function escapeText(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes each interpolated string, and inserts nested markup unchanged. */
function createMarkup(parts: TemplateStringsArray, ...values: (string | Markup[])[]): Markup {
  const sources = values.map((value) =>
    typeof value === 'string' ? escapeText(value) : value.map(({ source }) => source).join(''),
  );
  return { source: parts.map((part, index) => part + (sources[index] ?? '')).join('') };
}

function createStyles(color: Schemas['CardColor'], page: PrintedDocument['page']): string {
  const { background, text } = cardColors[color];
  const theme = themeColors.light;
  return `
    @page { size: ${page.width}pt ${page.height}pt; margin: ${page.margin}pt; }
    * { margin: 0; box-sizing: border-box; -webkit-print-color-adjust: exact; }
    body { color: ${theme.text}; font: 11pt/1.4 -apple-system, Roboto, sans-serif; }
    header { display: flex; gap: 24pt; align-items: center; padding: 28pt; border-radius: 18pt;
      background: ${background}; color: ${text}; }
    header > div:first-child { flex: 1; min-width: 0; }
    h1 { margin-bottom: 4pt; font: bold 24pt/1.15 Georgia, serif; }
    h1, p, dd, td:first-child { overflow-wrap: anywhere; }
    dl { display: flex; gap: 28pt; padding: 22pt 12pt; }
    dl > div:first-child { flex: 1; min-width: 0; }
    dd { font-size: 12pt; font-weight: bold; }
    dt, th, footer { color: ${theme.textSecondary}; }
    dt, th, .label { font-size: 8.5pt; font-weight: bold; letter-spacing: 0.08em;
      text-transform: uppercase; }
    table { width: 100%; border-collapse: collapse; }
    tr, .summary { break-inside: avoid; }
    th, td { padding: 9pt 12pt; border-bottom: 1pt solid ${theme.border}; text-align: left; }
    th { border-bottom: 2pt solid ${background}; }
    .figure { text-align: right; white-space: nowrap; }
    .large { font-size: 20pt; font-weight: bold; }
    .totals { display: flex; gap: 20pt; justify-content: flex-end; align-items: center;
      padding-top: 20pt; }
    .total { display: flex; gap: 40pt; align-items: center; padding: 14pt 20pt;
      border-radius: 14pt; background: ${theme.background}; }
    .stamp { padding: 4pt 16pt; border: 2.5pt solid; border-radius: 10pt; color: ${theme.success};
      text-transform: uppercase; transform: rotate(-6deg); }
    footer { padding-top: 36pt; font: italic 13pt Georgia, serif; text-align: center; }`;
}

export function createInvoiceDocument(
  invoice: Schemas['InvoiceResponse'],
  family: Family,
): PrintedDocument {
  const { details, items, total } = formatInvoiceContent(invoice, family);
  const page = LETTER_COUNTRIES.includes(family.country) ? LETTER_PAGE : A4_PAGE;
  const name = translateMessage('business.invoice.title', { number: invoice.number });
  const detailBlocks = details.map(
    ({ label, value }) => createMarkup`<div><dt>${label}</dt><dd>${value}</dd></div>`,
  );
  const itemRows = items.map(
    (item) => createMarkup`<tr>
      <td>${item.description}</td>
      <td class="figure">${item.quantity}</td>
      <td class="figure">${item.unitPrice}</td>
      <td class="figure"><b>${item.amount}</b></td>
    </tr>`,
  );
  const paidStamp = createMarkup`<p class="stamp large">${translateMessage('business.invoice.status.paid')}</p>`;
  const { source } = createMarkup`<!DOCTYPE html>
    <html lang="en">
    <head>
      <meta charset="utf-8">
      <meta name="viewport" content="width=device-width, initial-scale=1">
      <title>${name}</title>
      <style>${[{ source: createStyles(invoice.color, page) }]}</style>
    </head>
    <body>
      <header>
        <div><h1>${invoice.businessName}</h1><p>${invoice.tagline}</p></div>
        <div class="figure">
          <p class="label">${translateMessage('business.invoice.heading')}</p>
          <p class="large">${translateMessage('business.invoice.number', { number: invoice.number })}</p>
        </div>
      </header>
      <dl>${detailBlocks}</dl>
      <table>
        <thead><tr>
          <th>${translateMessage('business.invoice.itemColumn')}</th>
          <th class="figure">${translateMessage('business.invoice.quantityColumn')}</th>
          <th class="figure">${translateMessage('business.invoice.unitPrice')}</th>
          <th class="figure">${translateMessage('business.invoice.amountColumn')}</th>
        </tr></thead>
        <tbody>${itemRows}</tbody>
      </table>
      <div class="summary">
        <div class="totals">
          ${invoice.state === 'paid' ? [paidStamp] : []}
          <div class="total">
            <p class="label">${translateMessage('business.invoice.total')}</p>
            <p class="large figure">${total}</p>
          </div>
        </div>
        <footer>${translateMessage('business.invoice.thanks')}</footer>
      </div>
    </body>
    </html>`;
  return { name, html: source, page };
}
