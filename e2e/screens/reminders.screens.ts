import { expect, getButton, getText, test } from '../support/fixtures';
import {
  denyReminderPermission,
  openChildReminders,
  openParentReminders,
} from '../support/reminders';
import { captureScreen } from '../support/screenshots';

test('reminders of a child', async ({ family, openChildDevice }) => {
  const page = await openChildDevice(family);
  await openChildReminders(page);
  await captureScreen(page, 'reminders/child-off');

  await page.getByRole('switch', { name: 'Daily reminder' }).click();
  await expect(getText(page, 'Every day at')).toBeVisible();
  await captureScreen(page, 'reminders/child-on');
});

test('reminders of a parent without permission', async ({ family, openParentDevice }) => {
  const page = await openParentDevice(family);
  await denyReminderPermission(page);
  await openParentReminders(page);
  await page.getByRole('switch', { name: 'Payday reminder' }).click();
  await expect(getButton(page, 'Open device settings')).toBeVisible();
  await captureScreen(page, 'reminders/parent-blocked');
});
