import { screen } from '@testing-library/react-native';

import { buildMerchant } from '@test/builders';
import { buildErrorResponse, stallRequest } from '@test/fake-api';
import { pressControl, TestApp } from '@test/render-app';

import type { Favorite } from './favorite';

const merchant = buildMerchant({ name: '湄江茶餐厅' });
const favorite: Favorite = {
  targetType: 'merchant',
  targetId: merchant.id,
  createdAt: '2026-01-01T00:00:00Z',
  merchant,
};
const DETAIL_URL = `/merchants/${merchant.id}`;
const FAVORITE_PATH = `/me/favorites/merchant/${merchant.id}`;

let app: TestApp;

beforeEach(() => {
  app = new TestApp();
  app.api.on(`GET ${DETAIL_URL}`, merchant).on('GET /me/favorites', { items: [] });
});

function acceptMerge(): void {
  app.api.on('POST /me/favorites', () => {
    app.api.on('GET /me/favorites', { items: [favorite] });
    return { overflowIds: [] };
  });
}

it("keeps a visitor's favorite across a restart", async () => {
  await app.launch(DETAIL_URL);
  await pressControl('收藏');

  await app.restart('/favorites');

  expect(await screen.findByText('湄江茶餐厅')).toBeOnTheScreen();
});

it('opens a merchant from its favorite before the detail has loaded', async () => {
  app.signIn();
  app.api.on('GET /me/favorites', { items: [favorite] }).on(`GET ${DETAIL_URL}`, stallRequest);
  await app.launch('/favorites');

  await pressControl(/湄江茶餐厅/);

  expect(screen.getByRole('heading', { name: '湄江茶餐厅' })).toBeOnTheScreen();
});

it('fills the heart before the server answers', async () => {
  app.signIn();
  app.api.on(`PUT ${FAVORITE_PATH}`, stallRequest);
  await app.launch(DETAIL_URL);

  await pressControl('收藏');

  expect(await screen.findByRole('button', { name: '已收藏' })).toBeOnTheScreen();
});

it('plays a haptic when the heart is pressed', async () => {
  await app.launch(DETAIL_URL);

  await pressControl('收藏');

  expect(app.integrations.system.playHaptic).toHaveBeenCalledTimes(1);
});

it('rolls the heart back and says why when saving fails', async () => {
  app.signIn();
  app.api.on(`PUT ${FAVORITE_PATH}`, buildErrorResponse(409, 'favorite_limit'));
  await app.launch(DETAIL_URL);

  await pressControl('收藏');

  expect(await screen.findByText('收藏已满，请先取消一些')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: '收藏' })).toBeOnTheScreen();
});

it('drops a merchant from the list when its heart is cleared', async () => {
  app.signIn();
  app.api.on('GET /me/favorites', { items: [favorite] });
  app.api.on(`DELETE ${FAVORITE_PATH}`, () => void app.api.on('GET /me/favorites', { items: [] }));
  await app.launch('/favorites');
  await pressControl(/湄江茶餐厅/);

  await pressControl('已收藏');
  await pressControl('返回');

  expect(await screen.findByText('还没有收藏商家')).toBeOnTheScreen();
});

it("moves a visitor's favorites from the phone to the account", async () => {
  app.storeState('visitor-favorites', { favorites: [favorite] });
  app.signIn();
  acceptMerge();

  await app.launch('/favorites');

  expect(await screen.findByText('湄江茶餐厅')).toBeOnTheScreen();
  expect(app.integrations.storage.getItem('visitor-favorites')).not.toContain(merchant.id);
});

it('repeats a failed merge on the next launch', async () => {
  app.storeState('visitor-favorites', { favorites: [favorite] });
  app.signIn();
  app.api.on('POST /me/favorites', buildErrorResponse(503, 'service_unavailable'));
  await app.launch();
  acceptMerge();

  await app.restart('/favorites');

  expect(await screen.findByText('湄江茶餐厅')).toBeOnTheScreen();
});
