import { MAYA } from './renderScreen';

export const CARD = {
  id: 'card-id',
  name: 'Sparkle Wash',
  tagline: 'Shiny cars',
  color: 'ocean',
  icon: 'car',
  photoId: 'photo-id',
  state: 'approved',
  note: null,
};

export const BOOKING = {
  id: 'booking-id',
  customerLabel: 'Auntie Jo',
  service: 'Car wash',
  date: '2027-01-16',
  price: 600,
  state: 'approved',
  note: null,
  invoice: null,
};

export const INVOICE = {
  id: 'invoice-id',
  childId: MAYA.id,
  number: 3,
  businessName: CARD.name,
  tagline: CARD.tagline,
  color: CARD.color,
  booking: BOOKING,
  items: [{ description: 'Car wash', quantity: 2, unitPrice: 300 }],
  total: 600,
  state: 'sent',
  paymentState: null,
  note: null,
  createdAt: '2027-01-11T12:00:00Z',
  sentAt: '2027-01-11T12:00:00Z',
  paidAt: null,
};

export function createBusinessRoutes({ card = {}, bookings = [] } = {}) {
  const business = { card: { ...CARD, ...card }, earnedAmount: 2200, unpaidAmount: 600, goals: [] };
  return { [`GET /children/${MAYA.id}/business`]: { business, bookings, nextCursor: null } };
}
