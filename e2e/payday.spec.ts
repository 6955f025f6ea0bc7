import { getBalance, openPaydayPreview, runPayday } from './support/bank';
import { getCelebration, markCelebrationsSeen } from './support/celebrations';
import { earnTokens } from './support/chores';
import { createFamily, getWeekday } from './support/family';
import { expect, getButton, getText, test } from './support/fixtures';

async function createFamilyWithTokens(paydayOffset: number) {
  const family = await createFamily({ settings: { paydayWeekday: getWeekday(paydayOffset) } });
  await earnTokens(family, family.children[0], 100);
  await markCelebrationsSeen(family.children[0]);
  return family;
}

test('Payday turns 100 tokens into Savings 1.00 and Everyday 9.00', async ({
  openParentDevice,
  openChildDevice,
}) => {
  const family = await createFamilyWithTokens(0);
  const childPage = await openChildDevice(family);
  await expect(childPage.getByTestId('payday-hero')).toContainText('You earned £10.00');
  const parentPage = await openParentDevice(family);

  await getButton(parentPage, 'Run Payday').click();
  await getButton(parentPage, 'Pay £10.00').click();

  await expect(getCelebration(parentPage)).toContainText('Payday is done!');
  await expect(getCelebration(childPage)).toContainText('Payday, Maya!');
  await getButton(childPage, 'See my bank').click();
  await expect(getBalance(childPage, 'savings')).toContainText('£1.00');
  await expect(getBalance(childPage, 'everyday')).toContainText('£9.00');
  await expect(getText(childPage, '£10.00 earned ever')).toBeVisible();
  expect((await family.api.get('/payday/preview')).lines).toEqual([]);
});

test('a second run in the same week is blocked', async ({ openParentDevice }) => {
  const family = await createFamilyWithTokens(2);
  await runPayday(family);
  await earnTokens(family, family.children[0], 20);
  const page = await openParentDevice(family);

  await openPaydayPreview(page);

  await expect(getText(page, 'Payday already ran this week')).toBeVisible();
  await expect(getButton(page, /^Pay £/)).toHaveCount(0);
  await expect(runPayday(family)).rejects.toThrow('payday_already_ran');
});

test('an open preview follows a new approval', async ({ openParentDevice }) => {
  const family = await createFamilyWithTokens(2);
  const page = await openParentDevice(family);
  await openPaydayPreview(page);
  await expect(getButton(page, 'Pay £10.00')).toBeVisible();

  await earnTokens(family, family.children[0], 20);

  await expect(getButton(page, 'Pay £12.00')).toBeVisible();
});

test('past Paydays show the hand-over method', async ({ openParentDevice }) => {
  const page = await openParentDevice(await createFamilyWithTokens(2));
  await openPaydayPreview(page);
  await page.getByRole('radio', { name: 'Jar' }).click();
  await getButton(page, 'Pay £10.00').click();
  await getButton(page, 'Done').click();

  await openPaydayPreview(page);
  await getButton(page, 'Past Paydays').click();

  await expect(page.getByTestId('payday-run')).toContainText('£10.00 in the jar');
});

test('Payday cannot be run offline', async ({ openParentDevice }) => {
  const page = await openParentDevice(await createFamilyWithTokens(2));
  await openPaydayPreview(page);
  await expect(getButton(page, 'Pay £10.00')).toBeEnabled();

  await page.context().setOffline(true);

  await expect(getButton(page, 'Pay £10.00')).toBeDisabled();
});

test('a child sees the value of their tokens and the countdown', async ({ openChildDevice }) => {
  const page = await openChildDevice(await createFamilyWithTokens(3));

  await expect(page.getByTestId('payday-countdown')).toContainText(
    /100 tokens = £10\.00Payday in \d\sdays?/,
  );
});
