import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { BOOKING, INVOICE } from '@/testing/businessData';
import { renderScreen } from '@/testing/renderScreen';

import { InvoiceBuilderScreen } from './InvoiceBuilderScreen';

function renderBuilder(draft?) {
  return renderScreen(InvoiceBuilderScreen, {
    role: 'child',
    params: { booking: BOOKING, draft },
    routes: { 'POST /invoices': INVOICE },
  });
}

const pressButton = (name) => userEvent.press(screen.getByRole('button', { name }));
const typeQuantity = (text) => userEvent.paste(screen.getByLabelText('How many, line 1'), text);

test('the first line comes from the booking', async () => {
  const { requests } = await renderBuilder();

  await pressButton('Save and preview');

  const expectedItems = [{ description: 'Car wash', quantity: 1, unitPrice: 600 }];
  await waitFor(() => expect(requests[0].body.items).toEqual(expectedItems));
});

test('the total follows the quantity', async () => {
  await renderBuilder();

  await typeQuantity('3');

  expect(screen.getByTestId('running-total')).toHaveTextContent('£18.00');
});

test('an empty invoice gets an inline message', async () => {
  await renderBuilder();

  await pressButton('Remove line 1');
  await pressButton('Save and preview');

  expect(await screen.findByText(/Add at least one line/)).toBeOnTheScreen();
});

test.each(['0', '-1', '1.5'])('the quantity %s gets an inline message', async (quantity) => {
  await renderBuilder();

  await typeQuantity(quantity);
  await pressButton('Save and preview');

  expect(await screen.findByText('Type a whole number from 1 to 999.')).toBeOnTheScreen();
});

test('a total above the maximum gets an inline message', async () => {
  await renderBuilder({
    ...INVOICE,
    items: [{ description: 'Wax', quantity: 2, unitPrice: 99_999_999 }],
  });

  await pressButton('Save and preview');

  expect(await screen.findByText(/That total is too big/)).toBeOnTheScreen();
});

test('the twentieth line replaces the add button with the limit', async () => {
  await renderBuilder({ ...INVOICE, items: Array(19).fill(INVOICE.items[0]) });

  await userEvent.press(screen.getByText('Add a line'));

  expect(screen.getByText('An invoice can have up to 20 lines.')).toBeOnTheScreen();
  expect(screen.queryByText('Add a line')).toBeNull();
});
