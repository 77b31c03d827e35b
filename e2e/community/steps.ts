import type { Browser, Page } from '@playwright/test';

import type { Schemas } from '@jianlin/api-schema';

import { API_URL } from '../support/environment';

export async function openMerchant(page: Page, name: string): Promise<void> {
  const response = await page.request.get(`${API_URL}/api/v1/merchants`, { params: { query: name } });
  const [merchant] = ((await response.json()) as Schemas['MerchantPage']).items;
  await page.goto(`/merchants/${merchant?.id}`);
}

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
