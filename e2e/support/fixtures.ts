import { test as baseTest, expect } from '@playwright/test';

import { createPractice, type Practice } from './practice';

const HOT_RELOAD_SOCKET_PATTERN = /\/(hot|message)(\?|$)/;

export const test = baseTest.extend<{ practice: Practice; uncaughtErrors: Error[] }>({
  // Against `npm run dev`, an edited file would otherwise reload the page in mid-test.
  context: async ({ context }, provide) => {
    await context.routeWebSocket(HOT_RELOAD_SOCKET_PATTERN, () => {});
    await provide(context);
  },

  /** Fails the test when a page throws. */
  uncaughtErrors: [
    async ({ context }, provide) => {
      const errors: Error[] = [];
      context.on('weberror', (webError) => errors.push(webError.error()));
      await provide(errors);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],

  practice: async ({}, provide) => provide(await createPractice()),
});

export { expect };
