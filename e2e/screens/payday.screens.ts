import { openPaydayPreview, recordGift } from '../support/bank';
import { getCelebration, markCelebrationsSeen } from '../support/celebrations';
import { createChore, earnTokens, submitCompletion } from '../support/chores';
import { createFamily, getWeekday, MAYA, THEO } from '../support/family';
import { expect, getButton, getField, getText, test } from '../support/fixtures';
import { openChildDetail } from '../support/home';
import { captureLoadingAndError, captureScreen } from '../support/screenshots';
import { lapseFamily } from '../support/server';

test('a parent runs Payday on the day', async ({ openParentDevice, openChildDevice }) => {
  const family = await createFamily({
    children: [MAYA, THEO],
    settings: { paydayWeekday: getWeekday() },
  });
  const [maya, theo] = family.children;
  await earnTokens(family, maya, 120);
  await earnTokens(family, theo, 85);
  await markCelebrationsSeen(maya);
  const childPage = await openChildDevice(family);
  await expect(childPage.getByTestId('payday-hero')).toBeVisible();
  await captureScreen(childPage, 'payday/child-hero');

  const page = await openParentDevice(family);
  await expect(getButton(page, 'Run Payday')).toBeVisible();
  await captureScreen(page, 'payday/parent-due');
  await openPaydayPreview(page);
  await expect(getButton(page, 'Pay £20.50')).toBeVisible();
  await captureScreen(page, 'payday/preview');
  await getButton(page, 'Pay £20.50').click();
  await expect(getCelebration(page)).toBeVisible();
  await captureScreen(page, 'payday/paid');
  await getButton(page, 'Done').click();
  await earnTokens(family, theo, 15);
  await openPaydayPreview(page);
  await expect(getText(page, 'So far for next time')).toBeVisible();
  await captureScreen(page, 'payday/already-ran');
  await getButton(page, 'Past Paydays').click();
  await expect(page.getByTestId('payday-run')).toBeVisible();
  await captureScreen(page, 'payday/history');
});

test('a parent has nothing to pay', async ({ family, openParentDevice }) => {
  await createChore(family);
  const page = await openParentDevice(family);
  await captureLoadingAndError(page, 'payday/preview', /\/payday\/preview$/, () =>
    openPaydayPreview(page),
  );
  await expect(getText(page, 'Nothing to pay yet')).toBeVisible();
  await captureScreen(page, 'payday/preview-empty');
  await captureLoadingAndError(page, 'payday/history', /\/payday\/runs$/, () =>
    getButton(page, 'Past Paydays').click(),
  );
  await expect(getText(page, 'No Paydays yet')).toBeVisible();
  await captureScreen(page, 'payday/history-empty');
});

test('a parent adds an allowance and interest', async ({ openParentDevice }) => {
  const family = await createFamily({
    children: [{ ...MAYA, name: 'Maya-Alexandria Temperance' }],
  });
  const [child] = family.children;
  await recordGift(family, 3850, 'savings');
  await earnTokens(family, child, 120);
  await submitCompletion(child, await createChore(family));
  const page = await openParentDevice(family);
  await captureLoadingAndError(page, 'payday/extras', /\/payday-extras$/, () =>
    openChildDetail(page, 'Allowance'),
  );
  await page.getByRole('switch', { name: 'Weekly allowance' }).click();
  await getField(page, 'Amount each week').fill('12345.50');
  await page.getByRole('switch', { name: 'Interest on Savings' }).click();
  await captureScreen(page, 'payday/extras');
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Save')).toHaveCount(0);
  await getButton(page, 'Back').click();
  await openPaydayPreview(page);
  await expect(getButton(page, /^Pay £/)).toBeVisible();
  await page.context().setOffline(true);
  await expect(page.getByRole('status')).toHaveCount(0);
  await captureScreen(page, 'payday/preview-extras-offline');
});

test('a lapsed family opens the preview', async ({ family, openParentDevice }) => {
  await earnTokens(family, family.children[0], 120);
  await lapseFamily(family);
  const page = await openParentDevice(family);
  await openPaydayPreview(page);
  await expect(getButton(page, 'Pay £12.00')).toBeDisabled();
  await captureScreen(page, 'payday/preview-lapsed');
});
