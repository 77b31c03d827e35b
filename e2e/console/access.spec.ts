import type { Page } from '@playwright/test';

import { expect, test } from './console-test';
import demoAccounts from '../../dev/data/accounts.json';
import { createMember } from '../support/accounts';
import { findButton, seedStorage } from '../support/app';

async function submitCredentials(
  page: Page,
  { email, password }: { email: string; password: string },
): Promise<void> {
  await page.getByLabel('邮箱').fill(email);
  await page.getByLabel('密码', { exact: true }).fill(password);
  await findButton(page, '登录').click();
}

test('a moderator signs in and arrives at the requested page', async ({ desktopPage }) => {
  await desktopPage.goto('reports');

  await submitCredentials(desktopPage, demoAccounts.logins.moderator);

  await expect(desktopPage.getByRole('heading', { name: '举报处理' })).toBeVisible();
});

test('a member is refused at sign-in', async ({ desktopPage, request }) => {
  await desktopPage.goto('.');

  await submitCredentials(desktopPage, await createMember(request));

  await expect(desktopPage.getByText('这个账号没有后台权限')).toBeVisible();
  await expect(desktopPage.getByRole('navigation')).toBeHidden();
});

test("a member's token shows no staff data", async ({ desktopPage, request }) => {
  await seedStorage(desktopPage, 'console-session-token', (await createMember(request)).token);

  await desktopPage.goto('users');

  await expect(desktopPage.getByText('这个账号没有后台权限')).toBeVisible();
});

test('an invalid session returns to sign-in', async ({ desktopPage }) => {
  await seedStorage(desktopPage, 'console-session-token', 'revoked');

  await desktopPage.goto('users');

  await expect(findButton(desktopPage, '登录')).toBeVisible();
});

test('signing out ends the session in every tab', async ({ consolePage }) => {
  await consolePage.goto('.');
  const otherTab = await consolePage.context().newPage();
  await otherTab.goto('users');

  await findButton(otherTab, '退出').click();

  await expect(findButton(consolePage, '登录')).toBeVisible();
});

test('a list that failed to load can be retried', async ({ consolePage }) => {
  await consolePage.route('**/admin/guides*', (route) => route.abort());
  await consolePage.goto('guides');
  await expect(consolePage.getByText('连不上服务器')).toBeVisible();
  await consolePage.unrouteAll();

  await findButton(consolePage, '重试').click();

  await expect(consolePage.getByRole('table')).toBeVisible();
});
