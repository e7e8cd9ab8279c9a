import { defineConfig } from '@playwright/test';

import { PREVIEW_URL, usesRunningServers } from './e2e/support/addresses';
import { findChromium } from './e2e/support/chromium';

const testServers = {
  command: 'server/.venv/bin/python -m dev.with_temporary_database tsx scripts/startTestServers.ts',
  env: { PYTHONPATH: 'server' },
  url: PREVIEW_URL,
  // The first run bundles the app with an empty Metro cache.
  timeout: 15 * 60_000,
  gracefulShutdown: { signal: 'SIGINT', timeout: 20_000 },
} as const;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  webServer: usesRunningServers ? undefined : testServers,
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Paris',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
});
