import { createChore } from './support/chores';
import { expect, getButton, getText, openTab, test } from './support/fixtures';
import { denyCamera, expectLoadedImage, listMediaFiles, takePhoto } from './support/media';
import { countQueuedData, matchApiPath } from './support/offline';

const TITLE = 'Tidy your room';

async function openPhotoChore(family, openChildDevice) {
  await createChore(family, { title: TITLE, isPhotoRequired: true });
  const page = await openChildDevice(family);
  await getButton(page, `Done: ${TITLE}`).click();
  return page;
}

async function submitPhoto(page) {
  await takePhoto(page);
  await getButton(page, 'Done').click();
}

async function waitForCompletion(family) {
  const listCompletions = async () => (await family.api.get('/approvals')).completions;
  await expect.poll(listCompletions).toHaveLength(1);
  return (await listCompletions())[0];
}

test('a parent views a chore photo full screen, and approval shows it to the child', async ({
  family,
  openChildDevice,
  openParentDevice,
}) => {
  const childPage = await openPhotoChore(family, openChildDevice);
  await expect(getButton(childPage, 'Done')).toBeDisabled();
  await submitPhoto(childPage);
  await expect(getText(childPage, 'Photo waiting for approval')).toBeVisible();

  const parentPage = await openParentDevice(family);
  await openTab(parentPage, 'Approvals');
  await getButton(parentPage, /^View full screen/).click();
  await expectLoadedImage(parentPage.getByRole('dialog'), new RegExp(TITLE));
  await getButton(parentPage, 'Close').click();
  await getButton(parentPage, `Approve: ${TITLE}`).click();

  await expectLoadedImage(childPage, new RegExp(TITLE));
});

test('a retake replaces the photo', async ({ family, openChildDevice }) => {
  const page = await openPhotoChore(family, openChildDevice);
  const preview = page.getByRole('img', { name: 'Your new photo' }).last();
  await takePhoto(page);
  const firstSource = await preview.getAttribute('src');

  await takePhoto(page, 'Retake');

  await expect(preview).not.toHaveAttribute('src', firstSource);
});

test('a denied camera blocks submission and says how to enable it', async ({
  family,
  openChildDevice,
}) => {
  const page = await openPhotoChore(family, openChildDevice);
  await denyCamera(page);

  await getButton(page, 'Take a photo').click();

  await expect(getText(page, 'choose Pennyglow and turn on Camera')).toBeVisible();
  await expect(getButton(page, 'Done')).toBeDisabled();
});

test('a failed upload stays queued until it succeeds', async ({ family, openChildDevice }) => {
  const page = await openPhotoChore(family, openChildDevice);
  await page.route(matchApiPath('/media'), (route) => route.abort());
  const failedRequest = page.waitForEvent('requestfailed', (request) =>
    request.url().endsWith('/media'),
  );
  await submitPhoto(page);
  await failedRequest;
  expect(await countQueuedData(page)).toEqual({ itemCount: 1, photoCount: 1 });

  await page.unrouteAll();

  expect((await waitForCompletion(family)).photoId).not.toBeNull();
});

test('rejecting a chore deletes its photo', async ({ family, openChildDevice }) => {
  await submitPhoto(await openPhotoChore(family, openChildDevice));
  const { id } = await waitForCompletion(family);
  expect(listMediaFiles(family.children[0])).toHaveLength(2);

  await family.api.post(`/completions/${id}/reject`, {});

  await expect.poll(() => listMediaFiles(family.children[0])).toEqual([]);
});
