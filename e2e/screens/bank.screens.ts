import {
  createGoal,
  getBalance,
  recordGift,
  recordSpend,
  recordTransfer,
  runPayday,
} from '../support/bank';
import { markCelebrationsSeen } from '../support/celebrations';
import { earnTokens } from '../support/chores';
import { createFamily, MAYA } from '../support/family';
import { expect, getButton, getField, getText, openTab, test } from '../support/fixtures';
import { openChildDetail } from '../support/home';
import { captureLoadingAndError, captureScreen } from '../support/screenshots';
import { lapseFamily, runSql } from '../support/server';

async function createBankHistory(family) {
  const [child] = family.children;
  for (const amount of [1500, 900, 2200, 1200, 1800]) {
    await recordGift(family, amount);
    await recordTransfer(family, Math.round(amount * 0.4));
    await recordSpend(family, Math.round(amount * 0.5));
    await runSql(
      "UPDATE bank_transaction SET created_at = created_at - interval '10 days' WHERE child_id = :id",
      { id: child.id },
    );
  }
  await earnTokens(family, child, 100);
  await runPayday(family);
  await recordSpend(family, 350);
  await createGoal(family, 'New bike', 6000);
  await markCelebrationsSeen(child);
}

async function captureAndGoBack(page, buttonName, name: string) {
  await getButton(page, buttonName).click();
  await captureScreen(page, name);
  await getButton(page, 'Back').click();
}

test('a child opens an empty bank', async ({ family, openChildDevice }) => {
  const page = await openChildDevice(family);
  await captureLoadingAndError(page, 'bank/child', /\/bank$/, () => openTab(page, 'Bank'));
  await expect(getText(page, 'No money yet')).toBeVisible();
  await captureScreen(page, 'bank/child-empty');
  await getButton(page, 'New goal').click();
  await getButton(page, 'Save goal').click();
  await captureScreen(page, 'bank/goal-invalid');
});

test('a child uses a filled bank', async ({ family, openChildDevice }) => {
  await createBankHistory(family);
  const page = await openChildDevice(family);
  await openTab(page, 'Bank');
  await expect(getBalance(page, 'savings')).toBeVisible();
  await captureScreen(page, 'bank/child');
  await captureAndGoBack(page, 'I spent', 'bank/spend');
  await captureAndGoBack(page, /^New bike/, 'bank/goal-editor');
  await getText(page, 'Savings over time').hover();
  await page.mouse.wheel(0, 480);
  await captureScreen(page, 'bank/child-history');
  await getButton(page, 'Move').click();
  await getField(page, 'How much?').fill('50');
  await getButton(page, 'Move to Savings').click();
  await expect(getText(page, 'You only have')).toBeVisible();
  await captureScreen(page, 'bank/transfer-refused');
  await getField(page, 'How much?').fill('5');
  await page.context().setOffline(true);
  await captureScreen(page, 'bank/transfer-offline');
  await getButton(page, 'Back').click();
  await getButton(page, 'Leave').click();
  await getButton(page, 'Move').scrollIntoViewIfNeeded();
  await captureScreen(page, 'bank/child-offline');
});

test('a child manages goals', async ({ family, openChildDevice }) => {
  await createGoal(family, 'Paint set', 1200, 'art');
  await createGoal(family, 'New bike', 6000);
  await recordGift(family, 2000, 'savings');
  await markCelebrationsSeen(family.children[0]);
  const page = await openChildDevice(family);
  await openTab(page, 'Bank');
  await expect(getButton(page, 'I bought it')).toBeVisible();
  await captureScreen(page, 'bank/goal-reached');
  await captureAndGoBack(page, 'I bought it', 'bank/goal-purchase');
  await captureAndGoBack(page, 'Change the order of goals', 'bank/goal-order');
  await getButton(page, /^New bike/).click();
  await getButton(page, 'Delete goal').click();
  await captureScreen(page, 'bank/goal-delete');
});

test('a parent opens a child’s bank and charts', async ({ family, openParentDevice }) => {
  await createBankHistory(family);
  const page = await openParentDevice(family);
  await openChildDetail(page, 'Bank');
  await expect(getBalance(page, 'savings')).toBeVisible();
  await captureScreen(page, 'bank/parent');
  await captureAndGoBack(page, 'Gift', 'bank/gift');
  await captureAndGoBack(page, 'Spend', 'bank/parent-spend');
  await captureAndGoBack(page, 'Adjust', 'bank/adjustment');
  await getButton(page, 'Back').click();
  await captureLoadingAndError(page, 'insights/charts', /\/insights$/, () =>
    getButton(page, /^Week by week/).click(),
  );
  await expect(page.getByTestId('insights-earned')).toBeVisible();
  await captureScreen(page, 'insights/charts');
});

test('a parent opens an empty bank and empty charts', async ({ family, openParentDevice }) => {
  const page = await openParentDevice(family);
  await openChildDetail(page, 'Week by week');
  await expect(getText(page, 'Nothing to chart yet')).toBeVisible();
  await captureScreen(page, 'insights/empty');
  await getButton(page, 'Back').click();
  await getButton(page, /^Bank/).click();
  await expect(getText(page, 'No money yet')).toBeVisible();
  await captureScreen(page, 'bank/parent-empty');
});

test('a lapsed family has long text and large amounts', async ({
  openChildDevice,
  openParentDevice,
}) => {
  const family = await createFamily({
    children: [{ ...MAYA, name: 'Maya-Alexandria Temperance' }],
  });
  await createGoal(family, 'A very long holiday with all the cousins', 99_999_999, 'trip');
  await recordGift(family, 12_345_678, 'savings', 'Great-great-grandmother Wilhelmina');
  await markCelebrationsSeen(family.children[0]);
  await lapseFamily(family);
  const page = await openChildDevice(family);
  await openTab(page, 'Bank');
  await expect(getBalance(page, 'savings')).toBeVisible();
  await captureScreen(page, 'bank/child-lapsed-long-text');

  const parentPage = await openParentDevice(family);
  await openChildDetail(parentPage, 'Bank');
  await expect(getBalance(parentPage, 'savings')).toBeVisible();
  await captureScreen(parentPage, 'bank/parent-lapsed-long-text');
  await getText(parentPage, 'Gift from').scrollIntoViewIfNeeded();
  await captureScreen(parentPage, 'bank/history-long-text');
  await getButton(parentPage, 'Back').click();
  await getButton(parentPage, /^Week by week/).click();
  await expect(parentPage.getByTestId('insights-earned')).toBeVisible();
  await captureScreen(parentPage, 'insights/charts-long-text');
});
