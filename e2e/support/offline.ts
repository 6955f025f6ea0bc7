import { WEB_PORT } from './environment';
import { PIN } from './family';
import { getButton, typeDigits } from './fixtures';

/** Restarts the app and unlocks `child`. As on a phone, its own files load without a network. */
export async function restartApp(page, child) {
  const isAppFile = (url) => url.port === String(WEB_PORT);
  await page.route(isAppFile, async (route) => {
    const response = await fetch(route.request().url().replace('localhost', '127.0.0.1'));
    await route.fulfill({
      contentType: response.headers.get('Content-Type'),
      body: Buffer.from(await response.arrayBuffer()),
    });
  });
  await page.reload();
  await getButton(page, child.name).click();
  await typeDigits(page, PIN);
}

export function readDeviceStorage(page): Promise<string> {
  return page.evaluate(() => JSON.stringify(localStorage));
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
