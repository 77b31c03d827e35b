import type { Page } from '@playwright/test';

import { expect, test, uploadMerchantRows } from './console-test';
import { findButton } from '../support/app';
import { captureScene, type SceneVariant } from '../support/screenshots';

const DESKTOP_VARIANTS: SceneVariant[] = [
  { colorScheme: 'dark', width: 1024, height: 768 },
  { colorScheme: 'light', width: 1440, height: 900 },
];

/** Each page, and the button that opens its drawer or dialog. */
const SCENES = [
  { name: 'dashboard', address: '.' },
  { name: 'moderation', address: 'moderation?kind=classified', button: '驳回' },
  { name: 'shop-edit', address: 'moderation?kind=shop_edit' },
  { name: 'reports', button: '处理' },
  { name: 'feedback' },
  { name: 'users' },
  { name: 'user', address: 'users?query=小满', button: '发布记录' },
  { name: 'merchants', address: 'merchants?status=recommended', button: '编辑' },
  { name: 'no-results', address: 'merchants?query=没有这家店' },
  { name: 'merchant-import' },
  { name: 'housing-sync' },
  { name: 'guides', button: '编辑' },
  { name: 'attractions', button: '编辑' },
  { name: 'websites', button: '编辑' },
  { name: 'settings', button: '编辑渠道' },
  { name: 'policies', button: '起草新版本' },
  { name: 'audit', button: '查看内容' },
];

function captureConsoleScene(page: Page, name: string): Promise<void> {
  return captureScene(page, `console-${name}`, DESKTOP_VARIANTS);
}

for (const { name, address = name, button } of SCENES) {
  test(`console ${name}`, async ({ consolePage }) => {
    await consolePage.goto(address);
    await consolePage.getByRole('heading', { level: 1 }).waitFor();
    await expect(consolePage.locator('[aria-busy=true]')).toHaveCount(0);
    await captureConsoleScene(consolePage, name);
    if (button) {
      await findButton(consolePage, button).first().click();
      await captureConsoleScene(consolePage, `${name}-dialog`);
    }
  });
}

test('console sign-in', async ({ desktopPage }) => {
  await desktopPage.goto('.');
  await findButton(desktopPage, '登录').waitFor();
  await captureConsoleScene(desktopPage, 'sign-in');
});

test('console import report', async ({ consolePage }) => {
  await uploadMerchantRows(consolePage, [
    '好味道,火锅,金边,堆谷区,8.55972E+11',
    '小渔村,海鲜,西港,云壤,012 345',
  ]);
  await findButton(consolePage, '确认导入').waitFor();
  await captureConsoleScene(consolePage, 'import-report');
});

test('console stale save', async ({ consolePage }) => {
  const json = { code: 'stale_version', message: 'the stored version differs' };
  await consolePage.route('**/admin/websites/*', (route) => route.fulfill({ status: 409, json }));
  await consolePage.goto('websites');
  await findButton(consolePage, '编辑').first().click();
  await findButton(consolePage, '保存').click();
  await consolePage.getByRole('link', { name: '在新标签页打开最新内容' }).waitFor();
  await captureConsoleScene(consolePage, 'stale-save');
});
