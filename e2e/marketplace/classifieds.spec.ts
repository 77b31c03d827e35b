import { randomUUID } from 'node:crypto';

import type { APIRequestContext } from '@playwright/test';

import { createMember, seedSession, type TestMember } from '../support/accounts';
import { findButton, findText } from '../support/app';
import { executeSql } from '../support/database';
import { API_URL } from '../support/environment';
import { buildPhotoFile, pickImages } from '../support/images';
import { approvePost, getLatestPost } from '../support/posts';
import { expect, test } from '../support/test';

let author: TestMember;

test.beforeEach(async ({ page, request }) => {
  author = await createMember(request);
  await seedSession(page, author.token);
});

async function publishClassified(request: APIRequestContext, approvedDaysAgo: number): Promise<void> {
  const id = randomUUID();
  await request.put(`${API_URL}/api/v1/me/classifieds/${id}`, {
    headers: author.headers,
    data: {
      category: 'secondhand',
      city: 'kampot',
      title: '落地电风扇',
      body: '用了半年，三档风速都正常。',
      phone: '012 000 777',
      imageIds: [],
    },
    failOnStatusCode: true,
  });
  await approvePost(request, await getLatestPost(request, author));
  await executeSql(
    'UPDATE posts SET approved_at = approved_at - $2::interval, expires_at = expires_at - $2::interval WHERE id = $1',
    [id, `${approvedDaysAgo} days`],
  );
}

test('acceptance 9: a 7th image is refused', async ({ page }) => {
  const uploadedImages = findButton(page, /已上传/);
  await page.goto('/classifieds/edit');
  await pickImages(
    page,
    Array.from({ length: 6 }, () => buildPhotoFile()),
  );
  await expect(uploadedImages).toHaveCount(6);

  await findButton(page, '添加照片').click();

  await expect(findText(page, '最多只能添加 6 张图片')).toBeVisible();
  await expect(uploadedImages).toHaveCount(6);
});

test('acceptance 9: a 6 MB image is refused', async ({ page }) => {
  await page.goto('/classifieds/edit');

  await pickImages(page, buildPhotoFile(6 * 1024 * 1024));

  await expect(findText(page, /图片不能超过 5 MB/)).toBeVisible();
  await expect(findText(page, '0/6')).toBeVisible();
});

test('acceptance 10: a classified approved 31 days ago shows as expired', async ({ page, request }) => {
  await publishClassified(request, 31);

  await page.goto('/my-posts');

  await expect(findText(page, '已过期')).toBeVisible();
});

test('an expired classified is resubmitted from my posts', async ({ page, request }) => {
  await publishClassified(request, 31);
  await page.goto('/my-posts');

  await findButton(page, /重新发布/).click();
  await findButton(page, '提交审核').click();

  await expect(findText(page, '审核中')).toBeVisible();
});

test('a visitor finds a classified by search after its approval', async ({ page, request }) => {
  const title = `露营折叠桌 ${randomUUID().slice(0, 8)}`;
  await page.goto('/my-posts');
  await findButton(page, '发布').click();
  await findButton(page.getByRole('dialog'), /分类信息/).click();
  await page.getByLabel('标题').fill(title);
  await page.getByLabel('描述').fill('铝合金桌面，只用过两次，带收纳袋。');
  await page.getByLabel('价格').fill('１８');
  await page.getByLabel('电话').fill('012 000 778');
  await findButton(page, '提交审核').click();
  await expect(findText(page, '审核中')).toBeVisible();
  await approvePost(request, await getLatestPost(request, author));

  await page.evaluate(() => localStorage.removeItem('session-token'));
  await page.goto(`/search?query=${encodeURIComponent(title)}`);
  await findButton(page, new RegExp(title)).click();

  await expect(findText(page, '$18')).toBeVisible();
  await expect(findButton(page, '拨打电话')).toBeVisible();
});

test('the categories tab leads to jobs, each with the warning', async ({ page }) => {
  await page.goto('/categories');

  await findButton(page, '招聘').click();
  await findButton(page, /川菜馆招炒锅师傅/).click();

  await expect(findText(page, '警惕虚假招聘')).toBeVisible();
});
