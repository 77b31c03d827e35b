import { findButton, findText, seedLocation, seedStorage } from '../support/app';
import { captureScene } from '../support/screenshots';
import { test } from '../support/test';

test.beforeEach(({ page }) => seedLocation(page));

test('search', async ({ page }) => {
  const terms = ['火锅', '签证续签', '中文牙科', '西港 海鲜', '搬家', '国际快递'];
  await seedStorage(page, 'recent-searches', JSON.stringify({ state: { terms }, version: 1 }));
  await page.goto('/search');
  await findText(page, '热门搜索').waitFor();
  await captureScene(page, 'search');
  await page.getByRole('searchbox').fill('huoguo');
  await captureScene(page, 'search-suggestions');
  await page.getByRole('searchbox').fill('蜀乡居');
  await page.keyboard.press('Enter');
  await findText(page, /已为你搜索/).waitFor();
  await captureScene(page, 'search-correction');
});

test('search results', async ({ page }) => {
  await page.goto('/search?query=签证');
  await findText(page, '相关商品').waitFor();
  await page.getByTestId('merchant-card').first().hover();
  await page.mouse.wheel(0, 200);
  await captureScene(page, 'search-results');
  await findButton(page, /^全部/).click();
  await captureScene(page, 'search-products');
});

test('filters', async ({ page }) => {
  await page.goto('/merchants?categoryId=hot-pot&radiusKm=5');
  await findButton(page, '筛选').click();
  await captureScene(page, 'filter-sheet');
});

test('empty result', async ({ page }) => {
  await page.goto('/search?query=驾校&radiusKm=1');
  await findButton(page, '扩大到 2km').waitFor();
  await captureScene(page, 'search-empty');
});

test('map', async ({ page }) => {
  await page.goto('/merchants/map?radiusKm=2');
  await findButton(page.getByTestId('map'), /^\D/).first().dispatchEvent('click');
  await captureScene(page, 'merchant-map');
});
