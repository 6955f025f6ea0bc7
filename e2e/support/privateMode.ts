import { execFileSync } from 'node:child_process';

import { expect, getButton, getField, openTab } from './fixtures';
import { runSql } from './server';

export async function openPrivateMode(page) {
  await openTab(page, 'Settings');
  await getButton(page, /^Private Mode/).click();
}

/** Reads the new recovery code and types it back, leaving the last button to the caller. */
export async function confirmRecoveryCode(page) {
  const code = await page.getByTestId('recovery-code').innerText();
  await getButton(page, 'I’ve saved it').click();
  await getField(page, 'Recovery code').fill(code);
  return code;
}

/** Turns Private Mode on through the parent's screens, and returns the recovery code. */
export async function enablePrivateMode(page) {
  await openPrivateMode(page);
  await getButton(page, 'Turn on Private Mode').click();
  const code = await confirmRecoveryCode(page);
  await getButton(page, 'Turn on Private Mode').click();
  await expect(page.getByTestId('private-mode-status')).toContainText(/^On/);
  return code;
}

export async function typeFamilyKey(page, code: string) {
  await getButton(page, 'Add the family key').last().click();
  await getField(page, 'Recovery code').fill(code);
  await getButton(page, 'Use this code').click();
}

/** Every row of every table, as one text. */
export async function dumpDatabase() {
  const rows = await runSql(
    "SELECT query_to_xml(format('SELECT * FROM %I', tablename), true, true, '')::text FROM pg_tables WHERE schemaname = 'public'",
  );
  return JSON.stringify(rows);
}

export function decryptWithPython(code: string, recordId: string, envelope: string) {
  const script = 'server/tests/private_mode/reference_decryption.py';
  return execFileSync('server/.venv/bin/python', [script, code, recordId, envelope]).toString();
}

/** Makes the page's camera show a PNG. */
export function showToCamera(page, png: Buffer) {
  return page.evaluate(
    async (source) => {
      const image = await createImageBitmap(await (await fetch(source)).blob());
      const canvas = Object.assign(document.createElement('canvas'), { width: 960, height: 1280 });
      const context = canvas.getContext('2d');
      setInterval(() => {
        context.fillStyle = 'gray';
        context.fillRect(0, 0, 960, 1280);
        context.drawImage(image, 180, 340, 600, 600);
      }, 50);
      navigator.mediaDevices.getUserMedia = async () => canvas.captureStream();
    },
    `data:image/png;base64,${png.toString('base64')}`,
  );
}
