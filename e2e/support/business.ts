import { randomUUID } from 'node:crypto';

import { API_URL } from './environment';
import { getDate } from './family';
import { expect, getButton, getField, getText } from './fixtures';

const PIXEL_PNG =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNkYPhfDwAChwGA60e6kgAAAABJRU5ErkJggg==';

/** Starts a business through the API, with an approved card whose image is one pixel. */
export async function createBusiness(family, child = family.children[0]) {
  const photoId = randomUUID();
  const body = new FormData();
  body.set('id', photoId);
  body.set('context', 'business');
  body.set('file', new Blob([Buffer.from(PIXEL_PNG, 'base64')], { type: 'image/png' }), 'card.png');
  const headers = { Authorization: `Bearer ${child.api.accessToken}` };
  await fetch(`${API_URL}/media`, { method: 'POST', headers, body });
  const card = await child.api.post('/business-cards', {
    id: randomUUID(),
    photoId,
    name: `${child.name}’s Sparkle Wash`,
    tagline: 'Shiny cars, happy neighbours',
    color: 'ocean',
    icon: 'car',
  });
  await family.api.post(`/business-cards/${card.id}/decision`, { isApproved: true });
}

export function requestBooking(child, overrides = {}) {
  return child.api.post('/bookings', {
    id: randomUUID(),
    customerLabel: 'Auntie Jo',
    service: 'Car wash',
    date: getDate(1),
    price: 600,
    ...overrides,
  });
}

export async function createApprovedBooking(family, overrides = {}) {
  const booking = await requestBooking(family.children[0], overrides);
  await family.api.post(`/bookings/${booking.id}/decision`, { isApproved: true });
  return booking;
}

export async function createSentInvoice(family, { items = undefined, ...overrides } = {}) {
  const [child] = family.children;
  const booking = await createApprovedBooking(family, overrides);
  const invoice = await child.api.post('/invoices', {
    id: randomUUID(),
    bookingId: booking.id,
    items: items ?? [{ description: booking.service, quantity: 1, unitPrice: booking.price }],
  });
  await child.api.post(`/invoices/${invoice.id}/send`);
  return invoice;
}

export async function fillBookingForm(page) {
  await getField(page, 'Who is it for?').fill('Auntie Jo');
  await getField(page, 'What is the job?').fill('Car wash');
  await getButton(page, /^When\?/).click();
  await getField(page, 'Date').fill(getDate(2));
  await getButton(page, 'Done').click();
  await getField(page, 'What will it cost?').fill('6');
}

export async function addInvoiceLine(page, position: number, values: [string, string, string]) {
  await getButton(page, 'Add a line').click();
  for (const [index, label] of ['What you did', 'How many', 'Price each'].entries()) {
    await getField(page, `${label}, line ${position}`).fill(values[index]);
  }
}

export async function submitCard(page) {
  await getButton(page, 'Send to my grown-up').click();
  await expect(getText(page, 'Your grown-up is checking your card.')).toBeVisible();
}

/** Presses a share button and returns the file that the browser stand-in downloads. */
export async function downloadSharedFile(page, buttonName: string) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, buttonName).click(),
  ]);
  return download;
}
