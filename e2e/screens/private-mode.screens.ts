import { expect, getButton, getField, getText, test } from '../support/fixtures';
import { createMemory } from '../support/memories';
import { confirmRecoveryCode, openPrivateMode } from '../support/privateMode';
import { captureLoadingAndError, captureScreen } from '../support/screenshots';
import { lapseFamily } from '../support/server';
import { openPairing } from '../support/settings';

test('a parent turns Private Mode on and shares the key', async ({
  family,
  openParentDevice,
  openChildDevice,
}) => {
  await createMemory(family.children[0], 'My warm bed when it rains');
  const page = await openParentDevice(family);
  await page.route('**/private-mode/sealed', (route) => route.abort());
  await openPrivateMode(page);
  await captureScreen(page, 'private-mode/off');
  await getButton(page, 'Turn on Private Mode').click();
  await captureScreen(page, 'private-mode/recovery-code');
  await confirmRecoveryCode(page);
  await captureScreen(page, 'private-mode/confirm-code');
  await getButton(page, 'Turn on Private Mode').click();
  await expect(getText(page, 'Turning on')).toBeVisible();
  await captureScreen(page, 'private-mode/encrypting');
  await expect(getButton(page, 'Continue')).toBeVisible();
  await captureScreen(page, 'private-mode/encrypting-error');
  await page.unroute('**/private-mode/sealed');
  await page.reload();
  await openPrivateMode(page);
  await expect(page.getByTestId('private-mode-status')).toContainText(/^On/);
  await captureScreen(page, 'private-mode/on');
  await getButton(page, 'Turn off Private Mode').click();
  await captureScreen(page, 'private-mode/turn-off');
  await getButton(page, 'Cancel').click();

  await getButton(page, 'Back').click();
  await openPairing(page, 'Maya');
  await expect(page.getByTestId('pairing-code')).toBeVisible();
  const childPage = await openChildDevice(family);
  await expect(getText(page, 'scan this square')).toBeVisible();
  await captureScreen(page, 'private-mode/share-key');
  await captureScreen(childPage, 'private-mode/missing-key');
  await getButton(childPage, 'Add the family key').click();
  await captureScreen(childPage, 'private-mode/add-key');
  await getField(childPage, 'Recovery code').fill('CA4G-E8KJ');
  await getButton(childPage, 'Use this code').click();
  await captureScreen(childPage, 'private-mode/add-key-invalid');
});

test('a parent opens Private Mode without the key', async ({ family, openParentDevice }) => {
  await family.api.post('/private-mode/enable', { keyId: '0a0b0c0d' });
  const page = await openParentDevice(family);
  await getButton(page, 'Not now').click();
  await captureLoadingAndError(page, 'private-mode/status', /^\/private-mode$/, async () => {
    await page.reload();
    await getButton(page, 'Not now').click();
    await openPrivateMode(page);
  });
  await expect(page.getByTestId('private-mode-status')).toContainText(/^On/);
  await captureScreen(page, 'private-mode/on-without-key');
  await getButton(page, 'Lost the key? Start a new one').click();
  await captureScreen(page, 'private-mode/replace-key');
  await confirmRecoveryCode(page);
  await page.context().setOffline(true);
  await expect(getButton(page, 'Start a new key')).toBeDisabled();
  await captureScreen(page, 'private-mode/replace-key-offline');
  await lapseFamily(family);
  await page.context().setOffline(false);
  await page.reload();
  await getButton(page, 'Not now').click();
  await openPrivateMode(page);
  await expect(getButton(page, 'Turn off Private Mode')).toBeDisabled();
  await getButton(page, 'Turn off Private Mode').scrollIntoViewIfNeeded();
  await captureScreen(page, 'private-mode/lapsed');
});
