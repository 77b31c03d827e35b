import { randomInt } from 'node:crypto';

import type { Locator, Page } from '@playwright/test';

import { createMember, readLatestMessage, seedSession, type TestMember } from '../support/accounts';
import { findButton, findText } from '../support/app';
import { executeSql } from '../support/database';
import { API_URL } from '../support/environment';
import { expect } from '../support/test';

/** A valid Cambodian mobile number that no other test uses, as typed and in E.164 form. */
export function buildUniquePhone(): { typed: string; e164: string } {
  const subscriberNumber = randomInt(200_000, 999_999);
  return { typed: `012 ${subscriberNumber}`, e164: `+85512${subscriberNumber}` };
}

export function findField(page: Page, label: string): Locator {
  return page.getByLabel(label, { exact: true });
}

export async function giveConsent(page: Page): Promise<void> {
  await page.getByRole('checkbox', { name: '我已年满 18 周岁' }).click();
  await page.getByRole('checkbox', { name: '我已阅读并同意' }).click();
}

/** Requests a code for the number on the screen and types what the dev inbox received. */
export async function enterSmsCode(page: Page, phone: string): Promise<void> {
  await findButton(page, '获取验证码').click();
  await findText(page, /秒后重发/).waitFor();
  await findField(page, '验证码').fill((await readLatestMessage(page.request, phone)).code);
}

/** Completes the sign-in screen with a new number, and returns it in E.164 form. */
export async function signUpWithPhone(page: Page): Promise<string> {
  const phone = buildUniquePhone();
  await findField(page, '手机号').fill(phone.typed);
  await enterSmsCode(page, phone.e164);
  await giveConsent(page);
  await findButton(page, '登录').click();
  return phone.e164;
}

/** Opens the link mailed to `email` in another tab, fills in its password fields and submits it. */
export async function submitMailedLink(page: Page, email: string, password: string): Promise<void> {
  await findText(page, '请查收邮件').waitFor();
  const browserTab = await page.context().newPage();
  await browserTab.goto((await readLatestMessage(page.request, email)).link);
  for (const field of await browserTab.locator('[type=password]').all()) await field.fill(password);
  await browserTab.getByRole('button').click();
  await expect(browserTab.getByRole('heading')).toHaveText(/邮箱验证成功|密码已重置/);
  await browserTab.close();
}

export async function openAsNewMember(page: Page, route: string): Promise<TestMember> {
  const member = await createMember(page.request);
  await seedSession(page, member.token);
  await page.goto(route);
  return member;
}

export async function getAccountStatus(page: Page, { headers }: TestMember): Promise<number> {
  return (await page.request.get(`${API_URL}/api/v1/me/account`, { headers })).status();
}

/** Publishing a version would refuse the posts of every other test, so this one member falls behind instead. */
export async function outdateAcceptedPolicy(member: TestMember): Promise<void> {
  await executeSql('UPDATE users SET policy_version_accepted = policy_version_accepted - 1 WHERE id = $1', [
    member.id,
  ]);
}
