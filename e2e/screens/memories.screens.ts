import { markCelebrationsSeen } from '../support/celebrations';
import { getDate } from '../support/family';
import { expect, getButton, getField, getText, openTab, test } from '../support/fixtures';
import { denyCamera, expectLoadedImage, pressShutter } from '../support/media';
import { addMemory, createMemory, listMemories } from '../support/memories';
import { captureLoadingAndError, captureScreen } from '../support/screenshots';
import { runSql } from '../support/server';

const LONG_TEXT = 'We went all the way to the seaside and built an enormous sandcastle. '.repeat(7);

async function closeDialog(page) {
  await getButton(page, 'Close').last().click();
}

async function waitForToastToClose(page) {
  await expect(getText(page, 'It’s in your jar!')).toBeHidden();
}

test('a child adds a first memory', async ({ family, openChildDevice }) => {
  const page = await openChildDevice(family);
  await captureLoadingAndError(page, 'memories/jar', /^\/memories$/, () => openTab(page, 'Jar'));
  await expect(getText(page, 'Start your jar')).toBeVisible();
  await captureScreen(page, 'memories/jar-empty');
  await getButton(page, 'Add a memory').click();
  await captureScreen(page, 'memories/new');
  await getButton(page, 'Put it in the jar').click();
  await getButton(page, 'Stuck? Get an idea').click();
  await captureScreen(page, 'memories/new-invalid');
  await getField(page, 'What are you thankful for?').fill('Biscuit in the snow');
  await getButton(page, 'Add a photo').click();
  await expect(getButton(page, 'Take the photo')).toBeEnabled();
  await captureScreen(page, 'media/camera');
  await pressShutter(page);
  await captureScreen(page, 'memories/new-photo');
  await getButton(page, 'Remove photo').click();
  await denyCamera(page);
  await getButton(page, 'Add a photo').click();
  await expect(getText(page, 'The camera is turned off')).toBeVisible();
  await captureScreen(page, 'media/camera-denied');
});

test('a child browses the jar', async ({ family, openChildDevice, openParentDevice }) => {
  const [child] = family.children;
  await createMemory(child, 'Theo shared some sweets', { date: getDate(-9) });
  await createMemory(child, LONG_TEXT, { kind: 'moment', date: getDate(-8) });
  await createMemory(child, 'My warm bed when it rains', { date: getDate(-3) });
  await createMemory(child, 'I scored my first goal!', { kind: 'moment', date: getDate(-1) });
  await markCelebrationsSeen(child);
  const page = await openChildDevice(family);
  await addMemory(page, 'Biscuit in the snow', { hasPhoto: true });
  await addMemory(page, 'Gran taught me to make pancakes');
  await waitForToastToClose(page);
  await captureScreen(page, 'memories/jar');
  await getText(page, 'We went all the way').click();
  await captureScreen(page, 'memories/detail-long');
  await getButton(page, 'Delete this memory').click();
  await captureScreen(page, 'memories/delete');
  await getButton(page, 'Keep it').click();
  await closeDialog(page);
  await getButton(page, 'Pick one for me').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'memories/picked');
  await closeDialog(page);

  const parentPage = await openParentDevice(family);
  await openTab(parentPage, 'Approvals');
  await expectLoadedImage(parentPage, 'Memory Jar photo');
  await captureScreen(parentPage, 'memories/approval');
  await getButton(parentPage, /^View full screen/).click();
  await expectLoadedImage(parentPage, 'Memory Jar photo');
  await captureScreen(parentPage, 'media/full-screen');

  const { id } = (await listMemories(child)).find(({ photo }) => photo);
  await family.api.post(`/memories/${id}/photo/approve`, { note: 'Lovely!' });
  await expectLoadedImage(page, 'Your photo');
  await captureScreen(page, 'memories/jar-approved');
  await getText(page, 'Biscuit in the snow').click();
  await expectLoadedImage(page, 'Your photo');
  await captureScreen(page, 'memories/detail-photo');
});

test('the jar is offline, lapsed and locked', async ({ family, openChildDevice }) => {
  const [child] = family.children;
  await createMemory(child, null, { sealedText: `pg1.00000000.${'A'.repeat(60)}` });
  const page = await openChildDevice(family);
  await openTab(page, 'Jar');
  await expect(getText(page, /^Locked$/)).toBeVisible();
  await page.context().setOffline(true);
  await addMemory(page, 'Singing in the car');
  await waitForToastToClose(page);
  await captureScreen(page, 'memories/jar-offline');
  await getText(page, 'Singing in the car').click();
  await captureScreen(page, 'memories/detail-queued');
  await closeDialog(page);

  await runSql(`UPDATE family SET trial_ends_at = now() - interval '2 days' WHERE id = :id`, {
    id: family.id,
  });
  await page.context().setOffline(false);
  await expect(getText(page, 'Not sent')).toBeVisible();
  await captureScreen(page, 'memories/jar-lapsed');
  await getText(page, 'Singing in the car').click();
  await captureScreen(page, 'memories/detail-refused');
  await closeDialog(page);

  await page.context().setOffline(true);
  await runSql(
    `UPDATE family SET trial_ends_at = now() + interval '2 days', private_mode = true,
     private_key_id = '00000000' WHERE id = :id`,
    { id: family.id },
  );
  await page.context().setOffline(false);
  await expect(getText(page, 'Your jar is locked here')).toBeVisible();
  await captureScreen(page, 'memories/jar-locked');
});
