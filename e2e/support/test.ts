import { test as base, expect, type Page } from '@playwright/test';

/** The status bar and home indicator of a current iPhone. */
const SAFE_AREA_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };

/** Returns a list that receives every error that the page logs or throws. */
export function collectErrors(page: Page): string[] {
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => {
    // Chromium logs every refused request, and tests provoke those on purpose.
    const isNetworkLog = /^(Failed to load resource|WebSocket connection to)/.test(message.text());
    if (message.type() === 'error' && !isNetworkLog) errors.push(message.text());
  });
  return errors;
}

/** Playwright's `test`, with safe areas, and failing on any error that the app logs or throws. */
export const test = base.extend({
  page: async ({ page }, runTest) => {
    const errors = collectErrors(page);
    const devToolsSession = await page.context().newCDPSession(page);
    await devToolsSession.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });

    await runTest(page);

    expect(errors).toEqual([]);
  },
});

export { expect };
