import path from 'node:path';

import { buildUniqueName, expect, selectOption, test } from './console-test';
import { ROOT_DIRECTORY } from '../../dev/scripts/environment';
import { findButton, findText } from '../support/app';

test('an editorial guide becomes searchable', async ({ consolePage, page }) => {
  const keyword = buildUniqueName('检疫');
  await consolePage.goto('guides');
  await findButton(consolePage, '写指南').click();
  await consolePage.getByLabel('标题').fill('带宠物入境怎么办');
  await consolePage.getByLabel('摘要').fill('出发前要准备的材料');
  await selectOption(consolePage, '板块', '海关物流');
  await consolePage.getByLabel('文字').fill(`到达后出示${keyword}号表格。`);

  await findButton(consolePage, '发布').click();
  await consolePage.getByText('已发布').waitFor();

  await page.goto(`/search?query=${keyword}`);
  await expect(findText(page, '带宠物入境怎么办')).toBeVisible();
});

test('closing an editor asks before it discards text', async ({ consolePage }) => {
  await consolePage.goto('guides');
  await findButton(consolePage, '写指南').click();
  await consolePage.getByLabel('标题').fill('写到一半');

  await consolePage.keyboard.press('Escape');
  await findButton(consolePage, '继续编辑').click();

  await expect(consolePage.getByLabel('标题')).toHaveValue('写到一半');
});

test('a new attraction shows the credit of its photo', async ({ consolePage, page }) => {
  await consolePage.goto('attractions');
  await findButton(consolePage, '新增景点').click();
  await consolePage.getByLabel('名称').fill(buildUniqueName('莲花农园'));
  await consolePage.getByLabel('介绍').fill('清晨可以划船看荷花。');
  await selectOption(consolePage, '城市', '马德望');
  await selectOption(consolePage, '封面类型', '农园');
  await findButton(consolePage, '添加照片').click();
  await consolePage
    .locator('input[type=file]')
    .setInputFiles(path.join(ROOT_DIRECTORY, 'apps/console/src/logo.png'));
  await consolePage.getByLabel('作者与授权').fill('小柬 / CC BY 4.0');
  const response = consolePage.waitForResponse('**/admin/attractions/*');

  await findButton(consolePage, '保存').click();

  await page.goto(`/attractions/${(await (await response).json()).id}`);
  await expect(findText(page, '小柬 / CC BY 4.0').first()).toBeVisible();
});

test('a website without https is refused', async ({ consolePage }) => {
  await consolePage.goto('websites');
  await findButton(consolePage, '编辑').first().click();
  await consolePage.getByLabel('网址').fill('http://example.com');

  await findButton(consolePage, '保存').click();

  await expect(consolePage.getByText('网址必须以 https:// 开头')).toBeVisible();
});

test('a confirmed policy draft is sent as the next version', async ({ consolePage }) => {
  // A real publication would stop the members of concurrent tests from posting.
  await consolePage.route('**/admin/policy-versions', (route) => route.fulfill({ json: {} }));
  await consolePage.goto('policies');
  await findButton(consolePage, '起草新版本').click();
  await consolePage.getByLabel('更新说明').fill('补充了客服渠道。');
  await consolePage.getByRole('checkbox').check();
  const publication = consolePage.waitForRequest('**/admin/policy-versions');

  await findButton(consolePage, '发布').click();

  expect((await publication).postDataJSON()).toMatchObject({ version: 2, changeSummary: '补充了客服渠道。' });
});
