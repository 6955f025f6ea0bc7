import { runPayday } from '../support/bank';
import { createBusiness, requestBooking } from '../support/business';
import { createChore, getApprovalCard, submitCompletion } from '../support/chores';
import { createFamily, getWeekday, MAYA, THEO } from '../support/family';
import { expect, getButton, getField, getText, openTab, test } from '../support/fixtures';
import { expectLoadedImage, takePhoto } from '../support/media';
import { captureLoadingAndError, captureScreen } from '../support/screenshots';
import { lapseFamily } from '../support/server';

const LONG_TITLE = 'Sort the recycling and rinse every single jar before it goes';

test('a parent has nothing to decide', async ({ family, openParentDevice }) => {
  const page = await openParentDevice(family);
  await captureLoadingAndError(page, 'approvals/queue', /^\/approvals$/, () =>
    openTab(page, 'Approvals'),
  );
  await expect(getText(page, 'All caught up')).toBeVisible();
  await captureScreen(page, 'approvals/queue-empty');
  await captureLoadingAndError(page, 'approvals/recent', /^\/decisions$/, () =>
    getButton(page, 'Recent').click(),
  );
  await expect(getText(page, 'No decisions yet')).toBeVisible();
  await captureScreen(page, 'approvals/recent-empty');
});

test('a parent decides', async ({ openParentDevice, openChildDevice }) => {
  const family = await createFamily({ children: [MAYA, THEO] });
  const [maya, theo] = family.children;
  await createChore(family, { isPhotoRequired: true });
  const childPage = await openChildDevice(family);
  await getButton(childPage, 'Done: Make your bed').click();
  await takePhoto(childPage);
  await getButton(childPage, 'Done').click();
  await expect(getText(childPage, /^Waiting for approval/)).toBeVisible();
  await submitCompletion(maya, await createChore(family, { title: 'Feed Biscuit', tokens: 10 }));
  const fields = { title: LONG_TITLE, tokens: 500, childIds: [theo.id] };
  await submitCompletion(theo, await createChore(family, fields));
  await createBusiness(family);
  await requestBooking(maya);

  const page = await openParentDevice(family);
  await openTab(page, 'Approvals');
  await expectLoadedImage(page, 'Photo of Make your bed');
  await captureScreen(page, 'approvals/queue');
  await getButton(page, `Reject: ${LONG_TITLE}`).click();
  await getField(page, 'Note (optional)').fill('The jars are still by the sink');
  await captureScreen(page, 'approvals/reject');
  await getButton(page, 'Reject').click();
  await getButton(page, 'Add praise: Feed Biscuit').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'approvals/praise');
  await getButton(page, 'Approve').click();
  await expect(getApprovalCard(page, 'Feed Biscuit')).toBeHidden();
  await getButton(page, 'Recent').click();
  await expect(getButton(page, 'Undo: Feed Biscuit')).toBeVisible();
  await captureScreen(page, 'approvals/recent');
  await getButton(page, 'Back').click();

  await page.context().setOffline(true);
  await expect(getButton(page, 'Approve: Make your bed')).toBeDisabled();
  await captureScreen(page, 'approvals/queue-offline');
  await page.context().setOffline(false);
  await lapseFamily(family);
  await page.reload();
  await openTab(page, 'Approvals');
  await expect(getButton(page, 'Approve: Make your bed')).toBeDisabled();
  await captureScreen(page, 'approvals/queue-lapsed');
});

test('a parent clears the queue on Payday', async ({ openParentDevice }) => {
  const family = await createFamily({ settings: { paydayWeekday: getWeekday() } });
  await submitCompletion(family.children[0], await createChore(family));
  const page = await openParentDevice(family);
  await openTab(page, 'Approvals');
  await getButton(page, 'Approve: Make your bed').click();
  await expect(getText(page, 'All caught up')).toBeVisible();
  await captureScreen(page, 'approvals/queue-empty-gold');
  await runPayday(family);
  await getButton(page, 'Recent').click();
  await expect(getText(page, /^Paid$/)).toBeVisible();
  await page.context().setOffline(true);
  await captureScreen(page, 'approvals/recent-paid-offline');
});
