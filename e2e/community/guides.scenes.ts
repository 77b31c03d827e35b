import type { Page } from '@playwright/test';

import { seedSession, signInWithLogin } from '../support/accounts';
import { findButton, findText } from '../support/app';
import { openMerchant } from '../support/merchants';
import { captureScene } from '../support/screenshots';
import { test } from '../support/test';

test.beforeEach(async ({ page, request }) => {
  await seedSession(page, (await signInWithLogin(request, 'member')).token);
});

async function scrollToHeading(page: Page, name: string): Promise<void> {
  await page.getByRole('heading', { name, exact: true }).evaluate((heading) => heading.scrollIntoView());
}

test('guide list and search', async ({ page }) => {
  await page.goto('/guides');
  await findButton(page, /^签证延期/).waitFor();
  await captureScene(page, 'guides');
  await page.getByRole('tab', { name: '待回答' }).click();
  await captureScene(page, 'guides-unanswered');
  await findButton(page, '全部').click();
  await captureScene(page, 'guides-section-sheet');
  await findButton(page, '子女教育').click();
  await captureScene(page, 'guides-empty');
  await findButton(page, '搜索指南').click();
  await captureScene(page, 'guide-search');
  await findButton(page, '劳工证').click();
  await captureScene(page, 'guide-search-results');
});

test('editorial guide', async ({ page }) => {
  await page.goto('/guides');
  await findButton(page, /^签证延期/).click();
  await findText(page, /以官方最新规定为准/)
    .first()
    .waitFor();
  await captureScene(page, 'guide-header');
  await page.getByRole('checkbox', { name: '护照原件' }).click();
  await captureScene(page, 'guide');
  await scrollToHeading(page, '办理流程');
  await captureScene(page, 'guide-steps');
  await scrollToHeading(page, '参考链接');
  await captureScene(page, 'guide-comments');
});

test('experience', async ({ page }) => {
  await page.goto('/guides/search');
  await page.getByRole('searchbox').fill('手机');
  await captureScene(page, 'guide-search-mixed');
  await findButton(page, /在路边被抢/).click();
  await findText(page, '评论 3').waitFor();
  await captureScene(page, 'experience');
});

test('question and editors', async ({ page }) => {
  await page.goto('/guides/search');
  await page.getByRole('searchbox').fill('住址登记');
  await findButton(page, /^房东没给我做/).click();
  await findText(page, '回答 3').waitFor();
  await captureScene(page, 'question');
  await findButton(page, '更多').click();
  await captureScene(page, 'post-menu');
  await findButton(page, '关闭').click();
  await findButton(page, '写回答').click();
  await captureScene(page, 'comment-editor');
  await page.goto('/guides/edit');
  await findButton(page, '提交审核').click();
  await captureScene(page, 'guide-editor-errors');
});

test('reviews', async ({ page }) => {
  await openMerchant(page, '湄江茶餐厅');
  await page.getByTestId('review').nth(1).waitFor();
  await scrollToHeading(page, '评价');
  await captureScene(page, 'review-section');
  await findButton(page, '改评价').click();
  await captureScene(page, 'review-editor');
  await openMerchant(page, '蜀香居火锅');
  await findButton(page, '查看全部评价').click();
  await captureScene(page, 'reviews');
  await openMerchant(page, '汉口过早');
  await findButton(page, '写第一条').scrollIntoViewIfNeeded();
  await captureScene(page, 'review-section-empty');
});
