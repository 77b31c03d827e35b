import { openAttraction } from './steps';
import { disconnectApi, findButton, findHandOff, findText, waitForPersistedText } from '../support/app';
import { openMerchant } from '../support/merchants';
import { expect, test } from '../support/test';

test('emergency help dials from the home header with the API unreachable from first launch', async ({
  page,
}) => {
  await disconnectApi(page);
  await page.goto('/');

  await findButton(page, /求助/).click();
  await findButton(page, '拨打报警 117').click();

  await expect(findHandOff(page)).toContainText('open tel:117');
});

test('emergency help shows its steps from the profile tab with the API unreachable from first launch', async ({
  page,
}) => {
  await disconnectApi(page);
  await page.goto('/profile');

  await findButton(page, /紧急求助/).click();

  await expect(findText(page, '报警步骤')).toBeVisible();
  await expect(findText(page, '护照遗失补办步骤')).toBeVisible();
});

test("an attraction's driver card opens offline once the attraction has been viewed", async ({ page }) => {
  await openAttraction(page, '金边王宫');
  await waitForPersistedText(page, 'Royal Palace');
  await disconnectApi(page);
  await page.reload();

  await findButton(page, '给司机看').click();

  await expect(findText(page, 'សូមជូនខ្ញុំទៅទីនេះ')).toBeVisible();
  await expect(findText(page, /^ព្រះបរមរាជវាំង$/)).toBeVisible();
  await expect(findText(page, 'ខណ្ឌដូនពេញ')).toBeVisible();
});

test("a merchant's driver card calls the merchant", async ({ page }) => {
  await openMerchant(page, '蜀香居火锅');
  await findButton(page, '给司机看').click();

  await findButton(page, '请商家指路').click();

  await expect(findHandOff(page)).toContainText('open tel:+855');
});

test("an agency listing's driver card shows the district in Khmer", async ({ page }) => {
  await page.goto('/housing');
  await page.getByTestId('listing-card').first().click();

  await findButton(page, '给司机看').click();

  await expect(findText(page, /^ខណ្ឌ/)).toBeVisible();
});
