import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { strFromU8, unzipSync } from 'fflate';

import { PASSWORD } from './support/family';
import { expect, getButton, getField, getText, openTab, test } from './support/fixtures';
import { addMemory, createMemory, listMemories } from './support/memories';
import {
  confirmRecoveryCode,
  decryptWithPython,
  dumpDatabase,
  enablePrivateMode,
  openPrivateMode,
  showToCamera,
  typeFamilyKey,
} from './support/privateMode';
import { listEmails, listPushes, readServerLog, runSql } from './support/server';
import { confirmWithPassword, openPairing } from './support/settings';

const TEXT = 'Gran taught me to make crêpes';

async function sendUrgentMessage(page, marker: string) {
  await openTab(page, 'Compass');
  await getField(page, 'Message to Compass').fill(
    `some big kids at school said they will beat me up tomorrow and im scared ${marker}`,
  );
  await getButton(page, 'Send').click();
  await expect(getText(page, marker)).toBeVisible();
}

async function waitForAlerts(family, expectedCount: number) {
  await expect
    .poll(async () => (await family.api.get('/home/parent')).alerts.totalCount)
    .toBe(expectedCount);
}

function readDeviceStorage(page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

test('the server holds only ciphertext, which an independent implementation decrypts', async ({
  family,
  openParentDevice,
  openChildDevice,
}) => {
  const code = await enablePrivateMode(await openParentDevice(family));
  const childPage = await openChildDevice(family);
  await typeFamilyKey(childPage, code.toLowerCase());

  await addMemory(childPage, TEXT);

  await expect(getText(childPage, TEXT)).toBeVisible();
  await expect.poll(() => listMemories(family.children[0])).toHaveLength(1);
  const [row] = await runSql(
    'SELECT id, text, sealed_text FROM memory_entry WHERE child_id = :id',
    { id: family.children[0].id },
  );
  expect(row.text).toBeNull();
  expect(decryptWithPython(code, row.id, row.sealed_text)).toBe(TEXT);
});

test('text from before and after enabling is stored nowhere, yet the parent sees the excerpt', async ({
  family,
  openParentDevice,
  openChildDevice,
}) => {
  const marker = `zq${randomUUID().replace(/[^a-f]/g, '')}xv`;
  await family.children[0].api.put('/compass/agreement');
  const [parentPage, childPage] = [await openParentDevice(family), await openChildDevice(family)];
  await addMemory(childPage, `Before ${marker}`);
  await sendUrgentMessage(childPage, `${marker}one`);
  await waitForAlerts(family, 1);
  await parentPage.reload();
  const code = await enablePrivateMode(parentPage);
  await openTab(childPage, 'Jar');
  await typeFamilyKey(childPage, code);

  await addMemory(childPage, `After ${marker}`);
  await sendUrgentMessage(childPage, `${marker}two`);
  await waitForAlerts(family, 2);

  await parentPage.reload();
  await openTab(parentPage, 'Wellbeing');
  await expect(getText(parentPage, `${marker}one`)).toBeVisible();
  await expect(getText(parentPage, `${marker}two`)).toBeVisible();
  const sentMessages = JSON.stringify([listEmails(family.email), listPushes()]);
  expect(
    [await dumpDatabase(), readServerLog(), sentMessages].map((text) => text.includes(marker)),
  ).toEqual([false, false, false]);
  await expect.poll(() => readDeviceStorage(childPage)).not.toContain(marker);
  await expect.poll(() => readDeviceStorage(parentPage)).not.toContain(marker);
});

test('a device without the key shows entries as locked', async ({
  family,
  openParentDevice,
  openChildDevice,
}) => {
  await createMemory(family.children[0], TEXT);
  await enablePrivateMode(await openParentDevice(family));
  const childPage = await openChildDevice(family);

  await getButton(childPage, 'Not now').click();
  await openTab(childPage, 'Jar');

  await expect(getText(childPage, /^Locked$/)).toBeVisible();
  await expect(getText(childPage, TEXT)).toHaveCount(0);
});

test('pairing offers the key as a QR code that the other device scans', async ({
  family,
  openParentDevice,
  openChildDevice,
}) => {
  await createMemory(family.children[0], TEXT);
  const parentPage = await openParentDevice(family);
  await enablePrivateMode(parentPage);
  await getButton(parentPage, 'Back').click();
  await openPairing(parentPage, 'Maya');
  await expect(parentPage.getByTestId('pairing-code')).toBeVisible();
  const childPage = await openChildDevice(family);

  await showToCamera(
    childPage,
    await parentPage
      .getByRole('img', { name: 'QR code of the family key' })
      .screenshot({ animations: 'disabled' }),
  );
  await getButton(childPage, 'Add the family key').click();
  await getButton(childPage, 'Scan the key').click();
  await getButton(childPage, 'Take the photo').click();

  await openTab(childPage, 'Jar');
  await expect(getText(childPage, TEXT)).toBeVisible();
});

test('a mistyped code is refused before use', async ({
  family,
  openParentDevice,
  openChildDevice,
}) => {
  const code = await enablePrivateMode(await openParentDevice(family));
  const childPage = await openChildDevice(family);

  await typeFamilyKey(childPage, (code[0] === 'A' ? 'B' : 'A') + code.slice(1));

  await expect(getText(childPage, 'missing or mistyped')).toBeVisible();
});

test('interrupted encryption resumes when the app reopens', async ({
  family,
  openParentDevice,
}) => {
  for (let index = 0; index < 45; index += 1)
    await createMemory(family.children[0], `Entry ${index}`);
  const page = await openParentDevice(family);
  await page.route('**/private-mode/sealed', (route) => route.abort());
  await openPrivateMode(page);
  await getButton(page, 'Turn on Private Mode').click();
  await confirmRecoveryCode(page);
  await getButton(page, 'Turn on Private Mode').click();
  await expect(getText(page, '45 earlier entries are left')).toBeVisible();

  await page.unroute('**/private-mode/sealed');
  await page.reload();

  await expect.poll(() => family.api.get('/private-mode')).toEqual({ plaintextCount: 0 });
});

test('turning off needs the password', async ({ family, openParentDevice }) => {
  const page = await openParentDevice(family);
  await enablePrivateMode(page);
  await getButton(page, 'Turn off Private Mode').click();
  await confirmWithPassword(page, 'Turn off', 'not the password');
  await expect(getText(page, 'That isn’t your password')).toBeVisible();

  await confirmWithPassword(page, 'Turn off');

  await expect(page.getByTestId('private-mode-status')).toContainText(/^Off/);
});

test('a parent who lost the key starts a new one', async ({ family, openParentDevice }) => {
  await family.api.post('/private-mode/enable', { keyId: '0a0b0c0d' });
  const page = await openParentDevice(family);
  await getButton(page, 'Not now').click();
  await openPrivateMode(page);

  await getButton(page, 'Lost the key? Start a new one').click();
  await confirmRecoveryCode(page);
  await getField(page, 'Password').fill(PASSWORD);
  await getButton(page, 'Start a new key').click();

  await expect(getButton(page, 'Share the family key')).toBeVisible();
});

test('the export is decrypted on the device', async ({ family, openParentDevice }) => {
  await createMemory(family.children[0], TEXT);
  const page = await openParentDevice(family);
  await enablePrivateMode(page);
  await getButton(page, 'Back').click();
  await getButton(page, /^Privacy and data/).click();
  await getButton(page, 'Export Maya’s data').click();
  const download = page.waitForEvent('download');

  await confirmWithPassword(page, 'Export and share');

  const files = unzipSync(readFileSync(await (await download).path()));
  expect(JSON.parse(strFromU8(files['data/memory_entry.json']))).toMatchObject([{ text: TEXT }]);
});
