import { defineConfig } from '@playwright/test';
import which from 'which';

const PORT = 4173;
/** Set E2E_BASE_URL to use a running `npm run dev` instead of a new export. */
const externalUrl = process.env.E2E_BASE_URL;
// The headless shell draws no browser window, and so opens each page sooner.
const chromiumPath =
  process.env.CHROMIUM_PATH ?? which.sync('chromium-headless-shell', { nothrow: true }) ?? which.sync('chromium');

export default defineConfig({
  fullyParallel: true,
  workers: '75%',
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: externalUrl ?? `http://localhost:${PORT}`,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/New_York',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: chromiumPath },
  },
  projects: [
    { name: 'checks', testDir: 'e2e/checks' },
    { name: 'screenshots', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 2 } },
    { name: 'benchmarks', testDir: 'e2e/benchmarks', workers: 1, timeout: 1_800_000 },
  ],
  webServer:
    externalUrl === undefined
      ? { command: `npm run export:web && sirv dev/dist --port ${PORT} --quiet`, port: PORT, timeout: 600_000 }
      : undefined,
});
