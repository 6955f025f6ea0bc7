import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import {
  addInvoiceLine,
  createBusiness,
  createSentInvoice,
  downloadSharedFile,
  fillBookingForm,
  requestBooking,
  submitCard,
} from './support/business';
import { dismissCelebration } from './support/celebrations';
import { expect, getButton, getField, getText, openTab, test } from './support/fixtures';
import { openChildDetail } from './support/home';

test('an invoice is blocked until a parent approves the booking', async ({
  family,
  openChildDevice,
  openParentDevice,
}) => {
  const [child] = family.children;
  await createBusiness(family);
  const booking = await requestBooking(child);
  const childPage = await openChildDevice(family);
  await openTab(childPage, 'Business');
  await getButton(childPage, /^Auntie Jo/).click();

  await expect(getButton(childPage, 'Make an invoice')).toBeDisabled();
  const items = [{ description: 'Car wash', quantity: 1, unitPrice: 600 }];
  await expect(
    child.api.post('/invoices', { id: randomUUID(), bookingId: booking.id, items }),
  ).rejects.toThrow('booking_not_approved');

  const parentPage = await openParentDevice(family);
  await openTab(parentPage, 'Approvals');
  await getButton(parentPage, 'Approve: Car wash for Auntie Jo').click();

  await getButton(childPage, 'Make an invoice').click();
  await getButton(childPage, 'Save and preview').click();
  await expect(childPage.getByRole('heading', { name: 'Invoice 1' })).toBeVisible();
});

test('a business goes from its card to a paid invoice', async ({
  family,
  openChildDevice,
  openParentDevice,
}) => {
  const childPage = await openChildDevice(family);
  const parentPage = await openParentDevice(family);
  await openTab(parentPage, 'Approvals');
  await openTab(childPage, 'Business');

  await getButton(childPage, 'Washing cars').click();
  await childPage.getByRole('radio', { name: 'Plum' }).click();
  await submitCard(childPage);
  await getButton(parentPage, 'Approve: Maya’s Sparkle Wash').click();
  await expect(getText(childPage, 'Card approved!')).toBeVisible();

  await getButton(childPage, 'Ask to book a job').click();
  await fillBookingForm(childPage);
  await getButton(childPage, 'Ask my grown-up').click();
  await getButton(parentPage, 'Approve: Car wash for Auntie Jo').click();

  await getButton(childPage, 'Invoice Auntie Jo').click();
  await addInvoiceLine(childPage, 2, ['Wheels', '4', '0,50']);
  await expect(childPage.getByTestId('running-total')).toHaveText('£8.00');
  await getButton(childPage, 'Save and preview').click();
  await getButton(childPage, 'Edit invoice').click();
  await getField(childPage, 'How many, line 2').fill('2');
  await getButton(childPage, 'Save and preview').click();
  await getButton(childPage, 'Send invoice').click();
  await getButton(childPage, 'Yes, send it').click();
  await getButton(childPage, 'I got paid').click();
  await getButton(parentPage, 'Approve: Payment from Auntie Jo').click();

  await dismissCelebration(childPage, '£7.00');
  await expect(getText(childPage, 'Paid! The money went into Everyday.')).toBeVisible();
  const bank = await family.api.get(`/children/${family.children[0].id}/bank`);
  expect(bank.summary).toMatchObject({ everyday: 700, savings: 0, lifetimeEarned: 700 });
});

test('a parent shares an edited card at print size after approving it', async ({
  family,
  openChildDevice,
  openParentDevice,
}) => {
  await createBusiness(family);
  const childPage = await openChildDevice(family);
  await openTab(childPage, 'Business');
  await getButton(childPage, 'Edit card').click();
  await getField(childPage, 'Business name').fill('Bubbles');
  await submitCard(childPage);
  const parentPage = await openParentDevice(family);
  await openTab(parentPage, 'Approvals');
  await getButton(parentPage, 'Approve: Bubbles').click();
  await openChildDetail(parentPage, 'Business');

  const download = await downloadSharedFile(parentPage, 'Share card');

  const size = await parentPage.evaluate(
    async (bytes) => {
      const { width, height } = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
      return [width, height];
    },
    [...readFileSync(await download.path())],
  );
  expect(size).toEqual([1400, 800]);
});

test('markup typed by a child stays text in the shared invoice', async ({
  family,
  openParentDevice,
}) => {
  const description = '<b>Wax</b> & "polish"';
  await createBusiness(family);
  await createSentInvoice(family, { items: [{ description, quantity: 1, unitPrice: 600 }] });
  const page = await openParentDevice(family);
  await openChildDetail(page, 'Business');
  await openTab(page, 'Invoices');
  await getButton(page, /^Auntie Jo/).click();

  const download = await downloadSharedFile(page, 'Share PDF');

  const documentPage = await page.context().newPage();
  await documentPage.setContent(readFileSync(await download.path(), 'utf8'));
  await expect(documentPage.getByRole('cell').first()).toHaveText(description);
});
