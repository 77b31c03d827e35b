import { randomUUID } from 'node:crypto';

import type { APIRequestContext, Page } from '@playwright/test';

import type { Schemas } from '@jianlin/api-schema';

import { createMember, seedSession, signInWithLogin } from '../support/accounts';
import { findButton, findText, waitForPersistedText } from '../support/app';
import { API_URL } from '../support/environment';
import { approvePost, submitGuide } from '../support/posts';
import { expect, test } from '../support/test';

async function publishGuide(
  request: APIRequestContext,
): Promise<{ id: string; title: string; authorId: string }> {
  const author = await createMember(request);
  const title = `代办各种证件 ${randomUUID().slice(0, 8)}`;
  const guide = await submitGuide(request, author, { title });
  await approvePost(request, guide);
  return { id: guide.id, title, authorId: author.id };
}

async function reportOpenPost(page: Page): Promise<void> {
  await findButton(page, '更多').click();
  await findButton(page, '举报内容').click();
  await page.getByRole('radio', { name: '涉嫌诈骗' }).click();
  await page.getByLabel('补充说明').fill('要求先转账');
  await findButton(page, '提交举报').click();
}

test("a visitor's report reaches the moderators with a snapshot", async ({ page, request }) => {
  const { id, title } = await publishGuide(request);
  await page.goto(`/guides/${id}`);

  await reportOpenPost(page);

  await expect(findText(page, '举报已提交')).toBeVisible();
  const { headers } = await signInWithLogin(request, 'moderator');
  const response = await request.get(`${API_URL}/api/v1/admin/reports?limit=50`, { headers });
  const { items } = (await response.json()) as Schemas['ReportPage'];
  expect(items.find((report) => report.targetId === id)).toMatchObject({
    reason: 'fraud',
    note: '要求先转账',
    snapshot: { title },
  });
});

test('one installation cannot report the same post twice', async ({ page, request }) => {
  await page.goto(`/guides/${(await publishGuide(request)).id}`);
  await reportOpenPost(page);
  await findButton(page, '完成').click();

  await reportOpenPost(page);

  await expect(findText(page, '你已经举报过了')).toBeVisible();
});

test("blocking removes the author's post from the list and from everything stored on the phone", async ({
  page,
  request,
}) => {
  const { title } = await publishGuide(request);
  await seedSession(page, (await createMember(request)).token);
  await page.goto('/guides');
  await findText(page, /^最新$/).click();
  await findText(page, title).click();
  await waitForPersistedText(page, title);

  await findButton(page, '更多').click();
  await findButton(page, '屏蔽发布者').click();
  await findButton(page, '确认屏蔽').click();

  await findText(page, '已屏蔽').waitFor();
  await expect(findText(page, title)).toHaveCount(0);
  await expect.poll(() => page.evaluate(() => Object.values(localStorage).join())).not.toContain(title);
});

test("unblocking shows the author's post again", async ({ page, request }) => {
  const { id, title, authorId } = await publishGuide(request);
  const { token, headers } = await createMember(request);
  await request.put(`${API_URL}/api/v1/me/blocks/${authorId}`, { headers });
  await seedSession(page, token);
  await page.goto('/blocks');

  await findButton(page, /^解除屏蔽/).click();
  await findText(page, '没有屏蔽任何人').waitFor();

  await page.goto(`/guides/${id}`);
  await expect(findText(page, title)).toBeVisible();
});
