import { dismissCelebration } from './support/celebrations';
import { createChore, getChoreRow, submitCompletion } from './support/chores';
import { createFamily, getDate, MAYA, THEO } from './support/family';
import { expect, getButton, getField, getText, openTab, test } from './support/fixtures';
import { openChildDetail } from './support/home';

const createFamilyOfTwo = () => createFamily({ children: [MAYA, THEO] });

async function openMoreOptions(page, title: string) {
  await openTab(page, 'Chores');
  await getButton(page, 'Add a chore').click();
  await getField(page, 'Chore').fill(title);
  await getButton(page, 'More options').click();
}

async function listUpcomingDates(child) {
  return (await child.api.get('/agenda')).upcoming[0].dates;
}

test('a chore repeats every second week', async ({ family, openParentDevice }) => {
  const page = await openParentDevice(family);
  await openMoreOptions(page, 'Change your sheets');

  await page.getByRole('radio', { name: 'Every second week' }).click();
  await getButton(page, 'Save chore').click();

  await expect(page.getByTestId('chore-list-row')).toContainText('every second week');
  expect(await listUpcomingDates(family.children[0])).toEqual([getDate(14)]);
});

test('a monthly chore on the 31st is next due on the last day of this month', async ({
  family,
  openParentDevice,
}) => {
  const [year, month] = getDate().split('-').map(Number);
  const lastDate = new Date(Date.UTC(year, month, 0)).toISOString().slice(0, 10);
  const page = await openParentDevice(family);
  await openMoreOptions(page, 'Wash the car');

  await page.getByRole('radio', { name: 'Every month' }).click();
  await getButton(page, /^Day of the month/).click();
  await page.getByRole('combobox').selectOption('31');
  await getButton(page, 'Done').click();
  await getButton(page, 'Save chore').click();

  await expect(page.getByTestId('chore-list-row')).toContainText('Day 31 of each month');
  expect((await family.api.get('/chores')).chores[0].nextDueDate).toBe(lastDate);
});

test('children take turns', async ({ openParentDevice, openChildDevice }) => {
  const family = await createFamilyOfTwo();
  const [maya, theo] = family.children;
  const parentPage = await openParentDevice(family);
  const theoPage = await openChildDevice(family, theo);
  await openMoreOptions(parentPage, 'Set the table');

  await parentPage.getByRole('radio', { name: 'Take turns' }).click();
  await getButton(parentPage, 'Save chore').click();

  await expect(getChoreRow(theoPage, 'Set the table')).toContainText('Your turn');
  expect((await maya.api.get('/agenda')).occurrences).toEqual([]);
  expect((await listUpcomingDates(maya))[0]).toBe(getDate(1));
});

test('a first-come chore closes on the sibling’s device', async ({
  openParentDevice,
  openChildDevice,
}) => {
  const family = await createFamilyOfTwo();
  const parentPage = await openParentDevice(family);
  const mayaPage = await openChildDevice(family, family.children[0]);
  const theoPage = await openChildDevice(family, family.children[1]);
  await openMoreOptions(parentPage, 'Wash the car');
  await parentPage.getByRole('radio', { name: 'First come' }).click();
  await getButton(parentPage, 'Save chore').click();

  await getButton(mayaPage, 'Done: Wash the car').click();

  await expect(getChoreRow(theoPage, 'Wash the car')).toContainText('Maya did this one');
});

test('an offline claim that comes second is answered kindly', async ({ openChildDevice }) => {
  const family = await createFamilyOfTwo();
  const [maya, theo] = family.children;
  const chore = await createChore(family, { sharing: 'first_come', childIds: [maya.id, theo.id] });
  const page = await openChildDevice(family, theo);
  await expect(getChoreRow(page, chore.title)).toBeVisible();
  await page.context().setOffline(true);
  await getButton(page, `Done: ${chore.title}`).click();
  await expect(getChoreRow(page, chore.title)).toContainText('Saved');

  await submitCompletion(maya, chore);
  await page.context().setOffline(false);

  await expect(getText(page, 'Maya got to this one first. Thank you for helping!')).toBeVisible();
  expect((await family.api.get('/approvals')).completions).toMatchObject([{ childId: maya.id }]);
});

test('Child Home groups chores by time of day', async ({
  family,
  openParentDevice,
  openChildDevice,
}) => {
  await createChore(family, { title: 'Pack your bag', timeOfDay: 'evening' });
  const parentPage = await openParentDevice(family);
  const childPage = await openChildDevice(family);
  await openMoreOptions(parentPage, 'Feed Biscuit');

  await parentPage.getByRole('radio', { name: 'Morning' }).click();
  await getButton(parentPage, 'Save chore').click();

  await expect(childPage.getByTestId('chore-group')).toHaveText([
    /^MorningFeed Biscuit/,
    /^EveningPack your bag/,
  ]);
});

test('bonus tokens are celebrated with their praise', async ({
  family,
  openParentDevice,
  openChildDevice,
}) => {
  const childPage = await openChildDevice(family);
  const parentPage = await openParentDevice(family);
  await openChildDetail(parentPage, 'Give bonus tokens');

  await getField(parentPage, 'Tokens').fill('15');
  await getField(parentPage, 'What’s it for?').fill('So kind to Gran');
  await getButton(parentPage, 'Give bonus').click();

  await dismissCelebration(childPage, 'So kind to Gran');
  await expect(getText(childPage, /^15 tokens/)).toBeVisible();
});
