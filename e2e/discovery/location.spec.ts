import type { Page } from '@playwright/test';

import { BKK1, findButton, findText, seedLocation } from '../support/app';
import { expect, test } from '../support/test';

const HOUR_MS = 3_600_000;

async function readDistancesInMeters(page: Page): Promise<number[]> {
  const labels = page.getByTestId('merchant-distance');
  await labels.nth(2).waitFor();
  const rows = await labels.evaluateAll((elements) =>
    elements.map((element) => ({ top: element.getBoundingClientRect().top, text: element.textContent })),
  );
  return rows
    .sort((first, second) => first.top - second.top)
    .map(({ text }) => parseFloat(text) * (text.endsWith('km') ? 1000 : 1));
}

test('acceptance 1: a fresh install shows the grid and the feed without a location prompt', async ({
  page,
}) => {
  let promptCount = 0;
  await page.exposeFunction('countLocationPrompt', () => promptCount++);
  await page.addInitScript('navigator.geolocation.getCurrentPosition = () => window.countLocationPrompt()');

  await page.goto('/');

  await expect(
    findButton(page, /^(餐饮美食|超市购物|酒店住宿|商务服务|租房买房|办事指南|旅游攻略|常用网站)$/),
  ).toHaveCount(8);
  await expect(page.getByTestId('merchant-card').first()).toBeVisible();
  expect(promptCount).toBe(0);
});

test('acceptance 2: after a denial, a point picked by hand sorts the feed by distance', async ({ page }) => {
  await page.goto('/');

  await findButton(page, '开启定位').click();
  await expect(findText(page, '没有获得定位权限')).toBeVisible();
  await findButton(page, '手动选择位置').click();
  await findButton(page, '确认位置').click();

  const distances = await readDistancesInMeters(page);
  expect(distances).toEqual(distances.toSorted((first, second) => first - second));
});

test('acceptance 3: a location saved 25 hours ago is discarded', async ({ page }) => {
  await seedLocation(page, BKK1, Date.now() - 25 * HOUR_MS);
  const feedRequest = page.waitForRequest(/\/merchants\?/);

  await page.goto('/');

  await expect(findButton(page, '位置：金边 · 未定位')).toBeVisible();
  expect((await feedRequest).url()).not.toContain('nearest');
});

test('a granted position selects its city', async ({ page, context }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 13.36, longitude: 103.86 });
  await page.goto('/');
  await findButton(page, '位置：金边 · 未定位').waitFor();

  await findButton(page, '开启定位').click();

  await expect(findButton(page, /^位置：暹粒 · .+附近$/)).toBeVisible();
});
