/** Runs every screen tour. In this project, captureScreen audits the screen with axe. */
import { readdirSync } from 'node:fs';
import path from 'node:path';

import { test } from '@playwright/test';

const TOURS_DIRECTORY = path.join(__dirname, 'screens');

for (const fileName of readdirSync(TOURS_DIRECTORY).filter((name) =>
  name.endsWith('.screens.ts'),
)) {
  test.describe(fileName, () => {
    test.describe.configure({ timeout: 600_000 });
    // eslint-disable-next-line @typescript-eslint/no-require-imports
    require(path.join(TOURS_DIRECTORY, fileName));
  });
}
