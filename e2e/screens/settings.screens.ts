import { API_URL } from '../support/environment';
import { createEmailAddress, createFamily, MAYA, PASSWORD } from '../support/family';
import { expect, getButton, getField, getText, openTab, test } from '../support/fixtures';
import { captureLoadingAndError, captureScreen } from '../support/screenshots';
import { lapseFamily, receiveEmailedCode } from '../support/server';
import {
  confirmWithPassword,
  openSetting,
  openSignIn,
  submitInvitation,
} from '../support/settings';

const LONG_NAMED_CHILD = { name: 'Maximiliana-Alexandra Beatrice', avatar: 'owl', age: 12 };

const goBack = (page) => getButton(page, 'Back').click();

test('a parent browses Settings', async ({ openParentDevice }) => {
  const family = await createFamily({ children: [MAYA, LONG_NAMED_CHILD] });
  const page = await openParentDevice(family);
  await openTab(page, 'Settings');
  await expect(getText(page, 'Free trial')).toBeVisible();
  await captureScreen(page, 'settings/settings');
  await getButton(page, 'Sign out').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings/settings-end');
  await getButton(page, 'Sign out').click();
  await captureScreen(page, 'settings/sign-out');
  await getButton(page, 'Cancel').click();

  for (const [rowTitle, name] of [
    ['The Okafors', 'family'],
    ['Pocket money', 'pocket-money'],
    ['Add a child', 'add-child'],
    ['Change password', 'change-password'],
  ]) {
    await openSetting(page, rowTitle);
    await captureScreen(page, `settings/${name}`);
    await goBack(page);
  }
  await openSetting(page, 'Maximiliana');
  await captureScreen(page, 'settings/edit-child');
  await getButton(page, 'Reset PIN').click();
  await captureScreen(page, 'settings/reset-pin');
});

test('a parent edits while offline, then while lapsed', async ({ family, openParentDevice }) => {
  const page = await openParentDevice(family);
  await openSetting(page, 'Ada');
  await captureScreen(page, 'settings/rename');
  await getButton(page, 'Close').click();
  await page.context().setOffline(true);
  await openSetting(page, 'Devices');
  await expect(getText(page, 'You’re offline')).toBeVisible();
  await captureScreen(page, 'accounts/devices-offline');
  await goBack(page);
  await openSetting(page, 'Privacy and data');
  await captureScreen(page, 'privacy/privacy-offline');
  await goBack(page);
  await openSetting(page, 'Pocket money');
  await getField(page, 'Tokens').fill('20');
  await captureScreen(page, 'settings/pocket-money-offline');
  await goBack(page);
  await captureScreen(page, 'settings/discard');

  await page.context().setOffline(false);
  await lapseFamily(family);
  await page.reload();
  await openTab(page, 'Settings');
  await expect(getText(page, 'Pennyglow is read-only')).toBeVisible();
  await captureScreen(page, 'settings/settings-lapsed');
  await openSetting(page, 'Maya.*Born');
  await captureScreen(page, 'settings/edit-child-lapsed');
});

test('a parent manages devices and co-parents', async ({ family, openParentDevice }) => {
  const page = await openParentDevice(family);
  await captureLoadingAndError(page, 'accounts/devices', /^\/devices$/, () =>
    openSetting(page, 'Devices'),
  );
  await expect(getText(page, /^This device/)).toBeVisible();
  await captureScreen(page, 'accounts/devices');
  await getButton(page, 'Remove Maya from Tablet').click();
  await captureScreen(page, 'accounts/remove-device');
  await getButton(page, 'Cancel').click();
  await goBack(page);

  await captureLoadingAndError(page, 'accounts/parents', /^\/parents$/, () =>
    openSetting(page, 'Parents'),
  );
  await expect(getText(page, 'Share the load')).toBeVisible();
  await captureScreen(page, 'accounts/parents-empty');
  await getButton(page, 'Invite a co-parent').click();
  await getField(page, 'Email').fill(`benjamin.okafor.${createEmailAddress()}`);
  await captureScreen(page, 'accounts/invite');
  await getButton(page, 'Send invitation').click();
  await expect(getButton(page, 'Send again')).toBeVisible();
  await captureScreen(page, 'accounts/parents-invited');
  await page.context().setOffline(true);
  await captureScreen(page, 'accounts/parents-offline');
});

test('a signed-out parent recovers access or joins', async ({ family, openDevice }) => {
  const page = await openDevice();
  await openSignIn(page);
  await getButton(page, 'Forgot password?').click();
  await captureScreen(page, 'accounts/forgot-password');
  await getField(page, 'Email').fill(family.email);
  await getButton(page, 'Email me a code').click();
  await expect(getField(page, 'New password')).toBeVisible();
  await captureScreen(page, 'accounts/new-password');

  await page.reload();
  const email = createEmailAddress();
  const code = await receiveEmailedCode(email, () => family.api.post('/invitations', { email }));
  await submitInvitation(page, family.email, code);
  await expect(getText(page, 'don’t match a current invitation')).toBeVisible();
  await captureScreen(page, 'accounts/join-refused');
  await getField(page, 'Email').fill(email);
  await getButton(page, 'Join the family').click();
  await openSetting(page, 'Parents');
  await expect(getText(page, 'Only the owner')).toBeVisible();
  await captureScreen(page, 'accounts/parents-coparent');
  await goBack(page);
  await openSetting(page, 'Privacy and data');
  await getButton(page, 'Delete my account').click();
  await captureScreen(page, 'privacy/delete-account');
});

test('a parent subscribes and cancels', async ({ family, openParentDevice }) => {
  const page = await openParentDevice(family);
  await captureLoadingAndError(page, 'subscriptions/subscription', /^\/subscription$/, () =>
    openSetting(page, 'Subscription'),
  );
  await expect(getButton(page, 'Subscribe')).toBeVisible();
  await captureScreen(page, 'subscriptions/trial');
  await getButton(page, 'Restore purchase').click();
  await getText(page, 'has no Pennyglow subscription').scrollIntoViewIfNeeded();
  await captureScreen(page, 'subscriptions/nothing-to-restore');
  await lapseFamily(family);
  await page.reload();
  await getButton(page, 'Read-only until you subscribe').click();
  await expect(page.getByRole('heading', { name: 'Pennyglow is read-only' })).toBeVisible();
  await captureScreen(page, 'subscriptions/lapsed');
  await getButton(page, 'Subscribe').click();
  await expect(getButton(page, 'Cancel subscription')).toBeVisible();
  await captureScreen(page, 'subscriptions/active');
  await getButton(page, 'Cancel subscription').click();
  await captureScreen(page, 'subscriptions/cancel');
  await getButton(page, 'Cancel in the App Store').click();
  await expect(getButton(page, 'Renew in the App Store')).toBeVisible();
  await captureScreen(page, 'subscriptions/cancelled');
});

test('a parent reviews privacy and data', async ({ family, openParentDevice }) => {
  const page = await openParentDevice(family);
  await openSetting(page, 'Privacy and data');
  await captureScreen(page, 'privacy/privacy');
  await getButton(page, 'Privacy notice').click();
  await captureScreen(page, 'privacy/parent-notice');
  await goBack(page);
  await getButton(page, 'Export Maya’s data').click();
  await captureScreen(page, 'privacy/export');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Delete Maya’s profile').click();
  await expect(getButton(page, 'Delete for good')).toBeVisible();
  await captureScreen(page, 'privacy/delete-child');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Delete family').click();
  await confirmWithPassword(page, 'Delete for good', 'not the password');
  await expect(getText(page, 'That isn’t your password')).toBeVisible();
  await captureScreen(page, 'privacy/delete-family-refused');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Withdraw consent').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'privacy/withdraw');
  await getButton(page, 'Withdraw and sign them out').click();
  await expect(getText(page, 'No consent')).toBeVisible();
  await captureScreen(page, 'privacy/no-consent');
});

test('a child sees an export notice and their profile', async ({ family, openChildDevice }) => {
  await fetch(`${API_URL}/children/${family.children[0].id}/export`, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      Authorization: `Bearer ${family.api.accessToken}`,
    },
    body: JSON.stringify({ password: PASSWORD }),
  });
  const page = await openChildDevice(family);
  await expect(getButton(page, 'OK')).toBeVisible();
  await captureScreen(page, 'privacy/export-notice');
  await getButton(page, 'OK').click();
  await getButton(page, 'My profile').click();
  await captureScreen(page, 'settings/child-profile');
  await getButton(page, /^Your privacy/).click();
  await captureScreen(page, 'privacy/child-notice');
});
