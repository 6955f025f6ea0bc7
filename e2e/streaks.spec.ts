import { dismissCelebration, getCelebration } from './support/celebrations';
import { approveCompletion, createChore, earnTokens, submitCompletion } from './support/chores';
import { getDate, PIN } from './support/family';
import { expect, getButton, getText, openTab, test, typeDigits } from './support/fixtures';
import { openChildDetail } from './support/home';
import { advanceStreakDay, createActiveDays, getStreakCard } from './support/streaks';

async function restartApp(childPage) {
  await childPage.reload();
  await getButton(childPage, 'Maya').click();
  await typeDigits(childPage, PIN);
}

test('a missed day uses the shield and keeps a 5-day streak', async ({
  family,
  openChildDevice,
}) => {
  await createActiveDays(family.children[0], [-5, -4, -3, -2, -1]);
  const page = await openChildDevice(family);
  await expect(getStreakCard(page)).toContainText('5-day streak');
  await expect(getStreakCard(page).getByLabel('1 shield')).toBeVisible();

  await advanceStreakDay(family);
  await restartApp(page);

  await expect(getStreakCard(page).getByLabel('0 shields')).toBeVisible();
  await expect(getStreakCard(page)).toContainText('5-day streak');
  await expect(getStreakCard(page)).toContainText('so your streak is safe');
});

test('an approval that reaches a milestone plays both celebrations', async ({
  family,
  openChildDevice,
}) => {
  const [child] = family.children;
  await createActiveDays(child, [-2, -1]);
  const completion = await submitCompletion(child, await createChore(family));
  const page = await openChildDevice(family, child, { reducedMotion: 'no-preference' });

  await approveCompletion(family, completion);

  await dismissCelebration(page, '+20 tokens');
  await dismissCelebration(page, '3 days');
  await expect(getStreakCard(page)).toContainText('3-day streak');
});

test('celebrations missed while away play once, merged', async ({ family, openChildDevice }) => {
  const [child] = family.children;
  for (const tokenCount of [5, 10, 15, 20]) await earnTokens(family, child, tokenCount);
  const page = await openChildDevice(family);

  await dismissCelebration(page, '4 chores approved');

  await expect.poll(async () => (await child.api.get('/celebrations')).groups).toEqual([]);
});

test('a celebration closed offline is reported on reconnecting', async ({
  family,
  openChildDevice,
}) => {
  const [child] = family.children;
  const page = await openChildDevice(family);
  await earnTokens(family, child, 5);
  await expect(getCelebration(page)).toBeVisible();
  await page.context().setOffline(true);
  await dismissCelebration(page);

  await page.context().setOffline(false);

  await expect.poll(async () => (await child.api.get('/celebrations')).groups).toEqual([]);
});

test('a celebration waits until the child leaves Compass', async ({ family, openChildDevice }) => {
  const page = await openChildDevice(family);
  await openTab(page, 'Compass');
  const refetch = page.waitForResponse(
    async (response) =>
      response.url().endsWith('/celebrations') && (await response.text()).includes('approval'),
  );
  await earnTokens(family, family.children[0], 5);
  await refetch;

  await openTab(page, 'Today');

  await expect(getCelebration(page)).toContainText('+5 tokens');
});

test('a backdated pause brings back a streak that ended', async ({
  family,
  openParentDevice,
  openChildDevice,
}) => {
  await createActiveDays(family.children[0], [-7, -6, -5, -4]);
  const childPage = await openChildDevice(family);
  await expect(getStreakCard(childPage)).toContainText('You kept it going for 4 days');
  const page = await openParentDevice(family);
  await openChildDetail(page);
  await getStreakCard(page).click();

  await getButton(page, 'Pause the streak').click();
  await getButton(page, /^First day/).click();
  await page.locator('input[type=date]').fill(getDate(-3));
  await getButton(page, 'Done').click();
  await getButton(page, 'Pause').click();

  await expect(getText(page, 'Paused now')).toBeVisible();
  await expect(getStreakCard(childPage)).toContainText('4-day streak');
});

test('a parent ends a pause', async ({ family, openParentDevice }) => {
  const page = await openParentDevice(family);
  await openChildDetail(page);
  await getStreakCard(page).click();
  await getButton(page, 'Pause the streak').click();
  await getButton(page, 'Pause').click();

  await getButton(page, /^End the pause/).click();
  await getButton(page, 'End pause').click();

  await expect(getText(page, 'Paused now')).toBeHidden();
});
