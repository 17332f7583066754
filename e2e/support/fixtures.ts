import { test as baseTest, expect, type BrowserContext, type Page } from '@playwright/test';

// Chromium itself logs each failed request, also when a test goes offline or expects a refusal,
// and each remote image that an email's content security policy blocks.
const NETWORK_LOG =
  /^(Failed to load resource|WebSocket connection to|Loading the image .* violates)/;

interface Fixtures {
  /** Fails the test when it is not empty at the end. */
  consoleErrors: string[];
  /** A second phone, with its own storage, for another user. */
  secondPage: Page;
}

function collectErrors(context: BrowserContext, errors: string[]): void {
  context.on('weberror', (webError) => errors.push(String(webError.error().stack)));
  context.on('console', (message) => {
    if (message.type() === 'error' && !NETWORK_LOG.test(message.text()))
      errors.push(message.text());
  });
}

export const test = baseTest.extend<Fixtures>({
  consoleErrors: [
    async ({ context }, runTest) => {
      const errors: string[] = [];
      collectErrors(context, errors);
      await runTest(errors);
      expect(errors, 'console errors').toEqual([]);
    },
    { auto: true },
  ],
  secondPage: async ({ browser, consoleErrors }, runTest) => {
    const context = await browser.newContext();
    collectErrors(context, consoleErrors);
    await runTest(await context.newPage());
    await context.close();
  },
});
