import { createEmailAddress, createFamily, MAYA, PASSWORD, PIN, THEO } from './support/family';
import {
  enterPairingCode,
  expect,
  getButton,
  getField,
  getText,
  signIn,
  test,
  typeDigits,
} from './support/fixtures';
import { openChildDetail } from './support/home';
import { submitConsentCode, submitFirstChild, submitSignUpForm } from './support/onboarding';
import { receiveEmailedCode } from './support/server';
import { openPairing } from './support/settings';

async function createFamilyInApp(page, email) {
  await getButton(page, 'I’m a parent').click();
  const code = await submitSignUpForm(page, email);
  await getField(page, 'Code').fill(code);
  await getField(page, 'Family name').fill('The Okafors');
  await getButton(page, 'Continue').click();
  await getButton(page, 'Continue').click();
  await submitFirstChild(page);
}

test('a new family sees one child card with 0 tokens and "Add your first chore"', async ({
  openDevice,
}) => {
  const page = await openDevice();

  await createFamilyInApp(page, createEmailAddress());

  await expect(getText(page, 'Add your first chore')).toBeVisible();
  await expect(page.getByTestId('child-card')).toHaveCount(1);
  await expect(page.getByTestId('child-card').getByRole('img', { name: '0 tokens' })).toBeVisible();
});

test('a first chore reaches the screen of a newly paired child', async ({ openDevice }) => {
  const [parentPage, childPage] = [await openDevice(), await openDevice()];
  const email = createEmailAddress();
  await createFamilyInApp(parentPage, email);
  await getButton(parentPage, 'Choose chores').click();
  await getField(parentPage, 'Chore').fill('Feed Biscuit');
  await getButton(parentPage, 'Save chore').click();

  await getButton(parentPage, /^Pair Maya’s device/).click();
  const consentCode = await receiveEmailedCode(email, () =>
    getButton(parentPage, 'Email me a consent code').click(),
  );
  await submitConsentCode(parentPage, consentCode);
  await getButton(childPage, 'I’m a kid with a code').click();
  await enterPairingCode(childPage, await parentPage.getByTestId('pairing-code').innerText());

  await expect(getText(childPage, 'Feed Biscuit')).toBeVisible();
  await expect(parentPage.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('the privacy notice is readable before sign-up', async ({ openDevice }) => {
  const page = await openDevice();

  await getButton(page, 'I’m a parent').click();
  await getButton(page, 'Read the privacy notice').click();

  await expect(page.getByRole('heading', { name: 'Privacy notice' })).toBeVisible();
});

test('a parent stays signed in after a restart', async ({ family, openParentDevice }) => {
  const page = await openParentDevice(family);

  await page.reload();

  await expect(page.getByTestId('child-card')).toBeVisible();
});

test('a failed sign-in request keeps the form', async ({ family, openDevice }) => {
  const page = await openDevice();
  await page.route('**/auth/sign-in', (route) => route.abort());

  await signIn(page, family.email);

  await expect(getText(page, 'We can’t reach Pennyglow')).toBeVisible();
  await expect(getField(page, 'Email')).toHaveValue(family.email);
});

test('five wrong PINs lock the profile', async ({ family, openChildDevice }) => {
  const page = await openChildDevice(family);
  await page.reload();
  await getButton(page, 'Maya').click();

  for (let attempt = 0; attempt < 5; attempt += 1) await typeDigits(page, '0000');
  await typeDigits(page, PIN);

  await expect(getText(page, 'Too many tries')).toBeVisible();
});

test('one device holds the profiles of two children', async ({ openChildDevice }) => {
  const family = await createFamily({ children: [MAYA, THEO] });
  const page = await openChildDevice(family);
  await page.reload();
  await getButton(page, 'Add a kid with a code').click();
  await enterPairingCode(
    page,
    (await family.api.post('/pair/code', { childId: family.children[1].id })).code,
  );
  await expect(getText(page, 'Hi, Theo!')).toBeVisible();

  await page.reload();
  await getButton(page, 'Maya').click();
  await typeDigits(page, PIN);

  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
  await expect(getText(page, 'Hi, Maya!')).toBeVisible();
});

async function sharePhone(page) {
  await openChildDetail(page, 'Pair a device');
  await getButton(page, /^Share this phone instead/).click();
  await typeDigits(page, PIN);
  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
}

async function unlockParent(page) {
  await page.reload();
  await getButton(page, /^Ada/).click();
  await getField(page, 'Password').fill(PASSWORD);
  await getButton(page, 'Unlock').click();
}

test('a shared phone returns to the parent only with the password', async ({
  family,
  openParentDevice,
}) => {
  const page = await openParentDevice(family);
  await sharePhone(page);

  await unlockParent(page);

  await expect(page.getByRole('tab', { name: 'Approvals' })).toBeVisible();
});

test('a parent whose child only shares their phone is asked for push permission', async ({
  family,
  openParentDevice,
}) => {
  const { devices } = await family.api.get('/devices');
  await family.api.delete(`/devices/${devices.find(({ name }) => name === 'Tablet').id}`);
  const page = await openParentDevice(family);
  await page.evaluate(() => localStorage.setItem('dev.pushPermission', 'undetermined'));
  await page.reload();
  await sharePhone(page);

  await unlockParent(page);

  await expect(getText(page, 'Hear straight away')).toBeVisible();
});

test('a child who goes back from the shared phone’s first PIN finds the parent locked', async ({
  family,
  openParentDevice,
}) => {
  const page = await openParentDevice(family);
  await openPairing(page, 'Maya');
  await getButton(page, /^Share this phone instead/).click();
  await expect(getText(page, 'Type your secret PIN')).toBeVisible();

  await getButton(page, 'Back').click();
  await getButton(page, /^Ada/).click();

  await expect(getButton(page, 'Unlock')).toBeVisible();
});

test('a PIN reset lets a locked-out child back in', async ({ family, openChildDevice }) => {
  const page = await openChildDevice(family);
  await page.reload();
  await getButton(page, 'Maya').click();
  for (let attempt = 0; attempt < 5; attempt += 1) await typeDigits(page, '0000');
  await expect(getText(page, 'Too many tries')).toBeVisible();

  await family.api.put(`/children/${family.children[0].id}/pin`, { pin: '1357' });
  await typeDigits(page, '1357');

  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
});
