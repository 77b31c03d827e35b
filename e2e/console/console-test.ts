import { randomInt } from 'node:crypto';

import type { Page } from '@playwright/test';

import { signInWithLogin } from '../support/accounts';
import { seedStorage } from '../support/app';
import { CONSOLE_URL } from '../support/environment';
import { collectErrors, expect, test as phoneTest } from '../support/test';

interface ConsoleFixtures {
  /** A desktop browser that is not signed in. Relative addresses are the console's. */
  desktopPage: Page;
  /** The same browser, signed in as the test moderator. */
  consolePage: Page;
}

/** `page` stays the phone, so that one test can act in the console and look in the app. */
export const test = phoneTest.extend<ConsoleFixtures>({
  desktopPage: async ({ browser }, runTest) => {
    const context = await browser.newContext({
      baseURL: `${CONSOLE_URL}/`,
      viewport: { width: 1440, height: 900 },
    });
    const page = await context.newPage();
    const errors = collectErrors(page);

    await runTest(page);

    await context.close();
    expect(errors).toEqual([]);
  },
  consolePage: async ({ desktopPage, request }, runTest) => {
    const { token } = await signInWithLogin(request, 'moderator');
    await seedStorage(desktopPage, 'console-session-token', token);
    await runTest(desktopPage);
  },
});

export { expect };

/** Tests share one database, so each finds its own rows by name. */
export function buildUniqueName(prefix: string): string {
  return `${prefix}${randomInt(100_000, 1_000_000)}`;
}

export async function selectOption(page: Page, label: string, option: string): Promise<void> {
  const select = page.getByRole('combobox', { name: label, exact: true }).last();
  await select.fill(option);
  await select.press('Enter');
}

export async function uploadMerchantRows(page: Page, rows: string[]): Promise<void> {
  const buffer = Buffer.from(['名称,分类,城市,区域,电话', ...rows].join('\n'));
  await page.goto('merchant-import');
  await page.locator('input[type=file]').setInputFiles({ name: '商家.csv', mimeType: 'text/csv', buffer });
}
