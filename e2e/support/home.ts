import { getDate, PIN } from './family';
import { expect, getButton, openTab, typeDigits } from './fixtures';

/** Opens Maya's detail screen from Parent Home, then any row whose text starts with `rowTitle`. */
export async function openChildDetail(parentPage, rowTitle?: string) {
  await openTab(parentPage, 'Home');
  await parentPage.getByTestId('child-card').filter({ hasText: 'Maya' }).click();
  if (rowTitle) await getButton(parentPage, new RegExp(`^${rowTitle}`)).click();
}

/** Loads Maya's Child Home, then takes the device offline and moves its clock to tomorrow's noon. */
export async function startNextDayOffline(page) {
  await page.clock.install();
  await page.reload();
  await getButton(page, 'Maya').click();
  await typeDigits(page, PIN);
  await expect(page.getByTestId('streak-card')).toBeVisible();
  await page.context().setOffline(true);
  await page.clock.setSystemTime(`${getDate(1)}T12:00:00Z`);
  await page.clock.fastForward('01:00');
}
