import { expect, getButton, getText, test } from '../support/fixtures';
import { createMemory } from '../support/memories';
import { confirmRecoveryCode, openPrivateMode } from '../support/privateMode';
import { captureScreen } from '../support/screenshots';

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
  await page.unroute('**/private-mode/sealed');
  await page.reload();
  await openPrivateMode(page);
  await expect(page.getByTestId('private-mode-status')).toContainText(/^On/);
  await captureScreen(page, 'private-mode/on');
  await getButton(page, 'Turn off Private Mode').click();
  await captureScreen(page, 'private-mode/turn-off');
  await getButton(page, 'Cancel').click();

  const childPage = await openChildDevice(family);
  await expect(getText(page, 'scan this square')).toBeVisible();
  await captureScreen(page, 'private-mode/share-key');
  await captureScreen(childPage, 'private-mode/missing-key');
  await getButton(childPage, 'Add the family key').click();
  await getButton(childPage, 'Use this code').click();
  await captureScreen(childPage, 'private-mode/add-key-invalid');
});
