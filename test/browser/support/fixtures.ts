import { test as base, expect } from '@playwright/test';

import { setFixedTime, START_TIME } from './fixedClock';
import { REFERENCE_PHONE } from './phones';
import { PreviewApp } from './previewApp';

interface Fixtures {
  app: PreviewApp;
  /** Matches the console errors of a test that causes one. */
  expectedConsoleError: RegExp | null;
  failOnConsole: void;
}

export const test = base.extend<Fixtures>({
  expectedConsoleError: [null, { option: true }],

  failOnConsole: [
    async ({ page, expectedConsoleError }, runTest) => {
      const messages: string[] = [];
      page.on('console', (message) => {
        if (['error', 'warning'].includes(message.type())) messages.push(message.text());
      });
      page.on('pageerror', (error) => messages.push(String(error)));
      await runTest();
      const unexpectedMessages = messages.filter((message) => !expectedConsoleError?.test(message));
      expect(unexpectedMessages, 'console errors, warnings and page errors').toEqual([]);
    },
    { auto: true },
  ],

  app: async ({ page, context }, runTest) => {
    const app = new PreviewApp(page, await context.newCDPSession(page));
    await setFixedTime(page, START_TIME);
    await app.emulatePhone(REFERENCE_PHONE);
    await runTest(app);
  },
});

export { expect };
