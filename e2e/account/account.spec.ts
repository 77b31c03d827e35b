import type { Schemas } from '@jianlin/api-schema';

import {
  buildUniquePhone,
  enterSmsCode,
  findField,
  getAccountStatus,
  openAsNewMember,
  outdateAcceptedPolicy,
  signUpWithPhone,
  submitMailedLink,
} from './steps';
import {
  buildUniqueEmail,
  createMember,
  seedSession,
  signInDevice,
  signInWithLogin,
} from '../support/accounts';
import { disconnectApi, findButton, findText, waitForPersistedText } from '../support/app';
import { executeSql } from '../support/database';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/test';

test('acceptance 12: only the exact phrase deletes the account, which signs the user out', async ({
  page,
}) => {
  const member = await openAsNewMember(page, '/profile');
  await findButton(page, '账号与绑定').click();
  await findButton(page, '删除账号').click();

  await findField(page, '确认文字').fill('确认删除');
  await expect(findButton(page, '永久删除账号')).toBeDisabled();
  await findField(page, '确认文字').fill('确认删除账号');
  await findButton(page, '永久删除账号').click();

  await expect(page).toHaveURL('/profile');
  await expect(findText(page, '登录 / 注册')).toBeVisible();
  await expect(signInDevice(page.request, member)).rejects.toThrow('invalid_credentials');
});

test('the confirmation phrase can be typed through pinyin composition', async ({ page }) => {
  await openAsNewMember(page, '/account/delete');
  const inputMethod = await page.context().newCDPSession(page);
  const pinyin = 'querenshanchuzhanghao';
  await findField(page, '确认文字').click();

  await inputMethod.send('Input.imeSetComposition', {
    text: pinyin,
    selectionStart: pinyin.length,
    selectionEnd: pinyin.length,
  });
  await expect(findField(page, '确认文字')).toHaveValue(pinyin);
  await inputMethod.send('Input.insertText', { text: '确认删除账号' });

  await expect(findButton(page, '永久删除账号')).toBeEnabled();
});

test('removing a device ends its session', async ({ page }) => {
  const member = await createMember(page.request);
  const otherDevice = await signInDevice(page.request, member, { name: 'Xiaomi 15' });
  await seedSession(page, member.token);
  await page.goto('/devices');

  await findButton(page, '移除 Xiaomi 15').click();
  await findButton(page, '确认移除').click();

  await expect(findText(page, 'Xiaomi 15')).toHaveCount(0);
  expect(await getAccountStatus(page, otherDevice)).toBe(401);
});

test('a revoked device signs out on its next request', async ({ page }) => {
  const member = await openAsNewMember(page, '/profile');
  await findText(page, '1 台').waitFor();
  const { headers } = await signInDevice(page.request, member);
  const devicesUrl = `${API_URL}/api/v1/me/devices`;
  const { items } = (await (await page.request.get(devicesUrl, { headers })).json()) as Schemas['DeviceList'];

  await page.request.delete(`${devicesUrl}/${items.find((device) => !device.current)?.id}`, { headers });
  await page.getByRole('tab', { name: '我的' }).click();

  await expect(findText(page, '登录 / 注册')).toBeVisible();
});

test('a policy update is confirmed once', async ({ page }) => {
  const member = await openAsNewMember(page, '/profile');
  await outdateAcceptedPolicy(member);
  await page.reload();

  await findButton(page, '同意并继续').click();
  await findText(page, member.nickname).waitFor();
  await page.reload({ waitUntil: 'networkidle' });

  await expect(findText(page, member.nickname)).toBeVisible();
});

test('after a policy update, posting works only once it is confirmed', async ({ page }) => {
  const member = await openAsNewMember(page, '/account/nickname');
  await expect(findField(page, '昵称')).toHaveValue(member.nickname);
  await outdateAcceptedPolicy(member);
  await findField(page, '昵称').fill('金边老饕');

  await findButton(page, '提交审核').click();
  await findButton(page, '同意并继续').click();
  await findButton(page, '提交审核').click();

  await expect(findText(page, '已提交，审核通过后生效')).toBeVisible();
});

test('a phone account adds an email address after proving its number', async ({ page }) => {
  const credentials = { email: buildUniqueEmail(), password: 'mekong-sunset-8' };
  await page.goto('/profile');
  await findButton(page, '账号与绑定').click();
  const phone = await signUpWithPhone(page);
  await findButton(page, /^邮箱/).click();
  // Skips the minute between two codes to one number.
  await executeSql('DELETE FROM rate_limit_counters WHERE subject_hash = sha256($1)', [phone]);

  await enterSmsCode(page, phone);
  await findButton(page, '下一步').click();
  await findField(page, '新邮箱').fill(credentials.email);
  await findField(page, '设置密码').fill(credentials.password);
  await findButton(page, '发送验证邮件').click();
  await submitMailedLink(page, credentials.email, credentials.password);
  await findButton(page, '我已完成验证').click();

  await expect(findText(page, 'me***@jianlin.test')).toBeVisible();
});

test('an email account adds a phone number after proving its password', async ({ page }) => {
  const member = await openAsNewMember(page, '/account');
  const phone = buildUniquePhone();
  await findButton(page, /^手机号/).click();

  await findField(page, '当前密码').fill(member.password);
  await findButton(page, '下一步').click();
  await findField(page, '手机号').fill(phone.typed);
  await enterSmsCode(page, phone.e164);
  await findButton(page, '确认绑定').click();

  await expect(findText(page, `+855 12 *** ${phone.e164.slice(-3)}`)).toBeVisible();
});

test('a visitor sends feedback', async ({ page }) => {
  await page.goto('/support');
  await findButton(page, '去留言').click();

  await findField(page, '反馈内容').fill('希望增加波贝的商家');
  await findButton(page, '提交反馈').click();

  await expect(findText(page, '已收到，谢谢你的反馈')).toBeVisible();
});

test('after an offline sign-out and a restart, no own post or members-only phone number remains', async ({
  page,
}) => {
  const ownPostTitle = '九成新手机';
  const landlordPhone = '+85512000701';
  await seedSession(page, (await signInWithLogin(page.request, 'member')).token);
  await page.goto('/my-posts');
  await waitForPersistedText(page, ownPostTitle);
  await page.goto('/housing?source=personal');
  await findText(page, '万景岗一房房东直租，带泳池').click();
  await waitForPersistedText(page, landlordPhone);
  await disconnectApi(page);

  await page.goto('/account');
  await findButton(page, '退出登录').click();
  await findButton(page, '确认退出').click();
  await page.goto('/my-posts');

  await expect(findText(page, '还没有登录')).toBeVisible();
  const storedData = await page.evaluate(() => JSON.stringify(localStorage));
  expect(storedData).not.toContain(ownPostTitle);
  expect(storedData).not.toContain(landlordPhone);
});
