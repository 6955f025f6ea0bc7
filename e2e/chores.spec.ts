import { dismissCelebration, getCelebration } from './support/celebrations';
import {
  approveCompletion,
  backdateChore,
  createChore,
  getApprovalCard,
  getChoreRow,
  openChoreDetail,
  rejectCompletion,
  submitCompletion,
} from './support/chores';
import { getDate } from './support/family';
import { expect, getButton, getField, getText, openTab, test } from './support/fixtures';
import { openChildDetail, startNextDayOffline } from './support/home';

async function getTokenCount(family) {
  return (await family.api.get('/payday/preview')).lines[0]?.tokenCount ?? 0;
}

test('an approved chore earns its tokens and plays the celebration', async ({
  family,
  openParentDevice,
  openChildDevice,
}) => {
  const parentPage = await openParentDevice(family);
  const childPage = await openChildDevice(family);
  await openTab(parentPage, 'Chores');
  await getButton(parentPage, 'Add a chore').click();
  await getField(parentPage, 'Chore').fill('Feed Biscuit');
  await getField(parentPage, 'Tokens').fill('20');
  await getButton(parentPage, 'Save chore').click();

  await getButton(childPage, 'Done: Feed Biscuit').click();
  await expect(getChoreRow(childPage, 'Feed Biscuit')).toContainText('Waiting');
  await openTab(parentPage, 'Approvals');
  await getButton(parentPage, 'Approve: Feed Biscuit').click();

  await dismissCelebration(childPage, '20');
  await expect(getText(childPage, /^20 tokens/)).toBeVisible();
  await expect(getText(parentPage, 'All caught up')).toBeVisible();
});

test('a rejection shows its note and earns nothing', async ({
  family,
  openParentDevice,
  openChildDevice,
}) => {
  await submitCompletion(family.children[0], await createChore(family));
  const childPage = await openChildDevice(family);
  const parentPage = await openParentDevice(family);

  await openTab(parentPage, 'Approvals');
  await getButton(parentPage, 'Reject: Make your bed').click();
  await getField(parentPage, 'Note (optional)').fill('Bed not made');
  await getButton(parentPage, 'Reject').click();

  await expect(getChoreRow(childPage, 'Make your bed')).toContainText('Bed not made');
  await expect(getCelebration(childPage)).toBeHidden();
  expect(await getTokenCount(family)).toBe(0);
});

test('a child withdraws a completion', async ({ family, openChildDevice }) => {
  await createChore(family);
  const page = await openChildDevice(family);
  await openChoreDetail(page, 'Make your bed');
  await getButton(page, 'Done').click();
  await expect(getText(page, 'Waiting for approval')).toBeVisible();

  await getButton(page, 'I haven’t finished yet').click();
  await getButton(page, 'Take it back').click();

  await expect(getButton(page, 'Done')).toBeVisible();
  expect((await family.api.get('/approvals')).completions).toEqual([]);
});

test('trying again keeps the original date', async ({ family, openChildDevice }) => {
  const chore = await createChore(family);
  await backdateChore(chore, 1);
  const completion = await submitCompletion(family.children[0], chore, { date: getDate(-1) });
  await rejectCompletion(family, completion, 'Pillows too, please');
  const page = await openChildDevice(family);

  await getButton(page, 'Try again: Make your bed').click();

  await expect(getButton(page, '1 earlier chore is being checked')).toBeVisible();
  expect((await family.api.get('/approvals')).completions).toMatchObject([{ date: getDate(-1) }]);
});

test('Approve all empties the queue', async ({ family, openParentDevice }) => {
  for (const title of ['Make your bed', 'Feed Biscuit']) {
    await submitCompletion(family.children[0], await createChore(family, { title }));
  }
  const page = await openParentDevice(family);
  await openTab(page, 'Approvals');

  await getButton(page, 'Approve both chores').click();

  await expect(getText(page, 'All caught up')).toBeVisible();
  expect(await getTokenCount(family)).toBe(40);
});

test('an undone approval returns to the queue', async ({ family, openParentDevice }) => {
  const completion = await submitCompletion(family.children[0], await createChore(family));
  await approveCompletion(family, completion);
  const page = await openParentDevice(family);
  await openTab(page, 'Approvals');
  await getButton(page, 'Recent').click();

  await getButton(page, 'Undo: Make your bed').click();
  await getButton(page, 'Back').click();

  await expect(getApprovalCard(page, 'Make your bed')).toBeVisible();
  expect(await getTokenCount(family)).toBe(0);
});

test('a parent marks yesterday’s chore done', async ({ family, openParentDevice }) => {
  await backdateChore(await createChore(family), 1);
  const page = await openParentDevice(family);
  await openChildDetail(page, 'Mark a chore done');

  await page.getByRole('radio', { name: 'Yesterday' }).click();
  await getButton(page, 'Done: Make your bed').click();

  await expect(page.getByRole('img', { name: 'Approved' })).toBeVisible();
  expect((await family.api.get('/decisions')).decisions).toMatchObject([{ date: getDate(-1) }]);
});

test('an edit reaches the child’s device', async ({
  family,
  openParentDevice,
  openChildDevice,
}) => {
  await createChore(family);
  const childPage = await openChildDevice(family);
  const parentPage = await openParentDevice(family);
  await openTab(parentPage, 'Chores');
  await getButton(parentPage, /^Make your bed/).click();

  await getField(parentPage, 'Chore').fill('Change your sheets');
  await getButton(parentPage, 'Save chore').click();

  await expect(getChoreRow(childPage, 'Change your sheets')).toBeVisible();
});

test('a chore with unsaved edits can be deleted', async ({ family, openParentDevice }) => {
  await createChore(family);
  const page = await openParentDevice(family);
  await openTab(page, 'Chores');
  await getButton(page, /^Make your bed/).click();
  await getField(page, 'Tokens').fill('5');

  await getButton(page, 'Delete chore').click();
  await getButton(page, 'Delete').click();

  await expect(getText(page, 'No chores yet')).toBeVisible();
});

test('a parent adds several chores without leaving the editor', async ({
  family,
  openParentDevice,
}) => {
  const page = await openParentDevice(family);
  await getButton(page, 'Choose chores').click();
  await getButton(page, 'Make your bed').click();
  await getButton(page, 'Save and add another').click();
  await expect(getButton(page, 'Make your bed')).toHaveCount(0);

  await getButton(page, 'Feed the pet').click();
  await getButton(page, 'Save chore').click();

  await expect(getText(page, '0 of 2 chores done today')).toBeVisible();
});

test('cached chores are right when the next day begins offline', async ({
  family,
  openChildDevice,
}) => {
  await submitCompletion(family.children[0], await createChore(family));
  const page = await openChildDevice(family);
  await expect(getChoreRow(page, 'Make your bed')).toContainText('Waiting');

  await startNextDayOffline(page);

  await expect(getButton(page, 'Done: Make your bed')).toBeVisible();
});
