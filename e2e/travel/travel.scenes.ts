import { checkMessage, findAttractionCard, openAttraction } from './steps';
import { findButton, findText, seedLocation } from '../support/app';
import { openMerchant } from '../support/merchants';
import { captureScene } from '../support/screenshots';
import { test } from '../support/test';

test.beforeEach(({ page }) => seedLocation(page));

test('travel list', async ({ page }) => {
  await page.goto('/attractions');
  await findAttractionCard(page, '吴哥窟').waitFor();
  await captureScene(page, 'travel');
  await page.getByRole('radio', { name: '暹粒' }).click();
  await findAttractionCard(page, '巴戎寺').hover();
  await page.mouse.wheel(0, 240);
  await captureScene(page, 'travel-city');
  await page.getByRole('searchbox').fill('滑雪场');
  await findText(page, '没有找到这个景点').waitFor();
  await captureScene(page, 'travel-empty');
});

test('attraction', async ({ page }) => {
  await openAttraction(page, '金边王宫');
  await captureScene(page, 'attraction');
  await findText(page, '旅行贴士').scrollIntoViewIfNeeded();
  await captureScene(page, 'attraction-tips');
  await findText(page, '图片与资料来源').scrollIntoViewIfNeeded();
  await captureScene(page, 'attraction-credits');
  await findButton(page, '给司机看').click();
  await captureScene(page, 'driver-card-attraction');
});

test('travel map', async ({ page }) => {
  await page.goto('/attractions/map');
  await findButton(page, '俄罗斯市场').click();
  await captureScene(page, 'travel-map');
  await page.getByRole('radio', { name: '贡布' }).click();
  await findButton(page, '查看').click();
  await captureScene(page, 'travel-map-unlocated');
  await findButton(page, /波哥山/).click();
  await findText(page, '景点介绍').waitFor();
  await captureScene(page, 'attraction-unknown');
});

test('websites', async ({ page }) => {
  await page.goto('/websites');
  await findText(page, '电子签证').waitFor();
  await captureScene(page, 'websites');
  await findButton(page, /收到链接/).click();
  await captureScene(page, 'link-check');
  await checkMessage(
    page,
    '您的签证即将过期，官网 www.evisa.gov.kh 维护中，请到 https://evisa.gov.kh.example.com/pay 缴费',
  );
  await captureScene(page, 'link-check-result');
});

test('emergency help and driver card', async ({ page }) => {
  await page.goto('/emergency');
  await findText(page, '报警步骤').waitFor();
  await captureScene(page, 'emergency');
  await openMerchant(page, '蜀香居火锅');
  await findButton(page, '给司机看').click();
  await captureScene(page, 'driver-card');
});
