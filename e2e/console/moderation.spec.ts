import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { buildUniqueName, expect, test } from './console-test';
import { createMember, seedSession } from '../support/accounts';
import { findButton, findText } from '../support/app';
import { API_URL } from '../support/environment';
import { approvePost, getLatestPost, submitGuide } from '../support/posts';

async function openPendingGuide(consolePage: Page, title: string): Promise<void> {
  await consolePage.goto('moderation?kind=guide');
  await consolePage.getByRole('button', { name: title }).click();
}

async function confirmFirstReason(consolePage: Page): Promise<void> {
  await consolePage.getByRole('textbox', { name: '原因' }).waitFor();
  await consolePage.keyboard.press('1');
  await consolePage.keyboard.press('Enter');
}

test("a rejection's reason arrives as a notification", async ({ consolePage, page, request }) => {
  const author = await createMember(request);
  const title = buildUniqueName('低价代办');
  await submitGuide(request, author, { title });
  await openPendingGuide(consolePage, title);

  await consolePage.keyboard.press('r');
  await confirmFirstReason(consolePage);
  await consolePage.getByText('已驳回').waitFor();

  await seedSession(page, author.token);
  await page.goto('/notifications');
  await expect(findText(page, '含有广告或引流信息')).toBeVisible();
});

test('one keystroke, however long it is held, approves one post and opens the next', async ({
  consolePage,
  request,
}) => {
  const author = await createMember(request);
  const title = buildUniqueName('第一篇');
  await submitGuide(request, author, { title });
  await submitGuide(request, await createMember(request));
  await openPendingGuide(consolePage, title);
  const heading = consolePage.getByRole('article').getByRole('heading');

  await consolePage.keyboard.down('a');
  await expect(heading).not.toHaveText(title);
  await consolePage.keyboard.down('a');

  expect((await getLatestPost(request, author)).status).toBe('published');
  expect((await consolePage.requests()).filter((sent) => sent.url().endsWith('/approve'))).toHaveLength(1);
});

test('a post edited during review reloads with a notice', async ({ consolePage, request }) => {
  const author = await createMember(request);
  const guide = { type: 'question', section: 'other', title: buildUniqueName('求推荐') } as const;
  const { id } = await submitGuide(request, author, guide);
  await openPendingGuide(consolePage, guide.title);
  const body = '审核期间换上去的另一段正文。';
  await request.put(`${API_URL}/api/v1/me/guides/${id}`, {
    headers: author.headers,
    data: { ...guide, body },
  });

  await consolePage.keyboard.press('a');

  await expect(consolePage.getByRole('article').getByRole('alert')).toContainText('下面是最新版本');
  await expect(consolePage.getByRole('article')).toContainText(body);
});

test('a script tag in a post is shown as text', async ({ consolePage, request }) => {
  const title = buildUniqueName('代码求助');
  const body = '<script>console.error("executed")</script><img src=x onerror="console.error(1)">';
  await submitGuide(request, await createMember(request), { title, body });

  await openPendingGuide(consolePage, title);

  await expect(consolePage.getByRole('article')).toContainText(body);
});

test("a suspended user's posts disappear", async ({ consolePage, page, request }) => {
  const author = await createMember(request);
  const post = await submitGuide(request, author, { body: '这篇经验在封禁之前是看得到的。' });
  await approvePost(request, post);
  await page.goto(`/guides/${post.id}`);
  await expect(findText(page, '封禁之前是看得到的')).toBeVisible();

  await consolePage.goto(`users?query=${author.email}`);
  await findButton(consolePage, '封禁').click();
  await confirmFirstReason(consolePage);
  await findButton(consolePage, '解封').waitFor();

  await page.reload();
  await expect(findText(page, '内容已下架')).toBeVisible();
});

test('upholding a report takes the post down', async ({ consolePage, request }) => {
  const author = await createMember(request);
  const title = buildUniqueName('高薪招聘');
  const post = await submitGuide(request, author, { title });
  await approvePost(request, post);
  await request.post(`${API_URL}/api/v1/reports`, {
    data: { installationId: randomUUID(), targetType: 'post', targetId: post.id, reason: 'fraud' },
  });
  await consolePage.goto('reports');
  await findButton(consolePage.getByRole('row', { name: title }), '处理').click();

  await findButton(consolePage, '下架内容').click();
  await confirmFirstReason(consolePage);

  await expect(consolePage.getByText(title)).toHaveCount(0);
  expect((await getLatestPost(request, author)).status).toBe('rejected');
});
