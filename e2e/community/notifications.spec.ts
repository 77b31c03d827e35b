import mobilePackage from '../../apps/mobile/package.json';
import { createMember, seedSession } from '../support/accounts';
import { findButton, findText } from '../support/app';
import { API_URL } from '../support/environment';
import { approvePost, rejectPost, submitGuide } from '../support/posts';
import { expect, test } from '../support/test';

const PUSH_PACKAGE_PATTERN = /notif|push|firebase|onesignal/;

test('acceptance 8: a rejected guide gives a notification with the reason, and no push', async ({
  page,
  request,
}) => {
  const author = await createMember(request);
  const guide = await submitGuide(request, author);
  await seedSession(page, author.token);
  await page.goto('/profile');
  await findButton(page, '通知').waitFor();

  await rejectPost(request, guide, '请补充具体的地点和时间');

  await findButton(page, /^通知.*1/).click();
  await expect(findButton(page, /你的指南未通过审核/)).toContainText('原因：请补充具体的地点和时间');
  // A phone receives a push only through a native module, and the app has none.
  expect(Object.keys(mobilePackage.dependencies).filter((name) => PUSH_PACKAGE_PATTERN.test(name))).toEqual(
    [],
  );
});

test('a rejection leads to the filled editor and is read afterwards', async ({ page, request }) => {
  const author = await createMember(request);
  await rejectPost(request, await submitGuide(request, author, { title: '雨季骑车提醒' }), '内容太少');
  await seedSession(page, author.token);
  await page.goto('/notifications');

  await findButton(page, /未读.*去修改/).click();

  await expect(page.getByLabel('标题')).toHaveValue('雨季骑车提醒');
  await findButton(page, '返回').click();
  await expect(findButton(page, /去修改/)).not.toHaveAccessibleName(/未读/);
});

test('an approval updates my posts while it is open', async ({ page, request }) => {
  const author = await createMember(request);
  const guide = await submitGuide(request, author);
  await seedSession(page, author.token);
  await page.goto('/my-posts');
  await findText(page, '审核中').waitFor();

  await approvePost(request, guide);

  await expect(findText(page, '已发布')).toBeVisible();
});

test('revoking the session signs an idle app out', async ({ page, request }) => {
  const member = await createMember(request);
  await seedSession(page, member.token);
  await page.goto('/notifications');
  await findText(page, '还没有通知').waitFor();

  await request.delete(`${API_URL}/api/v1/me/session`, { headers: member.headers });

  await expect(findText(page, '还没有登录')).toBeVisible();
});
