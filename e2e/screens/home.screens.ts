import { randomUUID } from 'node:crypto';

import { runPayday } from '../support/bank';
import { dismissCelebration, markCelebrationsSeen } from '../support/celebrations';
import {
  approveCompletion,
  backdateChore,
  createChore,
  earnTokens,
  submitCompletion,
} from '../support/chores';
import { createFamily, getDate, getWeekday, MAYA, THEO } from '../support/family';
import { enterPairingCode, expect, getButton, getText, signIn, test } from '../support/fixtures';
import { startNextDayOffline } from '../support/home';
import { captureLoadingAndError, captureScreen } from '../support/screenshots';
import { lapseFamily } from '../support/server';

async function createActiveFamily({ children = [MAYA, THEO], settings = {}, savings = 3850 } = {}) {
  const family = await createFamily({ children, settings });
  const [child] = family.children;
  await createChore(family, { title: 'Feed Biscuit', icon: 'pet', tokens: 10 });
  await submitCompletion(
    child,
    await createChore(family, { childIds: family.children.map(({ id }) => id) }),
  );
  const reading = await createChore(family, {
    title: 'Read for 20 minutes',
    icon: 'book',
    tokens: 85,
  });
  await approveCompletion(family, await submitCompletion(child, reading));
  await earnTokens(family, family.children.at(-1), 60);
  for (const [account, amount] of Object.entries({
    everyday: Math.round(savings * 0.37),
    savings,
  })) {
    await family.api.post(`/children/${child.id}/gifts`, {
      id: randomUUID(),
      account,
      amount,
      sender: 'Gran',
    });
  }
  await markCelebrationsSeen(child);
  return family;
}

async function captureHomes({ openParentDevice, openChildDevice }, family, state: string) {
  const [parentPage, childPage] = [await openParentDevice(family), await openChildDevice(family)];
  await expect(parentPage.getByTestId('child-card').first()).toBeVisible();
  await captureScreen(parentPage, `home/parent-${state}`);
  await expect(getText(childPage, 'Feed Biscuit')).toBeVisible();
  await captureScreen(childPage, `home/child-${state}`);
  return { parentPage, childPage };
}

test('an ordinary day, then offline', async ({ openParentDevice, openChildDevice }) => {
  const { parentPage, childPage } = await captureHomes(
    { openParentDevice, openChildDevice },
    await createActiveFamily(),
    'filled',
  );
  await parentPage.getByTestId('child-card').last().click();
  await captureScreen(parentPage, 'home/detail');
  await getButton(parentPage, 'Edit profile and PIN').scrollIntoViewIfNeeded();
  await captureScreen(parentPage, 'home/detail-end');
  await getButton(parentPage, 'Back').click();
  for (const [role, page] of Object.entries({ parent: parentPage, child: childPage })) {
    await page.context().setOffline(true);
    await expect(getText(page, 'Offline – changes will sync')).toBeVisible();
    await captureScreen(page, `home/${role}-offline`);
  }
});

test('Payday in gold', async ({ openParentDevice, openChildDevice }) => {
  const family = await createActiveFamily({ settings: { paydayWeekday: getWeekday() } });
  const { parentPage, childPage } = await captureHomes(
    { openParentDevice, openChildDevice },
    family,
    'gold',
  );
  await runPayday(family);
  await dismissCelebration(childPage);
  await expect(getText(parentPage, 'Payday is done')).toBeVisible();
  await captureScreen(parentPage, 'home/parent-gold-paid');
  await captureScreen(childPage, 'home/child-gold-paid');
});

test('Payday begins offline', async ({ openChildDevice }) => {
  const family = await createActiveFamily({ settings: { paydayWeekday: getWeekday(1) } });
  const page = await openChildDevice(family);
  await startNextDayOffline(page);
  await expect(page.getByTestId('payday-hero')).toContainText('You earned £8.50');
  await captureScreen(page, 'home/child-gold-offline');
});

test('a missed Payday', async ({ openParentDevice }) => {
  const family = await createFamily({ settings: { paydayWeekday: getWeekday(-1) } });
  const chore = await createChore(family);
  await backdateChore(chore, 1);
  const completion = await submitCompletion(family.children[0], chore, { date: getDate(-1) });
  await approveCompletion(family, completion);
  const page = await openParentDevice(family);
  await expect(getText(page, 'Payday is waiting')).toBeVisible();
  await captureScreen(page, 'home/parent-overdue');
});

test('lapsed', async ({ openParentDevice, openChildDevice }) => {
  const family = await createActiveFamily();
  await lapseFamily(family);
  await captureHomes({ openParentDevice, openChildDevice }, family, 'lapsed');
});

test('long names and large amounts', async ({ openParentDevice, openChildDevice }) => {
  const family = await createActiveFamily({
    children: [{ ...MAYA, name: 'Maximiliana-Oluwadamilola' }],
    settings: { name: 'The Featherstonehaugh-Wolfeschlegel Household', rateAmount: 500_000 },
    savings: 99_999_999,
  });
  const { parentPage } = await captureHomes({ openParentDevice, openChildDevice }, family, 'long');
  await parentPage.getByTestId('child-card').click();
  await captureScreen(parentPage, 'home/detail-long');
});

test('loading, failure and no chores', async ({ family, openDevice }) => {
  const [parentPage, childPage] = [await openDevice(), await openDevice()];
  await captureLoadingAndError(parentPage, 'home/parent', /^\/home\//, () =>
    signIn(parentPage, family.email),
  );
  await expect(getText(parentPage, 'Add your first chore')).toBeVisible();
  await captureScreen(parentPage, 'home/parent-empty');
  const { code } = await family.api.post('/pair/code', { childId: family.children[0].id });
  await getButton(childPage, 'I’m a kid with a code').click();
  await captureLoadingAndError(childPage, 'home/child', /^\/home\//, () =>
    enterPairingCode(childPage, code),
  );
  await expect(getText(childPage, 'Savings')).toBeVisible();
  await captureScreen(childPage, 'home/child-empty');
});
