import { expect, getButton, test } from './support/fixtures';
import { listReminders, openChildReminders, openParentReminders } from './support/reminders';

test('a child sets a daily reminder', async ({ family, openChildDevice }) => {
  const page = await openChildDevice(family);
  await openChildReminders(page);

  await page.getByRole('switch', { name: 'Daily reminder' }).click();
  await page.getByRole('radio', { name: 'Morning' }).click();
  await getButton(page, 'More: Time').click();

  await expect
    .poll(() => listReminders(page))
    .toMatchObject([{ title: 'Hi, Maya!', hour: 7, minute: 45 }]);
});

test('the Payday reminder moves with the Payday weekday', async ({ family, openParentDevice }) => {
  const page = await openParentDevice(family);
  await openParentReminders(page);
  await page.getByRole('switch', { name: 'Payday reminder' }).click();
  await expect.poll(() => listReminders(page)).toMatchObject([{ weekday: family.paydayWeekday }]);
  const paydayWeekday = (family.paydayWeekday + 1) % 7;

  await family.api.put('/family', { ...family, paydayWeekday });

  await expect.poll(() => listReminders(page)).toMatchObject([{ weekday: paydayWeekday }]);
});

test('signing out cancels the reminder', async ({ family, openParentDevice }) => {
  const page = await openParentDevice(family);
  await openParentReminders(page);
  await page.getByRole('switch', { name: 'Payday reminder' }).click();
  await expect.poll(() => listReminders(page)).toHaveLength(1);

  await getButton(page, 'Back').click();
  await getButton(page, 'Sign out').click();
  await getButton(page, 'Sign out of this device').click();

  await expect.poll(() => listReminders(page)).toEqual([]);
});
