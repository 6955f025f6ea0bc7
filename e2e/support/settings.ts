import { PASSWORD } from './family';
import { expect, getButton, getField, openTab } from './fixtures';
import { listEmails } from './server';

/** Opens the Settings tab, then the row whose text starts with `rowTitle`. */
export async function openSetting(page, rowTitle: string) {
  await openTab(page, 'Settings');
  await getButton(page, new RegExp(`^${rowTitle}`)).click();
}

export async function confirmWithPassword(page, buttonName: string, password = PASSWORD) {
  await getField(page, 'Your password').fill(password);
  await getButton(page, buttonName).click();
}

export async function openSignIn(page) {
  await getButton(page, 'I’m a parent').click();
  await getButton(page, 'Sign in instead').click();
}

export async function submitInvitation(page, email, code) {
  await getButton(page, 'I’m a parent').click();
  await getButton(page, 'I have an invitation').click();
  await getField(page, 'Code').fill(code);
  await getField(page, 'Email').fill(email);
  await getField(page, 'Your first name').fill('Ben');
  await getField(page, 'Password').fill(PASSWORD);
  await getButton(page, 'Join the family').click();
}

export async function openPairing(page, childName: string) {
  await openSetting(page, 'Devices');
  await getButton(page, `Pair a device for ${childName}`).click();
}

export async function readResetCode(email: string) {
  const findCode = () =>
    listEmails(email)
      .at(-1)
      ?.body.match(/\d{4} \d{4} \d{4}/)?.[0];
  await expect.poll(findCode, { timeout: 60_000 }).toBeDefined();
  return findCode();
}
