import { execSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

import {
  API_PORT,
  API_URL,
  DATA_DIRECTORY,
  DATABASE_NAME,
  WEB_PORT,
} from './e2e/support/environment';

const chromiumPath =
  process.env.CHROMIUM_PATH ??
  execSync('command -v chromium || command -v chromium-browser || command -v google-chrome')
    .toString()
    .trim();
const buildCommand = process.env.E2E_REUSE_BUILD ? '' : 'npx expo export --platform web && ';

export default defineConfig({
  fullyParallel: true,
  workers: process.env.E2E_WORKERS ? Number(process.env.E2E_WORKERS) : 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testDir: 'e2e/screens', testMatch: '*.screens.ts', timeout: 600_000 },
    { name: 'benchmark', testDir: 'e2e/benchmark', testMatch: '*.benchmark.ts', timeout: 900_000 },
  ],
  use: {
    baseURL: `http://localhost:${WEB_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: chromiumPath,
      args: [
        '--use-fake-device-for-media-stream',
        '--use-fake-ui-for-media-stream',
        '--disable-quic',
      ],
    },
  },
  webServer: [
    {
      command: `node --import tsx scripts/e2eServer.ts ${API_PORT} "${DATA_DIRECTORY}/server.log"`,
      url: `${API_URL}/ready`,
      env: { DEV_DATABASE_NAME: DATABASE_NAME, PYTHONUNBUFFERED: '1' },
      timeout: 180_000,
    },
    {
      command: `${buildCommand}npx sirv dist --host 127.0.0.1 --port ${WEB_PORT} --quiet`,
      cwd: 'dev',
      port: WEB_PORT,
      env: { EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
      timeout: 900_000,
    },
  ],
});
