import { findAttractionCard, openAttraction } from './steps';
import { createMember, seedSession } from '../support/accounts';
import { findButton, findHandOff, findText } from '../support/app';
import { API_URL } from '../support/environment';
import { approvePost, getLatestPost } from '../support/posts';
import { expect, test } from '../support/test';

test('a city chip narrows the list', async ({ page }) => {
  await page.goto('/');
  await findButton(page, '旅游攻略').click();

  await page.getByRole('radio', { name: '马德望' }).click();

  await expect(findAttractionCard(page, '巴南寺')).toBeVisible();
  await expect(findAttractionCard(page, '吴哥窟')).toBeHidden();
});

test('a search covers every city while one is selected', async ({ page }) => {
  await page.goto('/attractions');
  await page.getByRole('radio', { name: '贡布' }).click();

  await page.getByRole('searchbox').fill('博物馆');

  await expect(findAttractionCard(page, '柬埔寨国家博物馆')).toContainText('金边');
  await expect(findAttractionCard(page, '吴哥国家博物馆')).toContainText('暹粒');
});

test('unknown hours, ticket and location show 暂无, without navigation', async ({ page }) => {
  await openAttraction(page, '波哥山');

  await expect(findText(page, /^暂无$/)).toHaveCount(3);
  await expect(findButton(page, '导航')).toBeHidden();
});

test('the card of a map pin starts navigation', async ({ page }) => {
  await page.goto('/attractions');
  await findButton(page, '地图').click();
  await page.getByRole('radio', { name: '暹粒' }).click();
  await findButton(page, '女王宫').click();

  await findButton(page.getByTestId('map-card'), '导航').click();
  await findButton(page, /Waze/).click();

  await expect(findHandOff(page)).toContainText('waze://?ll=13.59894,103.96305');
});

test('the map counts and lists the attractions that have no pin', async ({ page }) => {
  await page.goto('/attractions/map?city=sihanoukville');
  await expect(findText(page, /^2 个景点暂无准确位置/)).toBeVisible();

  await findButton(page, '查看').click();

  await expect(page.getByRole('dialog')).toContainText(/独立海滩.*奥彻迭海滩/);
});

test('the main search leads to an attraction', async ({ page }) => {
  await page.goto('/search?query=竹火车');

  await findButton(page, /景点\s*竹火车/).click();

  await expect(findText(page, '每人 5 美元（2025 年 2 月）')).toBeVisible();
});

test('an attraction review becomes public only after approval', async ({ page, request }) => {
  const member = await createMember(request);
  const text = `傍晚来很安静 ${member.id.slice(0, 8)}`;
  await seedSession(page, member.token);
  await openAttraction(page, '兰卡寺');
  const reviewsUrl = `${API_URL}/api/v1/reviews?targetType=attraction&targetId=${page.url().split('/').at(-1)}`;
  const readPublicReviews = async (): Promise<string> =>
    (await request.get(reviewsUrl, { failOnStatusCode: true })).text();

  await findButton(page, '写评价').click();
  await page.getByRole('radio', { name: /^5 星/ }).click();
  await page.getByLabel('评价内容').fill(text);
  await findButton(page, '提交审核').click();
  await expect(findText(page, /^审核中$/)).toBeVisible();
  expect(await readPublicReviews()).not.toContain(text);

  await approvePost(request, await getLatestPost(request, member));
  await page.reload();

  await expect(findButton(page, /^全部 \d+ 条$/)).toBeVisible();
  expect(await readPublicReviews()).toContain(text);
});
