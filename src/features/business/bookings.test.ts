import { BOOKING } from '@/testing/businessData';

import { listRepeatableBookings } from './bookings';

test('a customer is offered once, with the latest booking', () => {
  const latest = { ...BOOKING, customerLabel: 'auntie jo', price: 700 };

  expect(listRepeatableBookings([latest, BOOKING])).toEqual([latest]);
});

test.each(['requested', 'declined', 'cancelled'])('a %s booking is not offered', (state) => {
  expect(listRepeatableBookings([{ ...BOOKING, state }])).toEqual([]);
});
