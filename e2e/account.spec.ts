import { readFileSync } from 'node:fs';

import { strFromU8, unzipSync } from 'fflate';

import { createEmailAddress, createFamily, MAYA, PASSWORD, THEO } from './support/family';
import {
  enterPairingCode,
  expect,
  getButton,
  getField,
  getText,
  openTab,
  signIn,
  test,
  typeDigits,
} from './support/fixtures';
import { receiveEmailedCode } from './support/server';
import {
  confirmWithPassword,
  openSetting,
  openSignIn,
  readResetCode,
  submitInvitation,
} from './support/settings';

const NEW_PASSWORD = 'a brand new password';

const getHomeTab = (page) => page.getByRole('tab', { name: 'Home' });
const readStorage = (page) =>
  page.evaluate(() => JSON.stringify({ ...localStorage, ...sessionStorage }));

test('a parent changes the pocket money settings', async ({ family, openParentDevice }) => {
  const page = await openParentDevice(family);
  await openSetting(page, 'Pocket money');
  await getField(page, 'Tokens').fill('20');
  await getButton(page, 'Save').click();

  await expect(getText(page, /20 tokens = £1.00 · every/)).toBeVisible();
});

test('a parent adds a child, then renames them', async ({ family, openParentDevice }) => {
  const page = await openParentDevice(family);
  await openSetting(page, 'Add a child');
  await getField(page, 'First name').fill('Zoe');
  await getField(page, '4-digit PIN').fill('1357');
  await getButton(page, 'Add child').click();
  await getButton(page, /^Zoe.*Born/).click();
  await getField(page, 'First name').fill('Zoë');
  await getButton(page, 'Save').click();

  await expect(getButton(page, /^Zoë.*Born/)).toBeVisible();
});

test('a parent turns Compass off for a child', async ({ family, openParentDevice }) => {
  const page = await openParentDevice(family);
  await openSetting(page, 'Maya.*Born');
  await page.getByRole('switch', { name: 'Compass' }).click();
  await getButton(page, 'Back').click();

  await expect(getText(page, 'Compass off')).toBeVisible();
});

test('a reset PIN locks the child’s device until it is typed', async ({
  family,
  openParentDevice,
  openChildDevice,
}) => {
  const childPage = await openChildDevice(family);
  const page = await openParentDevice(family);
  await openSetting(page, 'Maya.*Born');
  await getButton(page, 'Reset PIN').click();
  await getField(page, '4-digit PIN').fill('9075');
  await getButton(page, 'Save new PIN').click();

  await expect(getText(childPage, 'Who’s here?')).toBeVisible();
  await getButton(childPage, 'Maya').click();
  await typeDigits(childPage, '9075');
  await expect(childPage.getByRole('tab', { name: 'Today' })).toBeVisible();
});

test('a removed device forgets the child', async ({
  family,
  openParentDevice,
  openChildDevice,
}) => {
  const childPage = await openChildDevice(family);
  const page = await openParentDevice(family);
  await openSetting(page, 'Devices');
  await getButton(page, 'Remove Maya from Browser').click();
  await getButton(page, 'Remove device').click();

  await expect(getButton(childPage, 'I’m a kid with a code')).toBeVisible();
  await expect(getButton(page, 'Remove Maya from Browser')).toBeHidden();
});

test('a tablet handed to a child keeps no parent data', async ({ family, openParentDevice }) => {
  const page = await openParentDevice(family);
  await expect.poll(() => readStorage(page)).toContain(family.email);
  await openSetting(page, 'Sign out');
  await getButton(page, 'Sign out of this device').click();
  const { code } = await family.api.post('/pair/code', { childId: family.children[0].id });
  await getButton(page, 'I’m a kid with a code').click();
  await enterPairingCode(page, code);
  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();

  const [parent] = (await family.api.get('/session')).parents;
  expect(await readStorage(page)).not.toMatch(
    new RegExp(`${family.email}|profile[^"]*${parent.id}`),
  );
});

test('a changed password signs out the other device', async ({ family, openParentDevice }) => {
  const otherPage = await openParentDevice(family);
  const page = await openParentDevice(family);
  await openSetting(page, 'Change password');
  await getField(page, 'Current password').fill(PASSWORD);
  await getField(page, 'New password').fill(NEW_PASSWORD);
  await getButton(page, 'Save').click();

  await signIn(otherPage, family.email, NEW_PASSWORD);
  await expect(getHomeTab(otherPage)).toBeVisible();
});

test('a parent resets a forgotten password', async ({ family, openDevice }) => {
  const page = await openDevice();
  await openSignIn(page);
  await getButton(page, 'Forgot password?').click();
  await expect(getButton(page, 'Email me a code')).toBeVisible();
  await getField(page, 'Email').fill(family.email);
  await getButton(page, 'Email me a code').click();
  await getField(page, 'Code').fill(await readResetCode(family.email));
  await getField(page, 'New password').fill(NEW_PASSWORD);
  await getButton(page, 'Save and sign in').click();

  await expect(getHomeTab(page)).toBeVisible();
});

test('a co-parent is invited, joins and is removed', async ({
  family,
  openParentDevice,
  openDevice,
}) => {
  const email = createEmailAddress();
  const page = await openParentDevice(family);
  await openSetting(page, 'Parents');
  await getButton(page, 'Invite a co-parent').click();
  await getField(page, 'Email').fill(email);
  const code = await receiveEmailedCode(email, () => getButton(page, 'Send invitation').click());

  const coparentPage = await openDevice();
  await submitInvitation(coparentPage, email, code);
  await expect(getHomeTab(coparentPage)).toBeVisible();

  await getButton(page, 'Remove Ben').click();
  await confirmWithPassword(page, 'Remove co-parent');
  await expect(getButton(coparentPage, 'I’m a parent')).toBeVisible();
});

test('withdrawing consent signs the child out', async ({
  family,
  openParentDevice,
  openChildDevice,
}) => {
  const childPage = await openChildDevice(family);
  const page = await openParentDevice(family);
  await openSetting(page, 'Privacy and data');
  await getButton(page, 'Withdraw consent').click();
  await getButton(page, 'Withdraw and sign them out').click();

  await expect(getText(page, 'No consent')).toBeVisible();
  await expect(getText(childPage, 'Who’s here?')).toBeVisible();
});

test('an export is one archive, and the child is told', async ({
  family,
  openParentDevice,
  openChildDevice,
}) => {
  const childPage = await openChildDevice(family);
  const page = await openParentDevice(family);
  await openSetting(page, 'Privacy and data');
  await getButton(page, 'Export Maya’s data').click();
  const download = page.waitForEvent('download');
  await confirmWithPassword(page, 'Export and share');

  const files = unzipSync(readFileSync(await (await download).path()));
  expect(JSON.parse(strFromU8(files['data/child.json']))).toMatchObject([{ name: 'Maya' }]);
  await expect(getText(childPage, 'Ada saved a copy')).toBeVisible();
  await getButton(childPage, 'OK').click();
  await expect(getText(childPage, 'Ada saved a copy')).toBeHidden();
});

test('deleting a child clears their device and keeps the sibling', async ({
  openParentDevice,
  openChildDevice,
}) => {
  const family = await createFamily({ children: [MAYA, THEO] });
  const childPage = await openChildDevice(family);
  const page = await openParentDevice(family);
  await openSetting(page, 'Privacy and data');
  await getButton(page, 'Delete Maya’s profile').click();
  await confirmWithPassword(page, 'Delete for good');

  await expect(getButton(childPage, 'I’m a kid with a code')).toBeVisible();
  await expect.poll(() => readStorage(childPage)).not.toContain('Maya');
  await expect(getButton(page, /^Export/)).toHaveAccessibleName('Export Theo’s data');
});

test('deleting the family ends the account', async ({ family, openParentDevice }) => {
  const page = await openParentDevice(family);
  await openSetting(page, 'Privacy and data');
  await getButton(page, 'Delete family').click();
  await confirmWithPassword(page, 'Delete for good');

  await signIn(page, family.email);
  await expect(getText(page, 'don’t match')).toBeVisible();
});

test('the app contacts only its own server', async ({ family, openDevice }) => {
  const page = await openDevice();
  const hostnames = new Set();
  page.on(
    'request',
    (request) => request.url().startsWith('http') && hostnames.add(new URL(request.url()).hostname),
  );
  await page.reload();
  await signIn(page, family.email);
  for (const tab of ['Approvals', 'Chores', 'Wellbeing', 'Settings']) await openTab(page, tab);
  await expect(getText(page, 'Free trial')).toBeVisible();

  expect([...hostnames]).toEqual([new URL(page.url()).hostname]);
});

const listDeviceNames = async (family) =>
  (await family.api.get('/devices')).devices.map(({ name }) => name);

test('an offline sign-out clears the device and reaches the server later', async ({
  family,
  openParentDevice,
}) => {
  const page = await openParentDevice(family);
  await openSetting(page, 'Sign out');
  await page.context().setOffline(true);

  await getButton(page, 'Sign out of this device').click();
  await expect(getButton(page, 'I’m a parent')).toBeVisible();
  await expect.poll(() => readStorage(page)).not.toContain(family.email);
  await page.context().setOffline(false);

  await expect.poll(() => listDeviceNames(family)).not.toContain('Browser');
});

test('a phone that is paired twice is listed once', async ({ family, openChildDevice }) => {
  const page = await openChildDevice(family);
  const expectedNames = await listDeviceNames(family);
  const { code } = await family.api.post('/pair/code', { childId: family.children[0].id });
  await page.reload();

  await getButton(page, 'Add a kid with a code').click();
  await enterPairingCode(page, code);
  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();

  await expect.poll(() => listDeviceNames(family)).toEqual(expectedNames);
});
