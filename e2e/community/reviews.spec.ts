import type { Page } from '@playwright/test';

import { checkAsVisitor } from './steps';
import { createMember, seedSession } from '../support/accounts';
import { findButton, findText } from '../support/app';
import { openMerchant } from '../support/merchants';
import { approvePost, getLatestPost } from '../support/posts';
import { expect, test } from '../support/test';

async function submitReview(page: Page, text: string): Promise<void> {
  await page.getByRole('radio', { name: '4 星，满意' }).click();
  await page.getByLabel('评价内容').fill(text);
  await findButton(page, '提交审核').click();
}

test('acceptance 7: a 3-character review is blocked, and a 4-character one is pending in my posts', async ({
  page,
  request,
}) => {
  await seedSession(page, (await createMember(request)).token);
  await openMerchant(page, '菌子山房');
  await findButton(page, '写评价').click();

  await submitReview(page, '很好吃');
  await expect(findText(page, '评价至少 4 个字')).toBeVisible();

  await submitReview(page, '非常好吃');
  await expect(page.getByTestId('review')).toContainText('审核中');
  await page.goto('/my-posts');
  await expect(findText(page, '非常好吃')).toBeVisible();
  await expect(findText(page, /^审核中$/)).toBeVisible();
});

test('a review is public after approval and hidden again after an edit', async ({
  page,
  request,
  browser,
}) => {
  const author = await createMember(request);
  await seedSession(page, author.token);
  await openMerchant(page, '徽州人家');
  const merchantUrl = page.url();
  await findButton(page, '写评价').click();
  await submitReview(page, '臭鳜鱼很地道');
  await expect(page.getByTestId('review')).toContainText('审核中');

  await approvePost(request, await getLatestPost(request, author));
  await checkAsVisitor(browser, merchantUrl, async (visitorPage) => {
    await expect(visitorPage.getByTestId('review')).toContainText('臭鳜鱼很地道');
    await expect(visitorPage.getByRole('img', { name: '4 星 1 条' })).toBeVisible();
  });

  await expect(page.getByTestId('review')).not.toContainText('审核中');
  await findButton(page, '改评价').click();
  await submitReview(page, '毛豆腐也值得点');
  await findButton(page, '提交修改').click();
  await expect(page.getByTestId('review')).toContainText('审核中');
  await checkAsVisitor(browser, merchantUrl, (visitorPage) =>
    expect(findButton(visitorPage, '写第一条')).toBeVisible(),
  );
});
