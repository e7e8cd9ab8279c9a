import { defineConfig } from '@playwright/test';

import testConfig, { defineTestServers } from './playwright.config';

export default defineConfig({
  ...testConfig,
  testDir: 'e2e/screenshots',
  testMatch: '*.capture.ts',
  // One test captures a whole group of screens.
  timeout: 10 * 60_000,
  webServer: defineTestServers(
    `sh -c 'server/.venv/bin/python -m dev.prepare && tsx scripts/startTestServers.ts'`,
  ),
});
