import type { Page } from '@playwright/test';

import { findButton, findText } from '../support/app';
import { expect, test } from '../support/test';

async function submitSearch(page: Page, query: string): Promise<void> {
  await page.getByRole('searchbox').fill(query);
  await page.getByRole('searchbox').press('Enter');
  await findButton(page, '筛选').waitFor();
}

test.beforeEach(({ page }) => page.goto('/search'));

test('acceptance 4: the recent list keeps the latest 10 of 11 searches until it is cleared', async ({
  page,
}) => {
  const queries = ['火锅', '超市', '酒店', '签证', '牙科', '快递', '租车', '理发', '装修', '驾校', '手机'];
  const recentSearches = page.getByRole('group', { name: '最近搜索' }).getByRole('button');

  for (const query of queries) await submitSearch(page, query);
  await findButton(page, '清除输入').click();
  await expect(recentSearches).toHaveText(queries.slice(1).reverse());

  await findButton(page, '清空').click();
  await expect(recentSearches).toHaveCount(0);
});

test('acceptance 5: a misspelt name shows the corrected term and its results', async ({ page }) => {
  await submitSearch(page, '蜀乡居');

  await expect(findText(page, '没有找到“蜀乡居”，已为你搜索“蜀香居”')).toBeVisible();
  await expect(findButton(page, /^蜀香居 ?火锅/)).toBeVisible();
});

test('a suggestion for typed pinyin leads to the merchant', async ({ page }) => {
  await page.getByRole('searchbox').fill('meijiang');

  await findButton(page, '湄江茶餐厅').click();

  await expect(page.getByTestId('merchant-card').first()).toContainText('湄江茶餐厅');
});

test('the name of another city finds merchants there', async ({ page }) => {
  await submitSearch(page, '西港火锅');

  await expect(page.getByTestId('merchant-card').first()).toContainText('火锅 · 西港');
});

test('a related product leads to its merchant', async ({ page }) => {
  await submitSearch(page, '牛油鸳鸯锅');

  await findButton(page, /^牛油鸳鸯锅.*蜀香居火锅/).click();

  await expect(page.getByRole('heading', { name: '蜀香居火锅' })).toBeVisible();
});

test('an area filter lists as many merchants as its chip counts', async ({ page }) => {
  await submitSearch(page, '火锅');
  await findButton(page, '区域').click();
  const areaChip = page.getByRole('checkbox', { name: /^万景岗区 \d+/ });
  const merchantCount = (await areaChip.innerText()).match(/\d+/)?.[0];

  await areaChip.click();
  await findButton(page, `查看 ${merchantCount} 家商家`).click();

  await expect(findText(page, `已显示全部 ${merchantCount} 家`)).toBeVisible();
});
