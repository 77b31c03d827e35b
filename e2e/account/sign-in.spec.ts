import { findField, getAccountStatus, giveConsent, signUpWithPhone, submitMailedLink } from './steps';
import { buildUniqueEmail, createMember } from '../support/accounts';
import { findButton, findText } from '../support/app';
import { expect, test } from '../support/test';

const NEW_PASSWORD = 'mekong-sunset-8';

test('a visitor signs up by phone and arrives at the screen that asked for it', async ({ page }) => {
  await page.goto('/profile');
  await findButton(page, '设备管理').click();

  await signUpWithPhone(page);

  await expect(findText(page, '本机')).toBeVisible();
  await findButton(page, '返回').click();
  await expect(findText(page, /柬邻用户\d{4}/)).toBeVisible();
});

test('a visitor signs up by email through the verification link', async ({ page }) => {
  const email = buildUniqueEmail();
  await page.goto('/profile');
  await findText(page, '登录 / 注册').click();
  await page.getByRole('tab', { name: '邮箱' }).click();
  await findButton(page, '注册新账号').click();

  await findField(page, '邮箱').fill(email);
  await findField(page, '设置密码').fill(NEW_PASSWORD);
  await giveConsent(page);
  await findButton(page, '注册').click();
  await submitMailedLink(page, email, NEW_PASSWORD);
  await findButton(page, '我已验证，立即登录').click();

  await expect(findText(page, 'me***@jianlin.test')).toBeVisible();
});

test('a password reset admits the new password and ends the earlier session', async ({ page }) => {
  const member = await createMember(page.request);
  await page.goto('/profile');
  await findText(page, '登录 / 注册').click();
  await page.getByRole('tab', { name: '邮箱' }).click();
  await findField(page, '邮箱').fill(member.email);

  await findButton(page, '忘记密码').click();
  await findButton(page, '发送重置邮件').click();
  await submitMailedLink(page, member.email, NEW_PASSWORD);
  await findButton(page, '用新密码登录').click();
  await findField(page, '密码').fill(NEW_PASSWORD);
  await findButton(page, '登录').click();

  await expect(findText(page, member.nickname)).toBeVisible();
  expect(await getAccountStatus(page, member)).toBe(401);
});

test("a visitor's favorite moves to the account at sign-in", async ({ page }) => {
  await page.goto('/search?query=蜀香居火锅');
  await page.getByTestId('merchant-card').first().click();
  await findButton(page, '收藏').click();
  await page.goto('/favorites');

  await findButton(page, '去登录').click();
  await signUpWithPhone(page);

  await expect(findText(page, '蜀香居火锅')).toBeVisible();
  await expect(findText(page, '收藏只保存在本机')).toBeHidden();
});
