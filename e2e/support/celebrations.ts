import path from 'node:path';

import { expect } from '@playwright/test';

/** The full-screen celebration. The "chore done" banner closes by itself and is not one. */
export function getCelebration(page) {
  return page.getByTestId('celebration');
}

/** Waits for a celebration, which must contain `expectedText` if given, and skips it. */
export async function dismissCelebration(page, expectedText?: string | RegExp) {
  await expect(getCelebration(page)).toContainText(expectedText ?? /./);
  const element = await getCelebration(page).elementHandle();
  await getCelebration(page).getByRole('button', { name: 'Skip' }).click();
  await element.waitForElementState('hidden');
}

/** Skips every celebration that appears on `page` from now on, before each action. */
export function dismissCelebrations(page) {
  return page.addLocatorHandler(getCelebration(page), async () => {
    while (await getCelebration(page).isVisible()) await dismissCelebration(page);
  });
}

/** Marks the stored celebrations of `child` as seen, so that none plays on the next device. */
export async function markCelebrationsSeen(child) {
  const { groups } = await child.api.get('/celebrations');
  const celebrationIds = groups.flatMap(({ celebrations }) => celebrations.map(({ id }) => id));
  if (celebrationIds.length > 0) await child.api.post('/celebrations/seen', { celebrationIds });
}

/** A phone has the sounds in its bundle. This makes them load in an offline browser too. */
export function serveSoundsFromDisk(context) {
  return context.route('**/*.wav', (route) =>
    route.fulfill({ path: path.join('dev/dist', new URL(route.request().url()).pathname) }),
  );
}
