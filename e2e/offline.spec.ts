import { recordGift } from './support/bank';
import { markCelebrationsSeen } from './support/celebrations';
import {
  backdateChore,
  createChore,
  earnTokens,
  getChoreRow,
  openChoreDetail,
  submitCompletion,
} from './support/chores';
import { openCompass } from './support/compass';
import { createFamily, getDate, getWeekday } from './support/family';
import { expect, getButton, getField, getText, openTab, test } from './support/fixtures';
import { listMediaFiles } from './support/media';
import { addMemory, createMemory, deleteMemory, listMemories } from './support/memories';
import {
  countQueuedData,
  disconnectNetwork,
  matchApiPath,
  readDeviceStorage,
  restartApp,
} from './support/offline';

const TITLE = 'Make your bed';
const EMPTY_QUEUE = { itemCount: 0, photoCount: 0 };

async function listPendingCompletions(family) {
  return (await family.api.get('/approvals')).completions;
}

async function disconnectAfterCaching(page, cachedText = TITLE) {
  await expect.poll(() => readDeviceStorage(page)).toContain(cachedText);
  await disconnectNetwork(page);
  await expect(getText(page, 'Offline – changes will sync').last()).toBeVisible();
}

/** Gives the device yesterday evening's clock, and the chores that it would have fetched then. */
async function setDeviceToYesterday(page, child) {
  await page.clock.setSystemTime(`${getDate(-1)}T21:00:00Z`);
  await page.route(matchApiPath(), async (route) => {
    if (route.request().method() !== 'GET') return route.fallback();
    const response = await route.fetch();
    const body = (await response.text()).replaceAll(`"${getDate()}"`, `"${getDate(-1)}"`);
    await route.fulfill({ response, body });
  });
  await restartApp(page, child);
  await expect.poll(() => readDeviceStorage(page)).toContain(`"date":"${getDate(-1)}"`);
  await page.unrouteAll({ behavior: 'wait' });
}

/** Lets each POST to `pathname` reach the server, and fails every request to it on the device. */
function dropResponses(page, pathname: string) {
  return page.route(matchApiPath(pathname), async (route) => {
    if (route.request().method() === 'POST') await route.fetch();
    await route.abort();
  });
}

/** Leaves the entry stored on the server and queued on the device, which is then offline. */
async function addMemoryWithLostResponse(page, child, text: string) {
  await dropResponses(page, '/memories');
  await addMemory(page, text, { hasPhoto: true });
  await expect.poll(() => listMemories(child)).toHaveLength(1);
  await disconnectNetwork(page);
  await page.unrouteAll({ behavior: 'wait' });
}

test('a chore done offline becomes pending after reconnecting', async ({
  family,
  openChildDevice,
}) => {
  await createChore(family);
  const page = await openChildDevice(family);
  await disconnectAfterCaching(page);
  await getButton(page, `Done: ${TITLE}`).click();
  await expect(getChoreRow(page, TITLE)).toContainText('Saved');
  expect(await listPendingCompletions(family)).toEqual([]);

  await page.context().setOffline(false);

  await expect(getChoreRow(page, TITLE)).toContainText('Waiting');
  expect(await listPendingCompletions(family)).toMatchObject([{ title: TITLE, state: 'pending' }]);
});

test('the app opens to cached screens without a network', async ({ family, openChildDevice }) => {
  const [child] = family.children;
  await createChore(family);
  await createMemory(child, 'My warm bed');
  const page = await openChildDevice(family);
  await openTab(page, 'Jar');
  await disconnectAfterCaching(page, 'My warm bed');

  await restartApp(page, child);

  await expect(getChoreRow(page, TITLE)).toBeVisible();
  await openTab(page, 'Jar');
  await expect(getText(page, 'My warm bed')).toBeVisible();
  await expect(getText(page, 'Offline – changes will sync').last()).toBeVisible();
});

test('items queued yesterday survive a restart and keep their date', async ({
  family,
  openChildDevice,
}) => {
  const [child] = family.children;
  await backdateChore(await createChore(family), 1);
  const page = await openChildDevice(family);
  await setDeviceToYesterday(page, child);
  await disconnectAfterCaching(page);
  await getButton(page, `Done: ${TITLE}`).click();
  await addMemory(page, 'A bedtime story');

  await page.clock.setSystemTime(Date.now());
  await restartApp(page, child);
  await page.context().setOffline(false);

  await expect.poll(() => listMemories(child)).toMatchObject([{ date: getDate(-1) }]);
  expect(await listPendingCompletions(family)).toMatchObject([{ date: getDate(-1) }]);
  await expect(getButton(page, `Done: ${TITLE}`)).toBeEnabled();
});

test('a lost response and a restart leave one entry and one photo', async ({
  family,
  openChildDevice,
}) => {
  const [child] = family.children;
  const page = await openChildDevice(family);
  await addMemoryWithLostResponse(page, child, 'Biscuit in the snow');
  await restartApp(page, child);
  expect(await countQueuedData(page)).toEqual({ itemCount: 1, photoCount: 1 });

  await page.context().setOffline(false);

  await expect.poll(() => countQueuedData(page)).toEqual(EMPTY_QUEUE);
  expect(await listMemories(child)).toMatchObject([{ photo: { state: 'pending' } }]);
  expect(listMediaFiles(child).filter((name) => name.includes('.full.'))).toHaveLength(1);
});

test('an entry deleted offline after a lost response stays deleted', async ({
  family,
  openChildDevice,
}) => {
  const [child] = family.children;
  const page = await openChildDevice(family);
  await addMemoryWithLostResponse(page, child, 'Biscuit in the snow');
  await deleteMemory(page, 'Biscuit in the snow');
  await restartApp(page, child);

  await page.context().setOffline(false);

  await expect.poll(() => countQueuedData(page)).toEqual(EMPTY_QUEUE);
  expect(await listMemories(child)).toEqual([]);
});

test('a chore withdrawn offline after a lost response stays withdrawn', async ({
  family,
  openChildDevice,
}) => {
  await createChore(family);
  const page = await openChildDevice(family);
  await openChoreDetail(page, TITLE);
  await dropResponses(page, '/completions');
  await page.route(matchApiPath('/agenda'), (route) => route.abort());
  await getButton(page, 'Done').click();
  await expect.poll(() => listPendingCompletions(family)).toHaveLength(1);
  await disconnectNetwork(page);
  await page.unrouteAll({ behavior: 'wait' });
  await getButton(page, 'I haven’t finished yet').click();
  await getButton(page, 'Take it back').click();
  await expect(getButton(page, 'Done')).toBeVisible();

  await page.context().setOffline(false);

  await expect.poll(() => listPendingCompletions(family)).toEqual([]);
});

test('a refused chore shows its reason and a later entry still syncs', async ({
  family,
  openChildDevice,
}) => {
  const chore = await createChore(family);
  const page = await openChildDevice(family);
  await disconnectAfterCaching(page);
  await getButton(page, `Done: ${TITLE}`).click();
  await addMemory(page, 'Singing in the car');
  await family.api.delete(`/chores/${chore.id}`);

  await page.context().setOffline(false);

  await expect.poll(() => listMemories(family.children[0])).toHaveLength(1);
  await openTab(page, 'Today');
  await expect(getText(page, 'This chore has been taken off the list.')).toBeVisible();
});

test('approvals are disabled offline, with the reason', async ({ family, openParentDevice }) => {
  await submitCompletion(family.children[0], await createChore(family));
  const page = await openParentDevice(family);
  await openTab(page, 'Approvals');
  await expect(getButton(page, `Approve: ${TITLE}`)).toBeEnabled();

  await disconnectNetwork(page);

  await expect(getButton(page, `Approve: ${TITLE}`)).toBeDisabled();
  await expect(getText(page, 'These will wait here until you’re back online.')).toBeVisible();
});

test('money actions are disabled offline, with the reason', async ({ family, openChildDevice }) => {
  await recordGift(family, 300);
  await markCelebrationsSeen(family.children[0]);
  const page = await openChildDevice(family);
  await openTab(page, 'Bank');
  await expect(getButton(page, 'Move')).toBeEnabled();

  await disconnectNetwork(page);

  await expect(getButton(page, 'Move')).toBeDisabled();
  await expect(getText(page, 'You need to be online to do this.').first()).toBeVisible();
});

test('Payday is disabled offline, with the reason', async ({ openParentDevice }) => {
  const family = await createFamily({ settings: { paydayWeekday: getWeekday() } });
  await earnTokens(family, family.children[0], 100);
  const page = await openParentDevice(family);
  await getButton(page, 'Run Payday').click();
  await expect(getButton(page, 'Pay £10.00')).toBeEnabled();

  await disconnectNetwork(page);

  await expect(getButton(page, 'Pay £10.00')).toBeDisabled();
  await expect(getText(page, 'You need to be online to do this.').last()).toBeVisible();
});

test('Compass is disabled offline, with the reason', async ({ family, openChildDevice }) => {
  const page = await openChildDevice(family);
  await openCompass(page);
  await getField(page, 'Message to Compass').fill('Hello');
  await expect(getButton(page, 'Send')).toBeEnabled();

  await disconnectNetwork(page);

  await expect(getText(page, 'Compass needs the internet.')).toBeVisible();
  await expect(getButton(page, 'Send')).toBeDisabled();
});
