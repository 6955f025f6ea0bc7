import { markCelebrationsSeen } from '../support/celebrations';
import {
  approveCompletion,
  backdateChore,
  createChore,
  getChoreRow,
  openChoreDetail,
  rejectCompletion,
  submitCompletion,
} from '../support/chores';
import { createFamily, getDate, getWeekday, MAYA, THEO } from '../support/family';
import { expect, getButton, getField, getText, openTab, test } from '../support/fixtures';
import { openChildDetail } from '../support/home';
import { takePhoto } from '../support/media';
import { captureLoadingAndError, captureScreen } from '../support/screenshots';
import { lapseFamily } from '../support/server';

const LONG_TITLE = 'Empty the dishwasher and put everything back where it lives';

async function captureDetail(page, title: string, name: string) {
  await openChoreDetail(page, title);
  await captureScreen(page, `chores/detail-${name}`);
  await getButton(page, 'Back').click();
}

test('a parent creates the first chore', async ({ openParentDevice }) => {
  const family = await createFamily({ children: [MAYA, THEO] });
  const page = await openParentDevice(family);
  await captureLoadingAndError(page, 'chores/list', /^\/chores$/, () => openTab(page, 'Chores'));
  await expect(getText(page, 'No chores yet')).toBeVisible();
  await captureScreen(page, 'chores/list-empty');
  await getButton(page, 'Add a chore').click();
  await captureScreen(page, 'chores/editor-new');
  await getField(page, 'Tokens').fill('900');
  await getButton(page, 'Save chore').click();
  await captureScreen(page, 'chores/editor-invalid');
  await getButton(page, 'Make your bed').click();
  await getButton(page, 'More options').click();
  await page.getByRole('radio', { name: 'Every second week' }).click();
  await page.getByRole('radio', { name: 'Take turns' }).click();
  await captureScreen(page, 'chores/editor-more-options');
  await page.getByRole('radio', { name: 'Basket' }).click();
  await captureScreen(page, 'chores/editor-icons');
});

test('a parent manages chores', async ({ openParentDevice }) => {
  const family = await createFamily({ children: [MAYA, THEO] });
  const childIds = family.children.map(({ id }) => id);
  const bedChore = await createChore(family, { childIds, timeOfDay: 'morning' });
  await submitCompletion(family.children[0], bedChore);
  await createChore(family, { title: LONG_TITLE, icon: 'dishes', childIds, sharing: 'rotation' });
  await createChore(family, {
    title: 'Wash the car',
    icon: 'car',
    tokens: 500,
    childIds,
    recurrence: 'weekly',
    weekdays: [getWeekday(1), getWeekday(3)],
    sharing: 'first_come',
    isPhotoRequired: true,
  });
  const page = await openParentDevice(family);
  await openTab(page, 'Chores');
  await expect(getText(page, 'Other days')).toBeVisible();
  await captureScreen(page, 'chores/list');
  await getButton(page, /^Wash the car/).click();
  await captureScreen(page, 'chores/editor-edit');
  await getButton(page, 'Delete chore').click();
  await captureScreen(page, 'chores/editor-delete');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Back').click();

  await captureLoadingAndError(page, 'chores/mark-done', /occurrences$/, () =>
    openChildDetail(page, 'Mark a chore done'),
  );
  await expect(getButton(page, `Done: ${LONG_TITLE}`)).toBeVisible();
  await captureScreen(page, 'chores/mark-done');
  await page.getByRole('radio', { name: 'Yesterday' }).click();
  await captureScreen(page, 'chores/mark-done-empty');
  await getButton(page, 'Back').click();
  await getButton(page, /^Give bonus tokens/).click();
  await captureScreen(page, 'chores/bonus');

  await page.context().setOffline(true);
  await captureScreen(page, 'chores/bonus-offline');
  await page.context().setOffline(false);
  await lapseFamily(family);
  await page.reload();
  await openTab(page, 'Chores');
  await expect(getButton(page, 'Add a chore')).toBeDisabled();
  await captureScreen(page, 'chores/list-lapsed');
  await openChildDetail(page, 'Mark a chore done');
  await expect(getButton(page, `Done: ${LONG_TITLE}`)).toBeDisabled();
  await captureScreen(page, 'chores/mark-done-lapsed');
});

test('a child works through the day', async ({ openChildDevice }) => {
  const family = await createFamily({ children: [MAYA, THEO] });
  const [maya, theo] = family.children;
  const addChore = (title, icon, timeOfDay, fields = {}) =>
    createChore(family, { title, icon, timeOfDay, ...fields });
  await addChore('Feed Biscuit', 'pet', 'morning', { tokens: 10 });
  const bedChore = await addChore('Make your bed', 'bed', 'morning');
  await backdateChore(bedChore, 1);
  await submitCompletion(maya, bedChore, { date: getDate(-1) });
  await submitCompletion(maya, bedChore);
  const readingChore = await addChore('Read for 20 minutes', 'book', 'afternoon');
  await approveCompletion(family, await submitCompletion(maya, readingChore), 'Lovely reading!');
  const dishesChore = await addChore(LONG_TITLE, 'dishes', 'evening');
  await rejectCompletion(family, await submitCompletion(maya, dishesChore), 'The cups are left');
  await addChore('Tidy your room', 'cleaning', 'any_time', { isPhotoRequired: true });
  const sharing = { sharing: 'first_come', childIds: [maya.id, theo.id] };
  await submitCompletion(theo, await addChore('Wash the car', 'car', 'any_time', sharing));
  const plantChore = await addChore('Water the plants', 'plant', 'any_time', sharing);
  await markCelebrationsSeen(maya);

  const page = await openChildDevice(family);
  await getChoreRow(page, 'Read for 20 minutes').scrollIntoViewIfNeeded();
  await captureScreen(page, 'chores/today');
  await getButton(page, '1 earlier chore is being checked').scrollIntoViewIfNeeded();
  await captureScreen(page, 'chores/today-end');
  await captureDetail(page, 'Feed Biscuit', 'open');
  await captureDetail(page, 'Make your bed', 'pending');
  await captureDetail(page, 'Read for 20 minutes', 'approved');
  await captureDetail(page, LONG_TITLE, 'rejected');
  await captureDetail(page, 'Wash the car', 'taken');
  await getButton(page, 'Done: Tidy your room').click();
  await captureScreen(page, 'chores/detail-photo');
  await takePhoto(page);
  await captureScreen(page, 'chores/detail-photo-taken');
  await getButton(page, 'Done').click();
  await expect(getText(page, /^Waiting for approval/)).toBeVisible();
  await expect(page.getByTestId('chore-done-celebration')).toBeHidden();
  await captureScreen(page, 'chores/detail-photo-pending');
  await getButton(page, 'I haven’t finished yet').click();
  await captureScreen(page, 'chores/detail-withdraw');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Back').click();

  await page.context().setOffline(true);
  await getButton(page, 'Done: Water the plants').click();
  await page.getByTestId('chore-done-celebration').click();
  await captureDetail(page, 'Water the plants', 'queued');
  await submitCompletion(theo, plantChore);
  await page.context().setOffline(false);
  await getButton(page, 'OK: Water the plants').scrollIntoViewIfNeeded();
  await captureScreen(page, 'chores/today-refused');
});

test('a chore is deleted while its detail is open', async ({ family, openChildDevice }) => {
  const chore = await createChore(family);
  const page = await openChildDevice(family);
  await openChoreDetail(page, 'Make your bed');
  await family.api.delete(`/chores/${chore.id}`);
  await expect(getText(page, 'Nothing to do here')).toBeVisible();
  await captureScreen(page, 'chores/detail-deleted');
});
