import { createChore, submitCompletion } from '../support/chores';
import { expect, getButton, getText, test } from '../support/fixtures';
import { openChildDetail } from '../support/home';
import { captureLoadingAndError, captureScreen } from '../support/screenshots';
import { lapseFamily } from '../support/server';
import { createActiveDays, getStreakCard } from '../support/streaks';

test('a long streak with a used shield', async ({ family, openChildDevice }) => {
  const [child] = family.children;
  await createActiveDays(child, [-10, -9, -8, -7, -6, -5, -4, -3, -2]);
  await submitCompletion(child, await createChore(family));
  const page = await openChildDevice(family);
  await expect(getStreakCard(page)).toContainText('9-day streak');
  await captureScreen(page, 'streaks/card-shield-used');

  await captureLoadingAndError(page, 'streaks/child', /\/streak$/, () =>
    getStreakCard(page).click(),
  );
  await expect(getText(page, 'Milestones')).toBeVisible();
  await captureScreen(page, 'streaks/child');
  await getText(page, '365 days').scrollIntoViewIfNeeded();
  await captureScreen(page, 'streaks/child-milestones');
});

test('no streak yet', async ({ family, openChildDevice }) => {
  const page = await openChildDevice(family);
  await getStreakCard(page).click();
  await expect(getText(page, 'Milestones')).toBeVisible();
  await captureScreen(page, 'streaks/child-empty');
});

test('a reset and a pause', async ({ family, openChildDevice, openParentDevice }) => {
  await createActiveDays(family.children[0], [-7, -6, -5, -4]);
  const childPage = await openChildDevice(family);
  await expect(getStreakCard(childPage)).toContainText('You kept it going');
  await captureScreen(childPage, 'streaks/card-reset');

  const page = await openParentDevice(family);
  await openChildDetail(page);
  await getStreakCard(page).click();
  await expect(getText(page, 'Milestones')).toBeVisible();
  await captureScreen(page, 'streaks/parent-reset');

  await getButton(page, 'Pause the streak').click();
  await captureScreen(page, 'streaks/pause-form');
  await getButton(page, 'Pause').click();
  await getButton(page, /^End the pause/).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'streaks/pause-end');
  await getButton(page, 'Cancel').click();
  await getStreakCard(childPage).click();
  await expect(getText(childPage, 'Paused now')).toBeVisible();
  await captureScreen(childPage, 'streaks/child-paused');

  await page.context().setOffline(true);
  await expect(getText(page, 'You need to be online')).toBeVisible();
  await captureScreen(page, 'streaks/parent-paused-offline');

  await lapseFamily(family);
  await page.context().setOffline(false);
  await expect(getText(page, 'Subscribe to do this')).toBeVisible();
  await captureScreen(page, 'streaks/parent-lapsed');
});
