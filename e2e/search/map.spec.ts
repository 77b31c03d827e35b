import type { APIRequestContext, Page } from '@playwright/test';

import type { Schemas } from '@jianlin/api-schema';

import { getDistance } from '../../apps/mobile/src/utils/geo';
import { BKK1, findButton, seedLocation } from '../support/app';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/test';

/** Measures the distances here, so that the server's radius filter is not its own reference. */
async function countMerchantsWithin(request: APIRequestContext, radiusM: number): Promise<number> {
  const merchants: Schemas['MerchantSummary'][] = [];
  let cursor: string | null = null;
  do {
    const response = await request.get(`${API_URL}/api/v1/merchants`, { params: cursor ? { cursor } : {} });
    const page: Schemas['MerchantPage'] = await response.json();
    merchants.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return merchants.filter(({ location }) => location && getDistance(BKK1, location) <= radiusM).length;
}

/** Counts a pin as one merchant and a cluster as its number, for the markers inside the window. */
function countMerchantsInView(page: Page): Promise<number> {
  return page
    .getByTestId('map')
    .getByRole('button')
    .evaluateAll((markers) =>
      markers
        .filter((marker) => {
          const { left, right, top, bottom } = marker.getBoundingClientRect();
          return left >= 0 && top >= 0 && right <= innerWidth && bottom <= innerHeight;
        })
        .reduce((count, marker) => count + Number(marker.textContent || 1), 0),
    );
}

test.beforeEach(({ page }) => seedLocation(page));

test('acceptance 6: 2 km on the map fits exactly the merchants within 2 km', async ({ page, request }) => {
  await page.goto('/');
  await findButton(page, '地图找店').click();

  await page.getByRole('checkbox', { name: '2km' }).click();

  await expect(async () => {
    expect(await countMerchantsInView(page)).toBe(await countMerchantsWithin(request, 2000));
  }).toPass({ timeout: 30_000 });
});

test('a pin opens a card that leads to the merchant', async ({ page }) => {
  await page.goto('/merchants/map?query=蜀香居火锅');

  await findButton(page, '蜀香居火锅').click();
  await findButton(page, /^蜀香居火锅.*万景岗区/).click();

  await expect(page.getByRole('heading', { name: '蜀香居火锅' })).toBeVisible();
});

test('a pin at the edge moves into view when it is selected', async ({ page }) => {
  await page.goto('/merchants/map?query=蜀香居火锅');
  const pin = findButton(page, '蜀香居火锅');
  await pin.waitFor();
  await page.mouse.move(100, 250);
  await page.mouse.down();
  await page.mouse.move(285, 250, { steps: 5 });
  await page.mouse.up();
  await expect(pin).not.toBeInViewport({ ratio: 1 });

  await pin.dispatchEvent('click');

  await expect(pin).toBeInViewport({ ratio: 1 });
});

test('the list and the map hand their filters to each other', async ({ page }) => {
  await page.goto('/search?query=火锅');

  await findButton(page, '地图').click();
  await page.getByRole('checkbox', { name: '5km' }).click();
  await findButton(page, '列表').click();

  await expect(page.getByRole('searchbox')).toHaveValue('火锅');
  await expect(findButton(page, '5km 内')).toBeVisible();
});
