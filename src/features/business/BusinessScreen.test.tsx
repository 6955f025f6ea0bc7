import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { BOOKING, createBusinessRoutes, INVOICE } from '@/testing/businessData';
import { MAYA, renderScreen } from '@/testing/renderScreen';

import { BusinessScreen } from './BusinessScreen';
import { ChildBusinessScreen } from './ChildBusinessScreen';

// FlashList lays out over several frames. Fake timers run them inside act(), and none after a test.
jest.useFakeTimers();

const params = { childId: MAYA.id };

async function openBooking(booking, routes = {}) {
  const result = await renderScreen(BusinessScreen, {
    role: 'child',
    routes: { ...createBusinessRoutes({ bookings: [{ ...BOOKING, ...booking }] }), ...routes },
  });
  await userEvent.press(await screen.findByText('Auntie Jo'));
  return result;
}

test('a child without a business sees ideas for their age', async () => {
  const page = { business: null, bookings: [], nextCursor: null };
  await renderScreen(BusinessScreen, {
    role: 'child',
    routes: { [`GET /children/${MAYA.id}/business`]: page },
  });

  expect(await screen.findByText('Washing cars')).toBeOnTheScreen();
  expect(screen.queryByText('Tech help')).toBeNull();
});

test('a requested booking cannot be invoiced', async () => {
  await openBooking({ state: 'requested' });

  expect(screen.getByRole('button', { name: 'Make an invoice' })).toBeDisabled();
});

test('a declined booking shows the note', async () => {
  await openBooking({ state: 'declined', note: 'Too far' });

  expect(screen.getByText('“Too far”')).toBeOnTheScreen();
});

test('an invoiced booking shows the total of its invoice', async () => {
  const bookings = [{ ...BOOKING, invoice: { ...INVOICE, total: 850 } }];
  await renderScreen(BusinessScreen, { role: 'child', routes: createBusinessRoutes({ bookings }) });

  expect(await screen.findByText(/£8\.50/)).toBeOnTheScreen();
});

test('a booking is cancelled after confirmation', async () => {
  const route = 'POST /bookings/booking-id/cancel';
  const { requests } = await openBooking({}, { [route]: undefined });

  await userEvent.press(screen.getByRole('button', { name: 'Cancel this job' }));
  await userEvent.press(screen.getByRole('button', { name: 'Yes, cancel it' }));

  await waitFor(() => expect(requests.at(-1).route).toBe(route));
});

test('a child cannot share an approved card', async () => {
  await renderScreen(BusinessScreen, { role: 'child', routes: createBusinessRoutes() });

  await screen.findByText('£22.00');
  expect(screen.queryByText('Share card')).toBeNull();
});

test('a parent cannot share a pending card', async () => {
  const routes = createBusinessRoutes({ card: { state: 'pending' } });
  await renderScreen(ChildBusinessScreen, { params, routes });

  await screen.findByText(/once you approve it/);
  expect(screen.queryByText('Share card')).toBeNull();
});

test('a parent shares the stored image of an approved card', async () => {
  const shareFile = jest.fn();
  const content = new Uint8Array([1, 2, 3]);
  await renderScreen(ChildBusinessScreen, {
    params,
    routes: { ...createBusinessRoutes(), 'GET /media/photo-id': new Response(content) },
    services: { sharing: { shareFile } },
  });

  await userEvent.press(await screen.findByText('Share card'));

  await waitFor(() => expect(shareFile).toHaveBeenCalledWith(expect.objectContaining({ content })));
});
