import { expect, getButton, getText, openTab, test } from './support/fixtures';
import { lapseFamily } from './support/server';
import { openSetting } from './support/settings';

const PARENT_BANNER = 'Read-only until you subscribe';
const CHILD_BANNER = 'You can look around, but not add things for now';

async function purchaseSubscription(page) {
  await getButton(page, 'Subscribe').click();
  await expect(page.getByRole('heading', { name: 'You’re subscribed' })).toBeVisible();
}

test('a new family has seven days of trial', async ({ family, openParentDevice }) => {
  const page = await openParentDevice(family);
  await openTab(page, 'Settings');

  await expect(getText(page, 'Free trial: 7 days left')).toBeVisible();
});

test('a parent subscribes to the chosen plan', async ({ family, openParentDevice }) => {
  const page = await openParentDevice(family);
  await openSetting(page, 'Free trial');
  await page.getByRole('radio', { name: /Monthly/ }).click();
  await purchaseSubscription(page);

  expect((await family.api.get('/subscription')).purchase.productId).toBe('pennyglow_monthly');
});

test('a cancelled subscription works until it ends', async ({ family, openParentDevice }) => {
  const page = await openParentDevice(family);
  await openSetting(page, 'Free trial');
  await purchaseSubscription(page);
  await getButton(page, 'Cancel subscription').click();
  await getButton(page, 'Cancel in the App Store').click();

  await expect(page.getByRole('heading', { name: 'Subscription cancelled' })).toBeVisible();
  expect((await family.api.get('/subscription')).status).toBe('active');
});

test('an interrupted purchase can be restored', async ({ family, openParentDevice }) => {
  const page = await openParentDevice(family);
  await openSetting(page, 'Free trial');
  await page.route('**/subscription/purchases', (route) => route.abort());
  await getButton(page, 'Subscribe').click();
  await expect(getText(page, 'If you were charged')).toBeVisible();
  await page.unroute('**/subscription/purchases');
  await getButton(page, 'Restore purchase').click();

  await expect(page.getByRole('heading', { name: 'You’re subscribed' })).toBeVisible();
});

test('a lapsed parent cannot save changes', async ({ family, openParentDevice }) => {
  await lapseFamily(family);
  const page = await openParentDevice(family);
  await openSetting(page, 'Pocket money');

  await expect(getButton(page, 'Save')).toBeDisabled();
});

test('a lapsed child sees no price and no sales wording', async ({ family, openChildDevice }) => {
  await lapseFamily(family);
  const page = await openChildDevice(family);

  await expect(getText(page, CHILD_BANNER)).toBeVisible();
  await expect(getText(page, /subscri|trial|4\.99|39\.99/i)).toHaveCount(0);
});

test('subscribing ends the read-only state on both sides', async ({
  family,
  openParentDevice,
  openChildDevice,
}) => {
  await lapseFamily(family);
  const childPage = await openChildDevice(family);
  await expect(getText(childPage, CHILD_BANNER)).toBeVisible();
  const page = await openParentDevice(family);
  await getButton(page, PARENT_BANNER).click();
  await purchaseSubscription(page);

  await expect(getText(page, PARENT_BANNER)).toHaveCount(0);
  await expect(getText(childPage, CHILD_BANNER)).toHaveCount(0);
});
