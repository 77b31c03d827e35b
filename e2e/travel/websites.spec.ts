import { checkMessage } from './steps';
import { findButton, findHandOff, findText } from '../support/app';
import { expect, test } from '../support/test';

test('an entry shows its URL and operator and opens in the system browser', async ({ page }) => {
  await page.goto('/');
  await findButton(page, '常用网站').click();
  const entry = page.getByRole('link', { name: /电子签证/ });
  await expect(entry).toContainText(/https:\/\/www\.evisa\.gov\.kh.*柬埔寨外交与国际合作部/);

  await entry.click();

  await expect(findHandOff(page)).toContainText('browser https://www.evisa.gov.kh/');
});

test('the phishing warning stays in view at the end of the list', async ({ page }) => {
  await page.goto('/websites');

  await page.getByRole('link', { name: /暹粒吴哥国际机场/ }).scrollIntoViewIfNeeded();

  await expect(findText(page, '电子入境卡')).not.toBeInViewport();
  await expect(findText(page, '谨防钓鱼网站')).toBeInViewport();
});

test('the main search leads to a website', async ({ page }) => {
  await page.goto('/search?query=电费');

  await findButton(page, /网站\s*国家电力公司/).click();

  await expect(page.getByRole('link').first()).toContainText('https://www.edc.com.kh');
});

for (const link of [
  'evisa.gov.kh.example.com',
  'https://www.evisa.gov.kh@example.com',
  'ts-mpwtgovkh.com',
  'https://www.\u0435visa.gov.kh',
]) {
  test(`the link check reports the look-alike ${link} as not on the list`, async ({ page }) => {
    await page.goto('/websites');
    await findButton(page, /收到链接/).click();

    await checkMessage(page, link);

    await expect(findText(page, '不在收录名单中')).toBeVisible();
  });
}

test('the link check finds a listed host in a message', async ({ page }) => {
  await page.goto('/websites/check');

  await checkMessage(page, '落地前请到https://arrival.gov.kh填写入境卡，谢谢');

  await expect(findText(page, '域名与收录的官网一致')).toBeVisible();
  await expect(page.getByRole('link')).toContainText('电子入境卡');
});
