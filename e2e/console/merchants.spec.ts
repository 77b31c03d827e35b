import type { Page } from '@playwright/test';

import type { Schemas } from '@jianlin/api-schema';

import { buildUniqueName, expect, selectOption, test, uploadMerchantRows } from './console-test';
import { createMember } from '../support/accounts';
import { findButton } from '../support/app';

/** Imports a new merchant, lists it in the console, and returns its name. */
async function importMerchant(consolePage: Page): Promise<string> {
  const name = buildUniqueName('椰林翻译社');
  await uploadMerchantRows(consolePage, [`${name},翻译,金边,甘博区`]);
  await findButton(consolePage, '确认导入').click();
  await consolePage.getByRole('link', { name: '查看商家' }).click();
  await consolePage.getByRole('textbox', { name: '搜索' }).fill(name);
  await consolePage.keyboard.press('Enter');
  await expect(findButton(consolePage, '编辑')).toHaveCount(1);
  return name;
}

test('a recommended merchant gains its badge', async ({ consolePage, page }) => {
  const name = await importMerchant(consolePage);

  await consolePage.getByRole('switch', { name: `推荐${name}` }).click();
  await consolePage.getByText('已设为推荐').waitFor();

  await page.goto(`/search?query=${name}`);
  await expect(page.getByTestId('merchant-card').filter({ hasText: name })).toContainText('推荐');
});

test('an import names the row, column and cause of each error and cannot be confirmed', async ({
  consolePage,
}) => {
  await uploadMerchantRows(consolePage, [
    '好味道,火锅,金边,堆谷区',
    ',火锅,金边,堆谷区',
    '小渔村,海鲜,西港,堆谷区',
  ]);

  await expect(consolePage.getByRole('row', { name: '第 3 行 名称 必填项没有填写' })).toBeVisible();
  await expect(
    consolePage.getByRole('row', { name: '第 4 行 区域 堆谷区 这个城市没有该区域' }),
  ).toBeVisible();
  await expect(findButton(consolePage, '确认导入')).toBeDisabled();
});

test('the import template downloads', async ({ consolePage }) => {
  await consolePage.goto('merchant-import');
  const download = consolePage.waitForEvent('download');

  await findButton(consolePage, '下载模板').click();

  expect(await (await download).failure()).toBeNull();
});

test('saving an unedited merchant sends back its whole profile', async ({ consolePage }) => {
  const listResponse = consolePage.waitForResponse('**/admin/merchants?*');
  await consolePage.goto('merchants?query=湄江茶餐厅');
  const { items } = (await (await listResponse).json()) as Schemas['AdminMerchantPage'];
  await findButton(consolePage, '编辑').click();
  const saveRequest = consolePage.waitForRequest((request) => request.method() === 'PUT');

  await findButton(consolePage, '保存').click();

  expect((await saveRequest).postDataJSON()).toEqual(items[0]?.profile);
});

test("the server's refusal appears at its field", async ({ consolePage }) => {
  await consolePage.goto('merchants');
  await findButton(consolePage, '新增商家').click();
  await consolePage.getByRole('textbox', { name: '名称', exact: true }).fill('小渔村');
  await selectOption(consolePage, '分类', '海鲜');
  await selectOption(consolePage, '区域', '云壤');
  await consolePage.getByLabel('坐标').fill('39.9，116.4');

  await findButton(consolePage, '保存').click();

  await expect(consolePage.getByLabel('坐标')).toHaveAccessibleDescription(/坐标不在柬埔寨境内/);
});

test('a merchant gets a new owner', async ({ consolePage, request }) => {
  const owner = await createMember(request);
  const name = await importMerchant(consolePage);
  await findButton(consolePage, '变更店主').click();

  await consolePage.getByRole('dialog').getByRole('combobox').fill(owner.email);
  await consolePage.getByTitle(owner.email).click();
  await findButton(consolePage, '保存').click();

  await expect(consolePage.getByRole('row', { name })).toContainText(owner.nickname);
});
