import { seedSession, signInWithLogin } from '../support/accounts';
import { findButton, findText } from '../support/app';
import { captureScene } from '../support/screenshots';
import { test } from '../support/test';

test('shop claim', async ({ page, request }) => {
  await seedSession(page, (await signInWithLogin(request, 'member')).token);
  await page.goto('/shops');
  await findText(page, /可以在这里查看进度/).waitFor();
  await captureScene(page, 'shops-empty');
  await findButton(page, /认领已有店铺/).click();
  await page.getByRole('searchbox').fill('蜀香居');
  await findButton(page, '认领蜀香居小面').waitFor();
  await captureScene(page, 'shop-find');
  await findButton(page, '认领蜀香居小面').click();
  await page.getByLabel('姓名').waitFor();
  await captureScene(page, 'shop-claim');
});

test.describe('owner', () => {
  test.beforeEach(async ({ page, request }) => {
    await seedSession(page, (await signInWithLogin(request, 'owner')).token);
    await page.goto('/shops');
    await findText(page, '申请进度').waitFor();
  });

  test('shop onboarding', async ({ page }) => {
    await captureScene(page, 'shops');
    await findButton(page, '修改后重新提交').click();
    await page.getByLabel('店名').waitFor();
    await captureScene(page, 'shop-onboarding');
    await findButton(page, /^地图位置/).click();
    await captureScene(page, 'shop-pin');
    await findButton(page, '返回').click();
    await findButton(page, '下一步').click();
    await findButton(page, '都不是，继续入驻').waitFor();
    await captureScene(page, 'shop-duplicates');
    await findButton(page, '都不是，继续入驻').click();
    await captureScene(page, 'shop-onboarding-details');
  });

  test('shop editor', async ({ page }) => {
    await findButton(page, '修改资料').click();
    await findButton(page, /^周一/).click();
    await findButton(page, /打烊/).click();
    await captureScene(page, 'shop-hours');
    await findButton(page, '只改周一').click();
    await captureScene(page, 'shop-editor');
    await page.getByLabel('商品 1 的名称').scrollIntoViewIfNeeded();
    await captureScene(page, 'shop-products');
  });
});
