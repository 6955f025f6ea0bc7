import { createFamily, MAYA, PASSWORD, PIN, THEO } from '../support/family';
import {
  expect,
  getButton,
  getField,
  getText,
  signIn,
  test,
  typeDigits,
} from '../support/fixtures';
import { submitConsentCode } from '../support/onboarding';
import { captureLoadingAndError, captureScreen } from '../support/screenshots';
import { receiveEmailedCode, runSql } from '../support/server';
import { openPairing, openSetting, openSignIn } from '../support/settings';

const LONG_NAMED_CHILD = { ...THEO, name: 'Maximiliana-Alexandra Beatrice' };

test('a parent signs in, then signs out offline', async ({ family, openDevice }) => {
  const page = await openDevice();
  await openSignIn(page);
  await captureScreen(page, 'accounts/sign-in');
  await getField(page, 'Email').fill(family.email);
  await getField(page, 'Password').fill('not the password');
  await getButton(page, 'Sign in').click();
  await expect(getText(page, 'don’t match')).toBeVisible();
  await captureScreen(page, 'accounts/sign-in-refused');

  await getField(page, 'Password').fill(PASSWORD);
  await getButton(page, 'Sign in').click();
  await openSetting(page, 'Sign out');
  await page.context().setOffline(true);
  await expect(getText(page, 'may still get alerts')).toBeVisible();
  await captureScreen(page, 'settings/sign-out-offline');
});

test('a parent consents and shares the phone', async ({ openParentDevice }) => {
  const family = await createFamily({ children: [MAYA, LONG_NAMED_CHILD] });
  await family.api.delete('/consent');
  const page = await openParentDevice(family);
  await openPairing(page, LONG_NAMED_CHILD.name);
  await captureScreen(page, 'accounts/consent');
  const code = await receiveEmailedCode(family.email, () =>
    getButton(page, 'Email me a consent code').click(),
  );
  await captureScreen(page, 'accounts/consent-code');
  await page.route('**/pair/code', (route) => route.abort());
  await submitConsentCode(page, code);
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'accounts/pairing-error');
  await page.unroute('**/pair/code');
  await getButton(page, 'Try again').click();
  await expect(page.getByTestId('pairing-code')).toBeVisible();
  await captureScreen(page, 'accounts/pairing');

  await getButton(page, /^Share this phone instead/).click();
  await expect(getText(page, 'Type your secret PIN')).toBeVisible();
  await captureScreen(page, 'accounts/handover');
  await typeDigits(page, PIN);
  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
  await page.reload();
  await expect(getButton(page, /^Ada/)).toBeVisible();
  await captureScreen(page, 'accounts/profiles-shared');
  await getButton(page, /^Ada/).click();
  await captureScreen(page, 'accounts/parent-unlock');
  for (let attempt = 0; attempt < 10; attempt += 1) {
    await getField(page, 'Password').fill(`guess ${attempt}`);
    await getButton(page, 'Unlock').click();
    await expect(getText(page, 'That isn’t your password')).toBeVisible();
  }
  await getButton(page, 'Unlock').click();
  await expect(getText(page, 'too many wrong passwords')).toBeVisible();
  await captureScreen(page, 'accounts/parent-unlock-limited');
});

test('a child types a code that has expired', async ({ family, openDevice }) => {
  const [{ id }] = family.children;
  const { code } = await family.api.post('/pair/code', { childId: id });
  await runSql('UPDATE pairing_code SET expires_at = now() WHERE child_id = :id', { id });
  const page = await openDevice();
  await getButton(page, 'I’m a kid with a code').click();
  await captureScreen(page, 'accounts/claim-code');
  await getField(page, 'Code').fill(code);
  await typeDigits(page, PIN);
  await expect(getText(page, 'don’t match')).toBeVisible();
  await captureScreen(page, 'accounts/claim-refused');
});

test('a child is locked out, then has no consent', async ({ family, openChildDevice }) => {
  const page = await openChildDevice(family);
  await page.reload();
  await getButton(page, 'Maya').click();
  for (let attempt = 0; attempt < 5; attempt += 1) await typeDigits(page, '0000');
  await expect(getText(page, 'Too many tries')).toBeVisible();
  await captureScreen(page, 'accounts/pin-locked');
  await family.api.delete('/consent');
  await typeDigits(page, PIN);
  await expect(getText(page, 'give consent')).toBeVisible();
  await captureScreen(page, 'accounts/pin-no-consent');
});

test('the first load after signing in fails', async ({ family, openDevice }) => {
  const page = await openDevice();
  await captureLoadingAndError(page, 'accounts/session', /^\/session$/, () =>
    signIn(page, family.email),
  );
});

test('a pairing code expires, and its child is deleted', async ({ family, openParentDevice }) => {
  const page = await openParentDevice(family);
  await page.route('**/pair/code', async (route) => {
    const response = await route.fetch();
    await route.fulfill({
      response,
      json: { code: '482193', expiresAt: new Date().toISOString() },
    });
  });
  await openPairing(page, 'Maya');
  await expect(getButton(page, 'Get a new code')).toBeVisible();
  await captureScreen(page, 'accounts/pairing-expired');
  await family.api.post(`/children/${family.children[0].id}/deletion`, { password: PASSWORD });
  await expect(getButton(page, 'Go back')).toBeVisible();
  await captureScreen(page, 'accounts/pairing-not-found');
});
