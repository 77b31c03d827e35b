import { findButton, findText, seedLocation } from '../support/app';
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
  await captureScene(page, 'merchant-hours');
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

test('denied location', async ({ page }) => {
  await page.goto('/');
  await findButton(page, '开启定位').click();
  await findText(page, '没有获得定位权限').waitFor();
  await captureScene(page, 'location-denied');
});
