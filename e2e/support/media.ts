import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { DATA_DIRECTORY } from './environment';
import { expect, getButton } from './fixtures';

/** Takes a picture with Chromium's fake camera, which the button named `buttonName` opens. */
export async function takePhoto(page, buttonName = 'Take a photo') {
  await getButton(page, buttonName).click();
  await pressShutter(page);
}

export async function pressShutter(page) {
  await page.waitForFunction(() => document.querySelector('video')?.readyState === 4);
  await getButton(page, 'Take the photo').click();
  await expect(getButton(page, 'Take the photo')).toBeHidden();
}

/** Chromium's fake camera grants every request, so a denial replaces the two browser APIs. */
export function denyCamera(page) {
  return page.evaluate(() => {
    navigator.permissions.query = async () => ({ state: 'denied' });
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('Permission denied', 'NotAllowedError'));
  });
}

/** Waits until the topmost image named `label` has pixels. */
export async function expectLoadedImage(page, label: string | RegExp) {
  const image = page.getByRole('img', { name: label }).last();
  await expect.poll(() => image.evaluate(({ naturalWidth }) => naturalWidth)).toBeGreaterThan(0);
}

export function listMediaFiles(child) {
  const directory = path.join(DATA_DIRECTORY, 'media', child.id);
  return existsSync(directory) ? readdirSync(directory) : [];
}
