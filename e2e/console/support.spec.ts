import { randomUUID } from 'node:crypto';

import { buildUniqueName, expect, selectOption, test } from './console-test';
import { findButton, findText } from '../support/app';
import { API_URL } from '../support/environment';

test('handled feedback moves to the handled list', async ({ consolePage, request }) => {
  const text = buildUniqueName('希望收录贡布的商家');
  const data = { category: 'suggestion', text, contact: '012 345 678' };
  await request.put(`${API_URL}/api/v1/feedback/${randomUUID()}`, { data });
  await consolePage.goto('feedback');
  const row = consolePage.getByRole('row', { name: text });

  await findButton(row, '处理完毕').click();
  await row.waitFor({ state: 'detached' });

  await consolePage.getByText('已处理', { exact: true }).click();
  await expect(findButton(row, '重新打开')).toBeVisible();
});

test('an added support channel appears in the app', async ({ consolePage, page }) => {
  const username = buildUniqueName('jianlin');
  await consolePage.goto('settings');
  await findButton(consolePage, '编辑渠道').click();
  await findButton(consolePage, '添加渠道').click();
  await selectOption(consolePage, '渠道类型', '微信');
  await consolePage.getByLabel('号码或账号').last().fill(username);

  await findButton(consolePage, '保存').click();
  await consolePage.getByText('已保存').waitFor();

  await page.goto('/support');
  await expect(findText(page, username)).toBeVisible();
});
