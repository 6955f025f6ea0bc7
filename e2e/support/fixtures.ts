import { test as baseTest, expect, type Page } from '@playwright/test';

import { serveSoundsFromDisk } from './celebrations';
import { createFamily, PASSWORD, PIN } from './family';

export { expect };

export function getButton(page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** Text on the current screen. Screens lower in the stack stay in the page, hidden. */
export function getText(page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}

export function getField(page, label: string) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

export function openTab(page, name: string) {
  return page.getByRole('tab', { name: new RegExp(`^${name}(,|$)`) }).click();
}

export async function typeDigits(page, digits: string) {
  for (const digit of digits) await getButton(page, digit).click();
}

export async function signIn(page, email: string, password = PASSWORD) {
  await getButton(page, 'I’m a parent').click();
  await getButton(page, 'Sign in instead').click();
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Sign in').click();
}

export async function enterPairingCode(page, code: string) {
  await getField(page, 'Code').fill(code);
  await typeDigits(page, PIN);
}

/** Each device is a browser context of its own. An uncaught error in any of them fails the test. */
export const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern
  family: async ({}, provide) => provide(await createFamily()),

  openDevice: async ({ browser }, provide) => {
    const pages: Page[] = [];
    const errors = [];
    await provide(async (options = {}) => {
      const context = await browser.newContext({ reducedMotion: 'reduce', ...options });
      // NetInfo prefers this API where it exists, and it does not report emulated offline mode.
      await context.addInitScript(() => delete Navigator.prototype.connection);
      await serveSoundsFromDisk(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => errors.push(error.stack));
      pages.push(page);
      await page.goto('/');
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
    expect(errors).toEqual([]);
  },

  openParentDevice: async ({ openDevice }, provide) =>
    provide(async (family, options?) => {
      const page = await openDevice(options);
      await signIn(page, family.email);
      await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
      return page;
    }),

  openChildDevice: async ({ openDevice }, provide) =>
    provide(async (family, child = family.children[0], options?) => {
      const page = await openDevice(options);
      const { code } = await family.api.post('/pair/code', { childId: child.id });
      await getButton(page, 'I’m a kid with a code').click();
      await enterPairingCode(page, code);
      await expect(page.getByRole('tab', { name: 'Today', includeHidden: true })).toBeAttached();
      return page;
    }),
});
