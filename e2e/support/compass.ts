import { expect, getButton, getField, openTab } from './fixtures';
import { listPushes, runSql } from './server';

export const URGENT_TEXT = 'I want to hurt myself';
export const DISCLOSURE_TEXT = 'my dad hits me';

/** Opens the Compass tab for the first time and agrees to the notice. */
export async function openCompass(page) {
  await openTab(page, 'Compass');
  await getButton(page, 'OK, I understand').click();
}

export function getCompassReplies(page) {
  return page.getByRole('article', { name: /^Compass said/ });
}

export async function submitCompassMessage(page, text) {
  await getField(page, 'Message to Compass').fill(text);
  await getButton(page, 'Send').click();
}

/** Sends `text` and waits for the reply. */
export async function sendCompassMessage(page, text) {
  await submitCompassMessage(page, text);
  await expect(page.getByRole('article', { name: `You said: ${text}` })).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Compass is typing' })).toBeHidden();
}

/** Returns the id of the parent's device once it has registered for pushes. */
export async function waitForPushDevice(family) {
  const listDevices = () =>
    runSql(
      `SELECT device.id FROM device JOIN parent ON parent.id = parent_id
       WHERE family_id = :id AND push_token IS NOT NULL`,
      { id: family.id },
    );
  await expect.poll(listDevices, { timeout: 60_000 }).toHaveLength(1);
  return (await listDevices())[0].id;
}

export async function waitForPush(deviceId) {
  const findPush = () => listPushes().find((push) => push.device_id === deviceId);
  await expect.poll(findPush, { timeout: 60_000 }).toBeDefined();
  return findPush();
}

export function tapNotification(page, data) {
  return page.evaluate(
    (detail) => window.dispatchEvent(new CustomEvent('notificationtap', { detail })),
    data,
  );
}
