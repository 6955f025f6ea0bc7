import { getButton, openTab } from './fixtures';

export async function openChildReminders(page) {
  await getButton(page, 'My profile').click();
  await getButton(page, /^Reminders/).click();
}

export async function openParentReminders(page) {
  await openTab(page, 'Settings');
  await getButton(page, /^Reminders/).click();
}

/** The reminders that dev/standIns/reminders.ts holds on this device. */
export function listReminders(page) {
  return page.evaluate(() =>
    Object.entries(localStorage)
      .filter(([key]) => key.startsWith('standIn.reminder.'))
      .map(([, json]) => JSON.parse(json)),
  );
}

export function denyReminderPermission(page) {
  return page.evaluate(() => localStorage.setItem('standIn.reminderPermission', 'denied'));
}
