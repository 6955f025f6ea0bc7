import { getBalance, openPaydayPreview, recordGift, recordSpend, runPayday } from './support/bank';
import { earnTokens } from './support/chores';
import { expect, getButton, getField, getText, test } from './support/fixtures';
import { openChildDetail } from './support/home';

test('allowance and interest are separate lines in the preview and the ledger', async ({
  family,
  openParentDevice,
}) => {
  await recordGift(family, 2000, 'savings');
  const page = await openParentDevice(family);
  await openChildDetail(page, 'Allowance');
  await page.getByRole('switch', { name: 'Weekly allowance' }).click();
  await getField(page, 'Amount each week').fill('5');
  await page.getByRole('switch', { name: 'Interest on Savings' }).click();
  await getButton(page, 'More: Interest rate').click();
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Save')).toHaveCount(0);
  await getButton(page, 'Back').click();

  await openPaydayPreview(page);
  await expect(page.getByTestId('payday-line-Maya')).toContainText('Allowance£5.00Interest£0.30');
  await getButton(page, 'Pay £5.30').click();
  await getButton(page, 'Done').click();

  await openChildDetail(page, 'Bank');
  await expect(getBalance(page, 'savings')).toContainText('£20.80');
  await expect(getText(page, /^Allowance$/)).toBeVisible();
  await expect(getText(page, /^Interest$/)).toBeVisible();
});

test('the weekly charts show chores done and money earned, saved and spent', async ({
  family,
  openParentDevice,
}) => {
  await earnTokens(family, family.children[0], 100);
  await runPayday(family);
  await recordSpend(family, 350);
  const page = await openParentDevice(family);

  await openChildDetail(page, 'Week by week');

  await expect(page.getByTestId('insights-choreCount')).toContainText('1 in 8 weeks');
  await expect(page.getByTestId('insights-earned')).toContainText('£10.00');
  await expect(page.getByTestId('insights-saved')).toContainText('£1.00');
  await expect(page.getByTestId('insights-spent')).toContainText('£3.50');
});
