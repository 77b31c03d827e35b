import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { createMember, seedSession } from '../support/accounts';
import { findButton, findHandOff, findText, seedLocation } from '../support/app';
import { listDemoPictures, pickImages } from '../support/images';
import { approvePost, getLatestPost } from '../support/posts';
import { expect, test } from '../support/test';

async function openDemoListing(page: Page): Promise<void> {
  await page.goto('/housing?source=personal&query=万景岗一房');
  await findText(page, '万景岗一房房东直租，带泳池').click();
}

async function fillRentalForm(page: Page, title: string): Promise<void> {
  const upload = page.waitForResponse(
    (response) => response.url().endsWith('/me/images') && response.request().method() === 'POST',
  );
  await pickImages(page, listDemoPictures('bedroom-2'));
  await upload;
  const textsByLabel = {
    标题: title,
    描述: '房东直租，家具家电齐全，随时看房。',
    月租: '＄１，２００',
    联系人: '周先生',
    电话: '012 000 799',
  };
  for (const [label, text] of Object.entries(textsByLabel)) {
    await page.getByRole('textbox', { name: label, exact: true }).fill(text);
  }
  await findButton(page, /^区域/).click();
  await page.getByRole('radio', { name: '棉芷区' }).click();
  await findButton(page, /^户型/).click();
  await page.getByRole('radio', { name: '2室' }).click();
  await findButton(page, '完成').click();
}

test('acceptance 11: a visitor who opens a personal listing sees a masked phone', async ({ page }) => {
  await openDemoListing(page);

  await expect(findText(page, '012 *** ***').first()).toBeVisible();
  await expect(page.getByText('012 000 701')).toHaveCount(0);
});

test('signing in from a masked phone returns to the listing with the number', async ({ page, request }) => {
  const { email, password } = await createMember(request);
  await openDemoListing(page);

  await findButton(page, '登录查看电话').click();
  await page.getByRole('tab', { name: '邮箱' }).click();
  await page.getByRole('textbox', { name: '邮箱' }).fill(email);
  await page.getByLabel('密码', { exact: true }).fill(password);
  await findButton(page, '登录').click();
  await findButton(page, '拨打电话').click();

  await expect(findHandOff(page)).toContainText('tel:+85512000701');
});

test('a visitor finds a listing by search once it is posted and approved', async ({
  page,
  request,
  browser,
}) => {
  const title = `棉芷两房 ${randomUUID().slice(0, 6)}`;
  const author = await createMember(request);
  await seedSession(page, author.token);
  await page.goto('/housing?source=personal');
  await findButton(page, '发布').click();
  await fillRentalForm(page, title);
  await findButton(page, '提交审核').click();
  await findText(page, /^已提交/).waitFor();

  await approvePost(request, await getLatestPost(request, author));

  const visitorPage = await browser.newPage();
  await visitorPage.goto(`/search?query=${encodeURIComponent(title)}`);
  await findButton(visitorPage, new RegExp(`^房源.*${title}`)).click();
  await expect(visitorPage.getByTestId('listing-price')).toHaveText('$1,200/月');
  await expect(findButton(visitorPage, '查看第 1 张照片')).toBeVisible();
  await visitorPage.close();
});

test('a visitor filters and sorts agency rentals', async ({ page }) => {
  await page.goto('/');
  await findButton(page, '租房买房').click();

  await findButton(page, '卧室').click();
  await page.getByRole('checkbox', { name: '三房' }).click();
  await findButton(page, '查看 5 套房源').click();
  await findButton(page, '排序').click();
  await findText(page, '价格从低到高').click();

  await expect(page.getByTestId('listing-price')).toHaveText([
    '$1,050/月',
    '$1,150/月',
    '$1,500/月',
    '$1,600/月',
    '$2,200/月',
  ]);
});

test('a price pin leads to its listing and on to navigation', async ({ page }) => {
  await seedLocation(page);
  await page.goto('/housing?deal=sale&query=百色河畔');
  await findButton(page, '地图').click();

  await findButton(page, /^\$8\.9万/).click();
  await findButton(page, /^百色河畔/).click();
  await findButton(page, '导航').click();
  await findText(page, /^(谷歌|Google)/).click();

  await expect(findHandOff(page)).toContainText('11.5508,104.9331');
});
