import { getDate } from './support/family';
import { expect, getButton, getField, getText, openTab, test } from './support/fixtures';
import { expectLoadedImage, listMediaFiles } from './support/media';
import { addMemory, createMemory, deleteMemory, listMemories } from './support/memories';
import { runSql } from './support/server';

test('a photo shows as pending until a parent approves it', async ({
  family,
  openChildDevice,
  openParentDevice,
}) => {
  const childPage = await openChildDevice(family);
  const parentPage = await openParentDevice(family);

  await addMemory(childPage, 'Biscuit in the snow', { hasPhoto: true });
  await openTab(parentPage, 'Approvals');
  await expectLoadedImage(parentPage, 'Memory Jar photo');
  await expect(getText(parentPage, 'Biscuit')).toHaveCount(0);
  await expect(getText(childPage, 'Photo waiting for approval')).toBeVisible();
  await expect(childPage.getByRole('img', { name: 'Your photo' })).toHaveCount(0);

  await getButton(parentPage, /^Approve: Memory Jar photo/).click();

  await expectLoadedImage(childPage, 'Your photo');
  await expect(getText(childPage, 'Photo waiting for approval')).toHaveCount(0);
});

test('a rejected photo is deleted and the text stays', async ({ family, openChildDevice }) => {
  const [child] = family.children;
  const page = await openChildDevice(family);
  await addMemory(page, 'Our front door', { hasPhoto: true });
  await expect.poll(() => listMemories(child)).toHaveLength(1);
  const [{ id }] = await listMemories(child);
  expect(listMediaFiles(child)).toHaveLength(2);

  await family.api.post(`/memories/${id}/photo/reject`, { note: 'It shows our address' });

  await getText(page, 'Our front door').click();
  await expect(getText(page, 'This photo wasn’t kept')).toBeVisible();
  await expect(getText(page, 'It shows our address')).toBeVisible();
  await expect.poll(() => listMediaFiles(child)).toEqual([]);
});

test('a child deletes an entry', async ({ family, openChildDevice }) => {
  await createMemory(family.children[0], 'My warm bed');
  const page = await openChildDevice(family);
  await openTab(page, 'Jar');

  await deleteMemory(page, 'My warm bed');

  await expect(getText(page, 'Start your jar')).toBeVisible();
  await expect.poll(() => listMemories(family.children[0])).toEqual([]);
});

test('picking again shows another entry', async ({ family, openChildDevice }) => {
  for (const text of ['Entry A', 'Entry B']) await createMemory(family.children[0], text);
  const page = await openChildDevice(family);
  await openTab(page, 'Jar');
  await getButton(page, 'Pick one for me').click();
  const pickedText = page.getByRole('dialog').getByText(/^Entry/);
  const firstText = await pickedText.textContent();

  await getButton(page, 'Pick another').click();

  await expect(pickedText).toHaveText(firstText === 'Entry A' ? 'Entry B' : 'Entry A');
});

test('leaving a started entry asks first', async ({ family, openChildDevice }) => {
  const page = await openChildDevice(family);
  await openTab(page, 'Jar');
  await getButton(page, 'Add a memory').click();
  await getField(page, 'What are you thankful for?').fill('Half a thought');

  await getButton(page, 'Back').click();

  await expect(getText(page, 'Leave without saving?')).toBeVisible();
});

test('a jar of 2,000 entries renders only those near the viewport', async ({
  family,
  openChildDevice,
}) => {
  await runSql(
    `INSERT INTO memory_entry (id, child_id, kind, text, date, created_at)
     SELECT gen_random_uuid(), :childId, 'moment', 'Entry ' || number, :date,
            now() - number * interval '1 second'
     FROM generate_series(1, 2000) AS number`,
    { childId: family.children[0].id, date: getDate() },
  );
  const page = await openChildDevice(family);
  await openTab(page, 'Jar');
  await expect(getText(page, '2,000 good things')).toBeVisible();
  const entries = page.getByText(/^Entry \d+$/);
  await page.mouse.move(195, 500);

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    const texts = await entries.allTextContents();
    expect(Math.max(...texts.map((text) => Number(text.split(' ')[1])))).toBeGreaterThan(200);
  }).toPass({ intervals: [100], timeout: 60_000 });

  expect(await entries.count()).toBeLessThan(60);
});
