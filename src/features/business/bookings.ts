import type { Schemas } from '@/api/types';
import { translateMessage } from '@/i18n/translate';

const MAX_CUSTOMER_COUNT = 4;

export function formatBookingTitle({ service, customerLabel }: Schemas['BookingSummary']): string {
  return translateMessage('business.booking.title', { service, customer: customerLabel });
}

/** Returns the latest accepted booking of each recent customer. `bookings` are newest first. */
export function listRepeatableBookings(
  bookings: Schemas['BookingSummary'][],
): Schemas['BookingSummary'][] {
  const accepted = bookings.filter(({ state }) => state === 'approved' || state === 'done');
  const customers = accepted.map(({ customerLabel }) => customerLabel.toLowerCase());
  return accepted
    .filter(({ customerLabel }, index) => customers.indexOf(customerLabel.toLowerCase()) === index)
    .slice(0, MAX_CUSTOMER_COUNT);
}
