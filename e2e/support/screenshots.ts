import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { API_PORT } from './environment';
import { emulateFontScale } from './largeText';

const PHONE = { width: 390, height: 844 };
const DEFAULT_VARIANT = {
  colorScheme: 'light',
  viewport: PHONE,
  insets: { top: 47, bottom: 34 },
  fontScale: 1,
};
const VARIANTS = [
  { suffix: 'light' },
  { suffix: 'dark', colorScheme: 'dark' },
  { suffix: 'narrow', viewport: { width: 320, height: 640 }, insets: { top: 20, bottom: 0 } },
  { suffix: 'tablet', viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 } },
  { suffix: 'large-text', fontScale: 2 },
].map((variant) => ({ ...DEFAULT_VARIANT, ...variant }));
const LAYOUT_DELAY_MILLISECONDS = 250;
// A sheet opens up to 400 ms late when another has just closed.
const SHEET_DELAY_MILLISECONDS = 500;
const MIN_TARGET_SIZE = 48;

/**
 * Records the current screen as `name` ("feature/screen-state"). `npm run screenshots` saves it in
 * every variant; e2e/accessibility.spec.ts runs the same tours and audits it instead.
 */
export async function captureScreen(page, name: string) {
  await expect(page.getByTestId('failure-screen')).toHaveCount(0);
  if (test.info().project.name !== 'screenshots') return auditScreen(page, name);
  const session = await page.context().newCDPSession(page);
  for (const { suffix, colorScheme, viewport, insets, fontScale } of VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(viewport);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    const fontReset = fontScale > 1 && (await page.evaluateHandle(emulateFontScale, fontScale));
    await page.waitForTimeout(LAYOUT_DELAY_MILLISECONDS);
    await waitForTransitions(page);
    await page.screenshot({ path: `screenshots/${name}.${suffix}.png` });
    if (fontReset) await fontReset.evaluate((resetFontScale) => resetFontScale());
  }
  // The last variant leaves the phone's viewport, and the next click needs a settled layout.
  await page.waitForTimeout(LAYOUT_DELAY_MILLISECONDS);
}

/** A sheet that is still fading in has neither its final colours nor its dialog role. */
function waitForTransitions(page) {
  return page.waitForFunction(
    () =>
      !document.querySelector('[aria-modal]:not([role])') &&
      document
        .getAnimations()
        .every(
          ({ playState, effect }) =>
            playState !== 'running' || effect.getTiming().iterations === Infinity,
        ),
  );
}

async function auditScreen(page, name: string) {
  await page.waitForTimeout(SHEET_DELAY_MILLISECONDS);
  await waitForTransitions(page);
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    // A keyboard rule for web pages; a phone's scroll views need no focus stop.
    .disableRules(['scrollable-region-focusable'])
    .analyze();
  const failures = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.slice(0, 300)}`),
  );
  expect.soft(failures, `axe violations on ${name}`).toEqual([]);

  const smallTargets = await page
    .locator('[role=button], [role=tab], [role=radio], [role=checkbox]')
    .evaluateAll(
      (elements, minimum) =>
        elements
          .filter(
            ({ offsetWidth, offsetHeight }) =>
              offsetWidth > 0 && Math.min(offsetWidth, offsetHeight) < minimum,
          )
          .map((element) => element.ariaLabel ?? element.textContent),
      MIN_TARGET_SIZE,
    );
  expect.soft(smallTargets, `small targets on ${name}`).toEqual([]);
}

/**
 * Captures the loading and error states of the screen that `openScreen` opens, by intercepting the
 * GET requests whose path matches `pathPattern`, then lets it load. The data must not be cached yet.
 */
export async function captureLoadingAndError(page, name: string, pathPattern: RegExp, openScreen) {
  const isMatch = (url) => url.port === String(API_PORT) && pathPattern.test(url.pathname);
  let failRequests;
  const failure = new Promise((resolve) => (failRequests = resolve));
  await page.route(isMatch, async (route) => {
    if (route.request().method() !== 'GET') return route.fallback();
    await failure;
    await route.abort();
  });
  await openScreen();
  await expect(page.getByRole('progressbar', { name: 'Loading' }).first()).toBeVisible();
  await captureScreen(page, `${name}-loading`);
  failRequests();
  const retryButton = page.getByRole('button', { name: 'Try again' }).first();
  await expect(retryButton).toBeVisible();
  await captureScreen(page, `${name}-error`);
  await page.unroute(isMatch);
  await retryButton.click();
}
