import type { Page } from '@playwright/test';

import {
  buildUniquePhone,
  enterSmsCode,
  findField,
  giveConsent,
  openAsNewMember,
  outdateAcceptedPolicy,
} from './steps';
import {
  buildUniqueEmail,
  createMember,
  readLatestMessage,
  seedSession,
  signInDevice,
  signInWithLogin,
} from '../support/accounts';
import { findButton, findText } from '../support/app';
import { API_URL } from '../support/environment';
import { captureScene } from '../support/screenshots';
import { test } from '../support/test';

async function captureRoute(page: Page, route: string, loadedText: string | RegExp): Promise<void> {
  await page.goto(route);
  await findText(page, loadedText).first().waitFor();
  await captureScene(page, route.slice(1).replaceAll('/', '-'));
}

test('sign-in', async ({ page }) => {
  await page.goto('/profile');
  await findText(page, '登录 / 注册').waitFor();
  await captureScene(page, 'profile-visitor');
  await findText(page, '登录 / 注册').click();
  await findButton(page, /^区号/).click();
  await captureScene(page, 'sign-in-regions');
  await page.getByRole('radio', { name: '柬埔寨 +855' }).click();
  const phone = buildUniquePhone();
  await findField(page, '手机号').fill(phone.typed);
  await giveConsent(page);
  await enterSmsCode(page, phone.e164);
  await captureScene(page, 'sign-in');

  await page.getByRole('tab', { name: '邮箱' }).click();
  await findButton(page, '登录').click();
  await captureScene(page, 'sign-in-email-errors');
  const email = buildUniqueEmail();
  await findButton(page, '注册新账号').click();
  await findField(page, '邮箱').fill(email);
  await findField(page, '设置密码').fill('mekong-sunset-8');
  await captureScene(page, 'sign-up');
  await giveConsent(page);
  await findButton(page, '注册').click();
  await findText(page, '请查收邮件').waitFor();
  await captureScene(page, 'sign-up-mail-sent');

  await page.goto((await readLatestMessage(page.request, email)).link);
  await captureScene(page, 'web-verify-email');
});

test('password reset', async ({ page }) => {
  const { email } = await createMember(page.request);
  await page.goto('/sign-in');
  await page.getByRole('tab', { name: '邮箱' }).click();
  await findField(page, '邮箱').fill(email);
  await findButton(page, '忘记密码').click();
  await captureScene(page, 'password-reset');
  await findButton(page, '发送重置邮件').click();
  await findText(page, '请查收邮件').waitFor();
  await page.goto((await readLatestMessage(page.request, email)).link);
  await captureScene(page, 'web-reset-password');
});

test('web pages', async ({ page }) => {
  for (const name of ['minor-safety', 'delete-account']) {
    await page.goto(`${API_URL}/pages/${name}`);
    await captureScene(page, `web-${name}`);
  }
});

test('account', async ({ page }) => {
  const member = await signInWithLogin(page.request, 'member');
  await signInDevice(page.request, member, { name: 'Xiaomi 15 Pro', platform: 'android' });
  await seedSession(page, member.token);
  await captureRoute(page, '/profile', /\d 台/);
  await captureRoute(page, '/account', '登录密码');
  await findButton(page, /退出登录/).click();
  await captureScene(page, 'sign-out-dialog');
  await captureRoute(page, '/account/delete', '这些内容将被删除');
  await captureRoute(page, '/devices', '本机');
});

test('account forms', async ({ page }) => {
  const member = await createMember(page.request);
  await seedSession(page, member.token);
  await captureRoute(page, '/account/nickname', member.nickname);
  await captureRoute(page, '/account/phone', '先验证是你本人');
  for (const credential of ['phone', 'email', 'password']) {
    await page.goto(`/account/${credential}`);
    await findField(page, '当前密码').fill(member.password);
    await findButton(page, '下一步').click();
    await findText(page, /^第 2 步/).waitFor();
    await captureScene(page, `account-new-${credential}`);
  }
});

test('favorites and history', async ({ page }) => {
  await captureRoute(page, '/favorites', '还没有收藏商家');
  await page.goto('/');
  for (const index of [0, 1, 2]) {
    await page.getByTestId('merchant-card').nth(index).click();
    await findButton(page, '收藏').click();
    await findButton(page, '返回').click();
  }
  await captureRoute(page, '/history', '今天');
  await page.getByRole('tab', { name: '搜索记录' }).click();
  await captureScene(page, 'history-empty');
  await page.goto('/favorites');
  await findText(page, '商家 3').waitFor();
  await captureScene(page, 'favorites-saved');
});

test('policies', async ({ page }) => {
  await captureRoute(page, '/policies', '隐私要点');
  await captureRoute(page, '/policies/agreement', /起生效/);
  await captureRoute(page, '/policies/privacy', /起生效/);
  await outdateAcceptedPolicy(await openAsNewMember(page, '/profile'));
  await page.reload();
  await findText(page, '这次更新了什么').waitFor();
  await captureScene(page, 'policies-update');
});

test('support', async ({ page }) => {
  const { headers } = await signInWithLogin(page.request, 'moderator');
  const items = [
    { kind: 'telegram', value: 'example_support', note: '每天 9:00–21:00' },
    { kind: 'email', value: 'support@jianlin.test' },
  ];
  await page.request.put(`${API_URL}/api/v1/admin/support-channels`, { headers, data: { items } });
  await captureRoute(page, '/support', 'example_support');
  await captureRoute(page, '/feedback', '想告诉我们什么');
  await captureRoute(page, '/about', '数据与素材致谢');
});
