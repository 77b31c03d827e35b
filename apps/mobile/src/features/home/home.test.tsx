import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { buildMerchant, buildPage, CATALOG } from '@test/builders';
import { buildErrorResponse, stallRequest } from '@test/fake-api';
import { pressControl, readTexts, TestApp } from '@test/render-app';

let app: TestApp;

beforeEach(() => {
  app = new TestApp();
  app.api.on('GET /merchants', buildPage([buildMerchant({ name: '湄江茶餐厅' })]));
});

it('loads with two requests for a visitor', async () => {
  await app.launch();
  await screen.findByText('湄江茶餐厅');

  expect(app.api.calls.map((call) => call.route).sort()).toEqual(['GET /catalog', 'GET /merchants']);
});

it('waits for only two of the four requests of a member', async () => {
  app.storeSessionToken();
  app.api.on('GET /me/account', stallRequest).on('GET /me/notifications/unread-count', stallRequest);

  await app.launch();
  await screen.findByText('湄江茶餐厅');

  expect(app.api.calls.map((call) => call.route).sort()).toEqual([
    'GET /catalog',
    'GET /me/account',
    'GET /me/notifications/unread-count',
    'GET /merchants',
  ]);
});

it('paints from the cache on a second launch, before any response', async () => {
  await app.launch();
  app.api.on('GET /catalog', stallRequest).on('GET /merchants', stallRequest);

  await app.restart();

  expect(await screen.findByText('湄江茶餐厅')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '餐饮美食' })).toBeOnTheScreen();
});

it('shows the four categories with the most merchants as tiles', async () => {
  const categories = [5, 40, 10, 30, 20].map((count) => ({
    id: `category-${count}`,
    name: `行业${count}`,
    icon: '1f35c',
    merchantCounts: { 'phnom-penh': count },
  }));
  app.api.on('GET /catalog', { ...CATALOG, categories });

  await app.launch();

  const labels = readTexts(await screen.findAllByText(/^行业\d/));
  expect(labels).toEqual(['行业40', '行业30', '行业20', '行业10']);
});

it('lists merchants without the badge under 更多商家', async () => {
  await app.launch();

  expect(await screen.findByText('更多商家')).toBeOnTheScreen();
});

it('asks for the last 90 days in the newly joined feed', async () => {
  await app.launch();

  await pressControl('新入驻', 'tab');

  expect(app.api.getLastQuery('GET /merchants').joinedWithinDays).toBe('90');
});

it('shows new merchants after a pull to refresh', async () => {
  await app.launch();
  await screen.findByText('湄江茶餐厅');
  app.api.on('GET /merchants', buildPage([buildMerchant({ name: '家家福超市' })]));

  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(await screen.findByText('家家福超市')).toBeOnTheScreen();
});

it('refreshes when the current tab is pressed at the top', async () => {
  await app.launch();
  await screen.findByText('湄江茶餐厅');

  await pressControl('首页', 'tab');

  expect(app.api.listCalls('GET /merchants')).toHaveLength(2);
});

it('offers a retry when the next page fails', async () => {
  app.api.on('GET /merchants', ({ query }) =>
    query.has('cursor') ? buildErrorResponse(429, 'rate_limited') : buildPage([buildMerchant()], 'next'),
  );
  await app.launch();

  fireEvent(await screen.findByText('蜀香居火锅'), 'endReached');

  expect(await screen.findByRole('button', { name: '没能加载更多，点击重试' })).toBeOnTheScreen();
});
