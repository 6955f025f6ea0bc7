import { createGoal, getBalance, getGoal, recordGift } from './support/bank';
import { dismissCelebration, markCelebrationsSeen } from './support/celebrations';
import { createFamily } from './support/family';
import {
  test as baseTest,
  expect,
  getButton,
  getField,
  getText,
  openTab,
} from './support/fixtures';
import { openChildDetail } from './support/home';

const test = baseTest.extend({
  openKidBank: async ({ openChildDevice }, provide) =>
    provide(async (family, options?) => {
      await markCelebrationsSeen(family.children[0]);
      const page = await openChildDevice(family, family.children[0], options);
      await openTab(page, 'Bank');
      return page;
    }),
});

async function submitTransfer(page, amountText: string) {
  await getButton(page, 'Move').click();
  await getField(page, 'How much?').fill(amountText);
  await getButton(page, 'Move to Savings').click();
}

test('a transfer goes to Everyday by default while Everyday is empty', async ({
  family,
  openKidBank,
}) => {
  await recordGift(family, 300, 'savings');
  const page = await openKidBank(family);

  await getButton(page, 'Move').click();

  await expect(getButton(page, 'Move to Everyday')).toBeVisible();
});

test('a transfer above the balance is rejected', async ({ family, openKidBank }) => {
  await recordGift(family, 300);
  const page = await openKidBank(family);

  await submitTransfer(page, '5.00');

  await expect(getText(page, 'You only have £3.00 in Everyday.')).toBeVisible();
  const { summary } = await family.api.get(`/children/${family.children[0].id}/bank`);
  expect(summary).toMatchObject({ everyday: 300, savings: 0 });
});

test('a German device transfers an amount typed with a comma', async ({ openKidBank }) => {
  const family = await createFamily({ settings: { currency: 'EUR' } });
  await recordGift(family, 500);
  const page = await openKidBank(family, { locale: 'de-DE' });

  await submitTransfer(page, '1,50');

  await expect(getBalance(page, 'everyday')).toContainText('3,50');
  await expect(getBalance(page, 'savings')).toContainText('1,50');
});

test('a spend appears in the history and keeps lifetime earned', async ({
  family,
  openKidBank,
}) => {
  await recordGift(family, 500);
  const page = await openKidBank(family);

  await getButton(page, 'I spent').click();
  await getField(page, 'How much?').fill('3.50');
  await getField(page, 'What was it for?').fill('Comic');
  await getButton(page, 'Save').click();

  await expect(getText(page, '−£3.50')).toBeVisible();
  await expect(getText(page, '£5.00 earned ever')).toBeVisible();
});

test('a goal is created, reached and bought', async ({ family, openKidBank }) => {
  await recordGift(family, 1000);
  const page = await openKidBank(family);
  await getButton(page, 'New goal').click();
  await getField(page, 'What’s the goal?').fill('Kite');
  await getField(page, 'How much does it cost?').fill('8');
  await getButton(page, 'Save goal').click();
  await expect(getGoal(page, 'Kite')).toContainText('£8.00 to go');

  await submitTransfer(page, '9');
  await dismissCelebration(page, 'Goal reached');
  await getButton(page, 'I bought it').click();
  await getButton(page, 'Pay from Savings').click();

  await expect(getBalance(page, 'savings')).toContainText('£1.00');
  await expect(getGoal(page, 'Kite')).toHaveCount(0);
});

test('reordering changes which goal Savings fills', async ({ family, openKidBank }) => {
  await createGoal(family, 'Bike', 6000);
  await createGoal(family, 'Kite', 1000);
  await recordGift(family, 500, 'savings');
  const page = await openKidBank(family);

  await getButton(page, 'Change the order of goals').click();
  await getButton(page, 'Move Kite up').click();
  await getButton(page, 'Done').click();

  await expect(getGoal(page, 'Kite')).toContainText('50%');
});

test('a goal with unsaved edits can be deleted', async ({ family, openKidBank }) => {
  await createGoal(family, 'Bike', 6000);
  const page = await openKidBank(family);

  await getButton(page, /^Bike/).click();
  await getField(page, 'What’s the goal?').fill('Scooter');
  await getButton(page, 'Delete goal').click();
  await getButton(page, 'Delete').click();

  await expect(getText(page, 'No goals yet')).toBeVisible();
});

test('the history loads older pages on scrolling', async ({ family, openKidBank }) => {
  await recordGift(family, 100, 'everyday', 'Uncle Kofi');
  for (let index = 0; index < 32; index += 1) await recordGift(family, 100);
  const page = await openKidBank(family);
  await getText(page, 'History').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 800);
    await expect(getText(page, 'Gift from Uncle Kofi')).toBeInViewport({ timeout: 300 });
  }).toPass();
});

test('a parent’s gift reaches the child’s open bank', async ({
  family,
  openKidBank,
  openParentDevice,
}) => {
  const childPage = await openKidBank(family);
  const parentPage = await openParentDevice(family);

  await openChildDetail(parentPage, 'Bank');
  await getButton(parentPage, 'Gift').click();
  await getField(parentPage, 'How much?').fill('5');
  await getField(parentPage, 'Who is it from?').fill('Gran');
  await getButton(parentPage, 'Add gift').click();

  await dismissCelebration(childPage, 'A gift for you');
  await expect(getBalance(childPage, 'everyday')).toContainText('£5.00');
});

test('a parent corrects a balance', async ({ family, openParentDevice }) => {
  await recordGift(family, 500);
  const page = await openParentDevice(family);

  await openChildDetail(page, 'Bank');
  await getButton(page, 'Adjust').click();
  await page.getByRole('radio', { name: 'Take away' }).click();
  await getField(page, 'How much?').fill('2');
  await getField(page, 'Why?').fill('Counted twice');
  await getButton(page, 'Save').click();

  await expect(getText(page, 'Correction: Counted twice')).toBeVisible();
  await expect(getBalance(page, 'everyday')).toContainText('£3.00');
});
