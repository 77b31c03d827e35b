import type { Page } from '@playwright/test';

import { checkAsVisitor } from './steps';
import { createMember, seedSession } from '../support/accounts';
import { findButton, findHandOff, findText } from '../support/app';
import { approvePost, getLatestPost, submitGuide } from '../support/posts';
import { expect, test } from '../support/test';

async function openVisaGuide(page: Page): Promise<void> {
  await page.goto('/');
  await findButton(page, '办事指南').click();
  await findButton(page, /^签证延期/).click();
}

test('a guide is public after approval and hidden again after an edit', async ({
  page,
  request,
  browser,
}) => {
  const author = await createMember(request);
  await seedSession(page, author.token);
  await page.goto('/guides');
  await findButton(page, '分享 / 提问').click();
  await page.getByLabel('标题').fill('在永旺换驾照的经过');
  await page.getByLabel('正文').fill('早上人少，带齐材料一个上午就办完了。');
  await findButton(page, '板块：请选择').click();
  await page.getByRole('radio', { name: '驾照' }).click();
  await findButton(page, '提交审核').click();
  await expect(findText(page, /^已提交/)).toBeVisible();
  const guide = await getLatestPost(request, author);
  const guideUrl = `/guides/${guide.id}`;

  await approvePost(request, guide);
  await checkAsVisitor(browser, guideUrl, (visitorPage) =>
    expect(findText(visitorPage, '在永旺换驾照的经过')).toBeVisible(),
  );

  await page.goto(guideUrl);
  await findButton(page, '更多').click();
  await findButton(page, '编辑').click();
  await page.getByLabel('正文').fill('补充：周末不办理，要挑工作日去。');
  await findButton(page, '提交审核').click();
  await findButton(page, '提交修改').click();
  await expect(findText(page, /^正在审核/)).toBeVisible();
  await checkAsVisitor(browser, guideUrl, (visitorPage) =>
    expect(findText(visitorPage, '内容已下架')).toBeVisible(),
  );
});

test('an answer is pending for its author and counted once it is approved', async ({ page, request }) => {
  const question = await submitGuide(request, await createMember(request), { type: 'question' });
  await approvePost(request, question);
  const author = await createMember(request);
  await seedSession(page, author.token);
  await page.goto(`/guides/${question.id}`);

  await findButton(page, '写回答').click();
  await page.getByLabel('回答内容').fill('分体雨衣更安全');
  await findButton(page, '提交审核').click();
  await expect(page.getByTestId('comment')).toContainText('审核中');
  await approvePost(request, await getLatestPost(request, author));

  await expect(page.getByRole('heading', { name: '回答 1' })).toBeVisible();
});

test('a useful vote is stored on the server', async ({ page, request, browser }) => {
  const guide = await submitGuide(request, await createMember(request));
  await approvePost(request, guide);
  await seedSession(page, (await createMember(request)).token);
  await page.goto(`/guides/${guide.id}`);

  await findButton(page, '有用').click();

  await checkAsVisitor(browser, page.url(), (visitorPage) =>
    expect(findButton(visitorPage, '有用 1')).toBeVisible(),
  );
});

test('the guide search finds a word that is only in the body', async ({ page }) => {
  await page.goto('/guides');
  await findButton(page, '搜索指南').click();

  await page.getByRole('searchbox').fill('红色通道');

  await expect(findButton(page, /^海关申报/)).toBeVisible();
  await expect(findText(page, '已显示全部 1 篇')).toBeVisible();
});

test('a reference link opens in the system browser', async ({ page }) => {
  await openVisaGuide(page);

  await page.getByRole('link', { name: 'https://immigration.gov.kh/' }).click();

  await expect(findHandOff(page)).toContainText('browser https://immigration.gov.kh/');
});

test('a favorite guide is listed in favorites', async ({ page, request }) => {
  await seedSession(page, (await createMember(request)).token);
  await openVisaGuide(page);

  await findButton(page, '收藏').click();
  await findButton(page, '返回').click();
  await findButton(page, '返回').click();
  await page.getByRole('tab', { name: '我的' }).click();
  await findButton(page, /收藏/).click();
  await page.getByRole('tab', { name: '指南 1' }).click();

  await expect(findButton(page, /^签证延期/)).toBeVisible();
});
