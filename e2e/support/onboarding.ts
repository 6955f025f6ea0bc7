import { PASSWORD, PIN } from './family';
import { getButton, getField } from './fixtures';
import { receiveEmailedCode } from './server';

export async function submitSignUpForm(page, email) {
  await getField(page, 'Your first name').fill('Ada');
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(PASSWORD);
  return receiveEmailedCode(email, () => getButton(page, 'Create account').click());
}

export async function submitConsentCode(page, code) {
  await getField(page, 'Code').fill(code);
  await getButton(page, 'I consent').click();
}

export async function submitFirstChild(page) {
  await getField(page, 'First name').fill('Maya');
  await getField(page, '4-digit PIN').fill(PIN);
  await getButton(page, 'Finish setup').click();
}
