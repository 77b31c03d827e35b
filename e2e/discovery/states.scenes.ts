import { disconnectApi, findButton, findText, waitForPersistedText } from '../support/app';
import { API_URL } from '../support/environment';
import { captureScene } from '../support/screenshots';
import { test } from '../support/test';

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

/** One route for each shape of skeleton. */
const LOADING_ROUTES = {
  home: '/',
  categories: '/categories',
  travel: '/attractions',
  detail: `/merchants/${UNKNOWN_ID}`,
  article: `/guides/${UNKNOWN_ID}`,
};

/** One route for each layout that shows a failed request. */
const ERROR_ROUTES = {
  home: '/',
  map: '/merchants/map',
  detail: `/merchants/${UNKNOWN_ID}`,
};

for (const [name, route] of Object.entries(LOADING_ROUTES)) {
  test(`loading ${name}`, async ({ page }) => {
    await page.route(`${API_URL}/**`, () => undefined);
    await page.goto(route);
    await page.getByRole('progressbar').first().waitFor();
    await captureScene(page, `state-loading-${name}`);
  });
}

for (const [name, route] of Object.entries(ERROR_ROUTES)) {
  test(`server error on ${name}`, async ({ page }) => {
    await page.route(`${API_URL}/**`, (apiRoute) =>
      apiRoute.fulfill({ status: 500, json: { code: 'internal', message: 'simulated failure' } }),
    );
    await page.goto(route);
    await findButton(page, '重试').first().waitFor();
    await captureScene(page, `state-error-${name}`);
  });
}

test('offline list', async ({ page }) => {
  await page.goto('/');
  await waitForPersistedText(page, 'recommendedFirst');
  await waitForPersistedText(page, '餐饮美食');
  await disconnectApi(page);
  await page.reload();
  await findText(page, /当前离线/).waitFor();
  await captureScene(page, 'state-offline-list');
  await findButton(page, '餐饮美食').click();
  await captureScene(page, 'state-offline-uncached');
});

test('offline detail', async ({ page }) => {
  await page.goto('/search?query=蜀香居火锅');
  await page.getByTestId('merchant-card').first().click();
  await waitForPersistedText(page, 'ambienceImages');
  await disconnectApi(page);
  await page.reload();
  await findText(page, /当前离线/).waitFor();
  await captureScene(page, 'state-offline-detail');
});

test('removed merchant', async ({ page }) => {
  await page.goto(`/merchants/${UNKNOWN_ID}`);
  await findText(page, '内容已下架').waitFor();
  await captureScene(page, 'state-removed');
});

test('unknown link', async ({ page }) => {
  await page.goto('/unknown/link');
  await findText(page, '找不到这个页面').waitFor();
  await captureScene(page, 'state-unknown-link');
});

test('signed out', async ({ page }) => {
  await page.goto('/my-posts');
  await findText(page, '还没有登录').waitFor();
  await captureScene(page, 'state-signed-out');
});
