import { PASSWORD } from './family';
import { getButton, getField, openTab } from './fixtures';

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
