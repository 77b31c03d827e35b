import {
  disconnectApi,
  findButton,
  findHandOff,
  findText,
  seedLocation,
  waitForPersistedText,
} from '../support/app';
import { expect, test } from '../support/test';

test('home → category → nearest → detail → navigate', async ({ page }) => {
  await seedLocation(page);
  await page.goto('/');

  await findButton(page, '餐饮美食').click();
  await page.getByRole('checkbox', { name: '离我最近' }).click();
  await findButton(page, /^蜀香居火锅/).click();
  await findButton(page, '导航').click();
  await findButton(page, '高德地图').click();

  await expect(findHandOff(page)).toContainText(`dname=${encodeURIComponent('蜀香居火锅')}`);
});

test('a category list pages to the count that the categories tab shows', async ({ page }) => {
  await page.goto('/categories');
  const banner = findButton(page, /查看全部/);
  const merchantCount = (await banner.innerText()).match(/\d+/)?.[0];

  await banner.click();

  await expect(async () => {
    await page.mouse.move(200, 500);
    await page.mouse.wheel(0, 3000);
    await expect(findText(page, `已显示全部 ${merchantCount} 家`)).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [100] });
});

test('a full page of the home feed is under 6 KB compressed', async ({ page }) => {
  const feedResponse = page.waitForResponse('**/api/v1/merchants?*');

  await page.goto('/');

  const response = await feedResponse;
  expect((await response.json()).items).toHaveLength(20);
  expect(Number(response.headers()['content-length'])).toBeLessThan(6000);
});

test('pressing the current tab scrolls to the top', async ({ page }) => {
  await page.goto('/');
  await page.getByTestId('merchant-card').first().hover();
  await page.mouse.wheel(0, 1200);
  await expect(findButton(page, '租房买房')).not.toBeInViewport();

  await page.getByRole('tab', { name: '首页' }).click();

  await expect(findButton(page, '租房买房')).toBeInViewport();
});

test('a swipe in the full-screen viewer shows the next photo', async ({ page }) => {
  await page.goto('/search?query=蜀香居火锅');
  await page.getByTestId('merchant-card').first().click();
  await findButton(page, '环境照片 1').click();
  await page.getByRole('dialog').getByTestId('photo').first().waitFor();

  await page.mouse.move(360, 420);
  await page.mouse.down();
  await page.mouse.move(20, 420, { steps: 12 });
  await page.mouse.up();

  await expect(findText(page, /^2 \/ \d$/)).toBeVisible();
});

test('the feed is readable after a restart without the server', async ({ page }) => {
  await page.goto('/');
  await waitForPersistedText(page, 'recommendedFirst');

  await disconnectApi(page);
  await page.reload();

  await expect(findText(page, /当前离线/)).toBeVisible();
  await expect(page.getByTestId('merchant-card').first()).toBeVisible();
});

test('the dark appearance outlasts a restart', async ({ page }) => {
  await page.goto('/preferences');

  await page.getByRole('radio', { name: '深色' }).click();
  await page.reload();

  await expect(page.getByRole('heading', { name: '外观' })).toHaveCSS('color', 'rgb(242, 241, 236)');
});
