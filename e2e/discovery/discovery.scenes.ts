import { disconnectApi, findButton, findText, seedLocation, waitForPersistedText } from '../support/app';
import { API_URL } from '../support/environment';
import { captureScene } from '../support/screenshots';
import { test } from '../support/test';

test('home', async ({ page }) => {
  await seedLocation(page);
  await page.goto('/');
  await page.getByTestId('merchant-card').first().waitFor();
  await captureScene(page, 'home');
  await findButton(page, /^位置：/).click();
  await captureScene(page, 'location-sheet');
  await findButton(page, '在地图上选点').click();
  await captureScene(page, 'location-picker');
});

test('categories', async ({ page }) => {
  await page.goto('/categories');
  await findButton(page, /查看全部/).waitFor();
  await captureScene(page, 'categories');
  await findButton(page, /查看全部/).click();
  await captureScene(page, 'merchant-list');
  await findButton(page, '餐饮美食').click();
  await captureScene(page, 'merchant-list-category-sheet');
});

test('merchant detail', async ({ page }) => {
  await seedLocation(page);
  await page.goto('/search?query=蜀香居火锅');
  await page.getByTestId('merchant-card').first().click();
  await findText(page, '在售商品').waitFor();
  await captureScene(page, 'merchant-detail');
  await findButton(page, '导航').click();
  await captureScene(page, 'merchant-navigation-sheet');
  await findButton(page, '关闭').click();
  await findButton(page, /今天/).click();
  await findButton(page, /全部 \d+ 件/).click();
  await captureScene(page, 'merchant-products-sheet');
  await findButton(page, '关闭').click();
  await findButton(page, '菜单 1').scrollIntoViewIfNeeded();
  await captureScene(page, 'merchant-detail-scrolled');
  await findButton(page, '菜单 1').click();
  await captureScene(page, 'image-viewer');
});

test('preferences', async ({ page }) => {
  await page.goto('/preferences');
  await findText(page, '外观').waitFor();
  await captureScene(page, 'preferences');
});

test('loading state', async ({ page }) => {
  await page.route(`${API_URL}/**`, () => undefined);
  await page.goto('/');
  await page.getByRole('progressbar').waitFor();
  await captureScene(page, 'state-loading');
});

test('offline states', async ({ page }) => {
  await page.goto('/');
  await waitForPersistedText(page, 'recommendedFirst');
  await disconnectApi(page);
  await page.reload();
  await findText(page, /当前离线/).waitFor();
  await captureScene(page, 'state-offline');
  await findButton(page, '餐饮美食').click();
  await captureScene(page, 'state-error');
});

test('removed merchant', async ({ page }) => {
  await page.goto(`/merchants/${crypto.randomUUID()}`);
  await findText(page, '内容已下架').waitFor();
  await captureScene(page, 'state-removed');
});

test('unknown link', async ({ page }) => {
  await page.goto('/unknown/link');
  await findText(page, '找不到这个页面').waitFor();
  await captureScene(page, 'state-unknown-link');
});
