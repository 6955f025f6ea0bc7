import { API_PORT, WEB_PORT } from './environment';
import { PIN } from './family';
import { expect, getButton, typeDigits } from './fixtures';

/** A predicate for `page.route` that matches the API's `pathname`, or any API path without one. */
export function matchApiPath(pathname?: string) {
  return (url) => url.port === String(API_PORT) && (!pathname || url.pathname === pathname);
}

/** Cuts the network. As on a phone, the app's own code, fonts and sounds still load. */
export async function disconnectNetwork(page) {
  // Chromium treats a page that a route served as public, and the test API is on localhost.
  await page.context().grantPermissions(['local-network-access', 'camera']);
  await page.context().route(
    (url) => url.port === String(WEB_PORT),
    async (route) => {
      const response = await fetch(route.request().url().replace('localhost', '127.0.0.1'));
      await route.fulfill({
        contentType: response.headers.get('Content-Type'),
        body: Buffer.from(await response.arrayBuffer()),
      });
    },
  );
  await page.context().setOffline(true);
}

export async function restartApp(page, child) {
  await page.reload();
  await getButton(page, child.name).click();
  await typeDigits(page, PIN);
  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
}

export function readDeviceStorage(page): Promise<string> {
  return page.evaluate(() => Object.values(localStorage).join('\n'));
}

/** Counts the queued items and queued photos of every profile. */
export function countQueuedData(page) {
  return page.evaluate(async () => {
    let photoCount = 0;
    for (const name of await caches.keys())
      photoCount += (await (await caches.open(name)).keys()).length;
    const itemCount = Object.keys(localStorage).filter((key) => key.includes('.queue.')).length;
    return { itemCount, photoCount };
  });
}
