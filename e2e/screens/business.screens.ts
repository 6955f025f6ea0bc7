import { readFileSync } from 'node:fs';

import {
  addInvoiceLine,
  createApprovedBooking,
  createBusiness,
  createSentInvoice,
  downloadSharedFile,
  fillBookingForm,
  requestBooking,
  submitCard,
} from '../support/business';
import { expect, getButton, getField, getText, openTab, test } from '../support/fixtures';
import { openChildDetail } from '../support/home';
import { captureLoadingAndError, captureScreen } from '../support/screenshots';
import { lapseFamily } from '../support/server';

const LONG_NAME = 'Maximiliana’s Wonderful Mobile Workshop!';
const LONG_TEXT = 'Washing, waxing and polishing every window, wheel and mirror';

/** Saves the shared card and the first listed invoice of `customer` beside the screenshots. */
async function saveExports(page, name: string, customer: RegExp) {
  const card = await downloadSharedFile(page, 'Share card');
  await card.saveAs(`screenshots/business/export-card-${name}.jpg`);
  await openTab(page, 'Invoices');
  await getButton(page, customer).click();
  const invoice = await downloadSharedFile(page, 'Share PDF');
  const documentPage = await page.context().newPage();
  await documentPage.setContent(readFileSync(await invoice.path(), 'utf8'));
  const path = `screenshots/business/export-invoice-${name}.pdf`;
  await documentPage.pdf({ path, preferCSSPageSize: true });
  await documentPage.close();
}

async function decideCard(family, decision: object = { isApproved: true }) {
  const { business } = await family.api.get(`/children/${family.children[0].id}/business`);
  await family.api.post(`/business-cards/${business.card.id}/decision`, decision);
}

test('a child starts a business', async ({ family, openChildDevice, openParentDevice }) => {
  const page = await openChildDevice(family);
  await captureLoadingAndError(page, 'business/overview', /\/business$/, () =>
    openTab(page, 'Business'),
  );
  await expect(getText(page, 'Ideas for you')).toBeVisible();
  await captureScreen(page, 'business/start');
  await getText(page, 'If something feels wrong').scrollIntoViewIfNeeded();
  await captureScreen(page, 'business/start-safety');
  await getButton(page, 'Washing cars').click();
  await captureScreen(page, 'business/designer');
  await page.getByRole('radio', { name: 'Music' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'business/designer-options');
  await submitCard(page);
  await captureScreen(page, 'business/overview-empty');
  await openTab(page, 'Invoices');
  await expect(getText(page, 'No invoices yet')).toBeVisible();
  await captureScreen(page, 'business/invoices-empty');
  await openTab(page, 'Bookings');
  await getButton(page, 'Ask to book a job').click();
  await getButton(page, 'Ask my grown-up').click();
  await captureScreen(page, 'business/booking-form-invalid');
  await fillBookingForm(page);
  await captureScreen(page, 'business/booking-form');
  await getButton(page, 'Ask my grown-up').click();
  await getButton(page, /^Auntie Jo/).click();
  await captureScreen(page, 'business/booking-requested');

  const items = [
    { description: 'Car wash', quantity: 1, unitPrice: 600 },
    { description: 'Wheels', quantity: 4, unitPrice: 50 },
  ];
  const invoice = await createSentInvoice(family, { customerLabel: 'Grandad', items });
  await family.children[0].api.post(`/invoices/${invoice.id}/payment-report`);
  const parentPage = await openParentDevice(family);
  await openTab(parentPage, 'Approvals');
  await expect(getButton(parentPage, 'Approve: Payment from Grandad')).toBeVisible();
  await captureScreen(parentPage, 'business/approvals');
  await openChildDetail(parentPage, 'Business');
  await expect(getButton(parentPage, 'Open Approvals')).toBeVisible();
  await captureScreen(parentPage, 'business/parent-card-pending');
  await decideCard(family);
  await expect(getButton(parentPage, 'Share card')).toBeVisible();
  await captureScreen(parentPage, 'business/parent-overview');
  await saveExports(parentPage, 'short', /^Grandad/);
  await captureScreen(parentPage, 'business/parent-invoice');
  await getButton(parentPage, 'Mark as paid').click();
  await captureScreen(parentPage, 'business/parent-invoice-payment');
  await getButton(parentPage, 'Yes, it’s paid').click();
  await expect(getText(parentPage, 'Paid and added to Everyday')).toBeVisible();
});

test('a child invoices a job', async ({ family, openChildDevice }) => {
  const [child] = family.children;
  await createBusiness(family);
  const declinedBooking = await requestBooking(child, { customerLabel: 'Mr Patel' });
  await family.api.post(`/bookings/${declinedBooking.id}/decision`, {
    isApproved: false,
    note: 'We’re away that weekend',
  });
  await createSentInvoice(family, { customerLabel: 'Grandad' });
  await createApprovedBooking(family);
  await requestBooking(child, { customerLabel: 'Next door', price: 500 });
  const page = await openChildDevice(family);
  await openTab(page, 'Business');
  await expect(getText(page, 'Next door')).toBeVisible();
  await captureScreen(page, 'business/overview');
  await getButton(page, /^Mr Patel/).click();
  await captureScreen(page, 'business/booking-declined');
  await getButton(page, 'Close').click();
  await getButton(page, 'Ask to book a job').click();
  await page.getByRole('radio', { name: 'Grandad' }).click();
  await captureScreen(page, 'business/booking-form-repeat');
  await getButton(page, 'Back').click();
  await getButton(page, 'Invoice Auntie Jo').click();
  await addInvoiceLine(page, 2, ['Wheels', '0', '0.50']);
  await getButton(page, 'Save and preview').click();
  await captureScreen(page, 'business/builder-invalid');
  await getField(page, 'How many, line 2').fill('4');
  await captureScreen(page, 'business/builder');
  await captureLoadingAndError(page, 'business/invoice', /^\/invoices\//, () =>
    getButton(page, 'Save and preview').click(),
  );
  await expect(getButton(page, 'Send invoice')).toBeVisible();
  await captureScreen(page, 'business/invoice-draft');
  await getButton(page, 'Send invoice').click();
  await captureScreen(page, 'business/invoice-send');
  await getButton(page, 'Yes, send it').click();
  await expect(getButton(page, 'I got paid')).toBeVisible();
  await captureScreen(page, 'business/invoice-sent');
  await getButton(page, 'I got paid').click();
  await expect(getText(page, 'checking the payment')).toBeVisible();
  await captureScreen(page, 'business/invoice-reported');
  await getButton(page, 'Back').click();
  await openTab(page, 'Invoices');
  await expect(getText(page, 'No. 2')).toBeVisible();
  await captureScreen(page, 'business/invoices');
  await openTab(page, 'Goals');
  await captureScreen(page, 'business/goals');
  await openTab(page, 'Bookings');
  await page.context().setOffline(true);
  await expect(getButton(page, 'Ask to book a job')).toBeDisabled();
  await captureScreen(page, 'business/overview-offline');
  await lapseFamily(family);
  await page.context().setOffline(false);
  await expect(getText(page, 'Paused for now').first()).toBeVisible();
  await captureScreen(page, 'business/overview-lapsed');
});

test('a business has long text', async ({ family, openChildDevice, openParentDevice }) => {
  const parentPage = await openParentDevice(family);
  await openChildDetail(parentPage, 'Business');
  await expect(getText(parentPage, 'No business yet')).toBeVisible();
  await captureScreen(parentPage, 'business/parent-empty');

  const page = await openChildDevice(family);
  await openTab(page, 'Business');
  await getButton(page, 'Use my own idea').click();
  await page.getByRole('radio', { name: 'Sunshine' }).click();
  await getField(page, 'Business name').fill(LONG_NAME);
  await getField(page, 'Tagline').fill(LONG_TEXT);
  await captureScreen(page, 'business/designer-long');
  await submitCard(page);
  await decideCard(family);
  const invoice = await createSentInvoice(family, {
    customerLabel: 'The Featherstonehaugh-Cholmondeley house',
    price: 99_999_999,
    items: Array(20).fill({ description: LONG_TEXT, quantity: 999, unitPrice: 5000 }),
  });
  await family.api.post(`/invoices/${invoice.id}/payment`);
  await expect(getText(parentPage, 'Done')).toBeVisible();
  await captureScreen(parentPage, 'business/overview-long');
  await saveExports(parentPage, 'long', /^The Feather/);
  await captureScreen(parentPage, 'business/invoice-long');
});

test('a parent sends things back', async ({ family, openChildDevice }) => {
  const [child] = family.children;
  const page = await openChildDevice(family);
  await openTab(page, 'Business');
  await getButton(page, 'Lemonade stand').click();
  await submitCard(page);
  await decideCard(family, { isApproved: false, note: 'Let’s leave your name off it' });
  await expect(getText(page, 'Your card needs a change')).toBeVisible();
  await captureScreen(page, 'business/card-rejected');

  const invoice = await createSentInvoice(family, { service: 'Lemonade' });
  await child.api.post(`/invoices/${invoice.id}/payment-report`);
  await family.api.post(`/invoices/${invoice.id}/payment-decision`, {
    isApproved: false,
    note: 'Let’s count it together',
  });
  await expect(getText(page, 'Not paid')).toBeVisible();
  await getButton(page, /^Auntie Jo/).click();
  await expect(getText(page, 'count it together')).toBeVisible();
  await captureScreen(page, 'business/invoice-disputed');
  await getButton(page, 'Cancel this invoice').click();
  await captureScreen(page, 'business/invoice-cancel');
  await getButton(page, 'Yes, cancel it').click();
  await expect(getText(page, 'This invoice was cancelled')).toBeVisible();
  await captureScreen(page, 'business/invoice-cancelled');
  await getButton(page, 'Back').click();
  await getButton(page, /^Auntie Jo/).click();
  await getButton(page, 'Cancel this job').click();
  await captureScreen(page, 'business/booking-cancel');
});
