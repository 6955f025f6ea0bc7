import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { INVOICE } from '@/testing/businessData';
import { renderScreen } from '@/testing/renderScreen';

import { InvoiceScreen } from './InvoiceScreen';

async function renderInvoice(role, overrides = {}) {
  const sharePdf = jest.fn();
  const { requests } = await renderScreen(InvoiceScreen, {
    role,
    params: { invoiceId: INVOICE.id },
    routes: {
      'GET /invoices/invoice-id': { ...INVOICE, ...overrides },
      'POST /invoices/invoice-id/payment': undefined,
    },
    services: { printing: { sharePdf } },
  });
  await screen.findByText('Invoice 3');
  return { requests, sharePdf };
}

const listButtonLabels = () =>
  screen.queryAllByRole('button').map(({ props }) => props.accessibilityLabel);

test.each([
  ['child', { state: 'draft' }, ['Edit invoice', 'Cancel this invoice', 'Send invoice']],
  ['child', { state: 'sent' }, ['Cancel this invoice', 'I got paid']],
  ['child', { paymentState: 'pending' }, ['Cancel this invoice']],
  ['child', { state: 'paid' }, []],
  ['parent', { state: 'draft' }, ['Cancel this invoice']],
  ['parent', { state: 'sent' }, ['Cancel this invoice', 'Share PDF', 'Mark as paid']],
  ['parent', { state: 'paid' }, ['Share PDF']],
  ['parent', { state: 'void' }, []],
])('a %s with %j has the buttons %j', async (role, overrides, expectedLabels) => {
  await renderInvoice(role, overrides);

  expect(listButtonLabels()).toEqual(expectedLabels);
});

test('a rejected payment report shows the note', async () => {
  await renderInvoice('child', { paymentState: 'rejected', note: 'Count it again' });

  expect(screen.getByText(/“Count it again”/)).toBeOnTheScreen();
});

test('a parent marks an invoice paid after confirmation', async () => {
  const { requests } = await renderInvoice('parent');

  await userEvent.press(screen.getByText('Mark as paid'));
  await userEvent.press(screen.getByText('Yes, it’s paid'));

  await waitFor(() => expect(requests.at(-1).route).toBe('POST /invoices/invoice-id/payment'));
});

test('a failed share is shown', async () => {
  const { sharePdf } = await renderInvoice('parent');
  sharePdf.mockRejectedValue(new Error('printing failed'));

  await userEvent.press(screen.getByText('Share PDF'));

  expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
});
