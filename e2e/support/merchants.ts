import type { Page } from '@playwright/test';

import type { Schemas } from '@jianlin/api-schema';

import { API_URL } from '../support/environment';

/** Opens the detail of the best match for `name`. */
export async function openMerchant(page: Page, name: string): Promise<void> {
  const response = await page.request.get(`${API_URL}/api/v1/merchants`, { params: { query: name } });
  const [merchant] = ((await response.json()) as Schemas['MerchantPage']).items;
  await page.goto(`/merchants/${merchant?.id}`);
}
