import type { Browser, Page } from '@playwright/test';

/** Opens `url` on another phone, which is signed out and has no cache. */
export async function checkAsVisitor(
  browser: Browser,
  url: string,
  checkPage: (page: Page) => Promise<void>,
): Promise<void> {
  const page = await browser.newPage();
  await page.goto(url);
  await checkPage(page);
  await page.close();
}
