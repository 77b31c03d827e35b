import type { Page } from '@playwright/test';

import { buildUniqueName, expect, test } from './console-test';
import { findButton } from '../support/app';

async function fillNewWebsite(consolePage: Page, title: string): Promise<void> {
  await consolePage.goto('websites');
  await findButton(consolePage, '新增网站').click();
  await consolePage.getByLabel('名称').fill(title);
  await consolePage.getByLabel('分组').fill('生活服务');
  await consolePage.getByLabel('网址').fill('https://water.example.org/');
  await consolePage.getByLabel('运营方').fill('示例机构');
}

async function saveEditor(consolePage: Page): Promise<void> {
  await findButton(consolePage, '保存').click();
  await consolePage.getByRole('dialog').waitFor({ state: 'detached' });
}

async function fillLastPinnedTerm(consolePage: Page, term: string): Promise<void> {
  await consolePage.goto('settings');
  await findButton(consolePage, '编辑热搜').click();
  await consolePage.getByRole('textbox', { name: '搜索词' }).last().fill(term);
}

test('a creation that is retried after a lost response adds one website', async ({ consolePage }) => {
  const title = buildUniqueName('水务局');
  await fillNewWebsite(consolePage, title);
  await consolePage.route(
    /\/admin\/websites/,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await findButton(consolePage, '保存').click();
  await consolePage.getByText('连不上服务器').waitFor();

  await saveEditor(consolePage);

  await expect(consolePage.getByRole('row', { name: title })).toHaveCount(1);
});

test('a stale save is refused each time and keeps the typed text', async ({ consolePage }) => {
  await fillLastPinnedTerm(consolePage, '送水节');
  const otherTab = await consolePage.context().newPage();
  await fillLastPinnedTerm(otherTab, buildUniqueName('春节'));
  await saveEditor(otherTab);

  // The first refusal reloads the terms, which must not give the open form the new version.
  for (let attempt = 0; attempt < 2; attempt += 1) {
    const response = consolePage.waitForResponse((received) => received.request().method() === 'PUT');
    await findButton(consolePage, '保存').click();

    expect((await response).status()).toBe(409);
    await expect(consolePage.getByText('这项内容已被修改或删除')).toBeVisible();
  }
  await expect(consolePage.getByRole('textbox', { name: '搜索词' }).last()).toHaveValue('送水节');
});
