import { seedSession, signInWithLogin } from '../support/accounts';
import { findButton, findText } from '../support/app';
import { captureScene } from '../support/screenshots';
import { test } from '../support/test';

test('classifieds', async ({ page }) => {
  await page.goto('/classifieds');
  await findButton(page, /轻薄本/).waitFor();
  await captureScene(page, 'classifieds');
  await findButton(page, /轻薄本/).click();
  await findText(page, '物品描述').waitFor();
  await captureScene(page, 'classified-detail');
  await findButton(page, '返回').click();
  await findButton(page, /炒锅师傅/).click();
  await findText(page, '职位描述').waitFor();
  await captureScene(page, 'classified-job');
});

test('classified editor', async ({ page, request }) => {
  await seedSession(page, (await signInWithLogin(request, 'member')).token);
  await page.goto('/classifieds/edit?category=job');
  await page.getByLabel('标题').fill('茶餐厅招收银员');
  await captureScene(page, 'classified-editor');
});
