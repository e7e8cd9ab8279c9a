import { defineConfig, type PlaywrightTestConfig } from '@playwright/test';

import { PREVIEW_URL, usesRunningServers } from './e2e/support/addresses';
import { findChromium } from './e2e/support/chromium';

/** `startCommand` runs with DATABASE_URL set to a temporary database. */
export function defineTestServers(startCommand: string): PlaywrightTestConfig['webServer'] {
  if (usesRunningServers) return undefined;
  return {
    command: `server/.venv/bin/python -m dev.with_temporary_database ${startCommand}`,
    env: { PYTHONPATH: 'server' },
    url: PREVIEW_URL,
    // The first run bundles the app with an empty Metro cache.
    timeout: 15 * 60_000,
    gracefulShutdown: { signal: 'SIGINT', timeout: 20_000 },
  };
}

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  webServer: defineTestServers('tsx scripts/startTestServers.ts'),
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
