import { createEmailAddress } from '../support/family';
import { expect, getButton, getField, getText, test, typeDigits } from '../support/fixtures';
import { submitFirstChild, submitSignUpForm } from '../support/onboarding';
import { captureScreen } from '../support/screenshots';

test('a parent signs up', async ({ openDevice }) => {
  const page = await openDevice();
  await expect(getButton(page, 'I’m a parent')).toBeVisible();
  await captureScreen(page, 'onboarding/welcome');
  await getButton(page, 'I’m a parent').click();
  await captureScreen(page, 'onboarding/sign-up');
  await getButton(page, 'Create account').click();
  await captureScreen(page, 'onboarding/sign-up-invalid');
  const code = await submitSignUpForm(page, createEmailAddress());
  await captureScreen(page, 'onboarding/email-code');
  await getField(page, 'Code').fill(code === '000000' ? '111111' : '000000');
  await expect(getText(page, 'That code is wrong')).toBeVisible();
  await captureScreen(page, 'onboarding/email-code-refused');
  await getField(page, 'Code').fill(code);
  await getField(page, 'Family name').fill('The Okafors');
  await captureScreen(page, 'onboarding/setup-family');
  await getButton(page, /^Currency/).click();
  await captureScreen(page, 'onboarding/setup-currency');
  await getButton(page, 'Done').click();
  await getButton(page, 'Continue').click();
  await captureScreen(page, 'onboarding/setup-payday');
  await getButton(page, 'Continue').click();
  await captureScreen(page, 'onboarding/setup-children');
  await getButton(page, 'Add another child').click();
  await getButton(page, 'Finish setup').click();
  await captureScreen(page, 'onboarding/setup-children-invalid');
  await getButton(page, 'Remove').last().click();
  await submitFirstChild(page);
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  await captureScreen(page, 'onboarding/parent-home-empty');
});

test('a child unlocks a profile', async ({ family, openChildDevice }) => {
  const page = await openChildDevice(family);
  await page.reload();
  await expect(getButton(page, 'Maya')).toBeVisible();
  await captureScreen(page, 'onboarding/profiles');
  await getButton(page, 'Maya').click();
  await typeDigits(page, '00');
  await captureScreen(page, 'onboarding/pin');
  await typeDigits(page, '00');
  await expect(getText(page, 'That’s not it')).toBeVisible();
  await captureScreen(page, 'onboarding/pin-wrong');
});
