import { dismissCelebration, getCelebration } from '../support/celebrations';
import { createChore } from '../support/chores';
import { createFamily, MAYA } from '../support/family';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';
import { runSql } from '../support/server';

const APPROVAL = { kind: 'approval', title: 'Make your bed', token_count: 20 };
const BONUS = { kind: 'bonus', token_count: 15, note: 'You helped Theo without being asked.' };
const GIFT = { kind: 'gift', title: 'Gran', amount: 500 };
const PAID_JOB = { kind: 'paid_job', title: 'Car wash', amount: 650 };
const GOAL = { kind: 'goal', title: 'New bike', amount: 6000 };
const MILESTONE = { kind: 'milestone', streak_length: 7 };
const PAYDAY = { kind: 'payday', token_count: 120, amount: 1200, saved_amount: 120 };

/** Stores rows directly, so that this tour does not depend on every feature that celebrates. */
function storeCelebrations(child, celebrations) {
  const rows = celebrations.map((celebration, index) => ({
    ...celebration,
    id: crypto.randomUUID(),
    child_id: child.id,
    created_at: new Date(Date.now() + index).toISOString(),
  }));
  return runSql(
    'INSERT INTO celebration SELECT * FROM json_populate_recordset(NULL::celebration, CAST(:rows AS json))',
    { rows: JSON.stringify(rows) },
  );
}

for (const celebrations of [
  [APPROVAL, BONUS, GIFT, PAYDAY],
  [PAID_JOB, GOAL, MILESTONE],
]) {
  test(celebrations.map(({ kind }) => kind).join(', '), async ({ family, openChildDevice }) => {
    await storeCelebrations(family.children[0], celebrations);
    const page = await openChildDevice(family);
    for (const { kind } of celebrations) {
      await expect(getCelebration(page)).toBeVisible();
      await captureScreen(page, `celebrations/${kind.replace('_', '-')}`);
      await dismissCelebration(page);
    }
  });
}

test('merged, then Payday with a long name and a large amount', async ({ openChildDevice }) => {
  const family = await createFamily({
    children: [{ ...MAYA, name: 'Maximiliana-Josephine Adaeze' }],
  });
  const largePayday = {
    ...PAYDAY,
    token_count: 99_999,
    amount: 99_999_999,
    saved_amount: 9_999_999,
  };
  await storeCelebrations(family.children[0], [
    APPROVAL,
    APPROVAL,
    BONUS,
    GIFT,
    MILESTONE,
    largePayday,
  ]);
  const page = await openChildDevice(family);
  await expect(getCelebration(page)).toBeVisible();
  await captureScreen(page, 'celebrations/merged');
  await dismissCelebration(page);
  await captureScreen(page, 'celebrations/payday-long');
});

test('chore done', async ({ family, openChildDevice }) => {
  await createChore(family);
  const page = await openChildDevice(family);
  // The banner's 2.5-second timeout would close it before the last variant.
  await page.evaluate(() => {
    const scheduleCallback = window.setTimeout;
    window.setTimeout = (callback, delay, ...parameters) =>
      scheduleCallback(callback, delay === 2500 ? 60_000 : delay, ...parameters);
  });
  await page.getByRole('button', { name: /^Done/ }).click();
  await expect(page.getByTestId('chore-done-celebration')).toBeVisible();
  await captureScreen(page, 'celebrations/chore-done');
});
