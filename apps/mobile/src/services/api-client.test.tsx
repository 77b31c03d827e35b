import { screen } from '@testing-library/react-native';

import { DAY_MS } from '@/utils/time';
import { buildMerchant, buildPage } from '@test/builders';
import { buildErrorResponse, stallRequest } from '@test/fake-api';
import { advanceTime, pressControl, TestApp } from '@test/render-app';

const merchant = buildMerchant({ intro: '每天现炒牛油底料' });
let app: TestApp;

beforeEach(() => {
  app = new TestApp();
  app.api.on('GET /merchants', buildPage([merchant])).on(`GET /merchants/${merchant.id}`, merchant);
});

it('times out after 15 seconds', async () => {
  app.api.on('GET /merchants', stallRequest);
  await app.launch();

  await advanceTime(15_100);

  expect(screen.getByText('加载超时了')).toBeOnTheScreen();
});

it('asks to try later on 429', async () => {
  app.api.on('GET /merchants', buildErrorResponse(429, 'rate_limited'));

  await app.launch();

  expect(await screen.findByText('操作太频繁了，请稍后再试')).toBeOnTheScreen();
});

it('treats a Wi-Fi sign-in page as being offline', async () => {
  app.api.on('GET /merchants', new Response('<html>', { headers: { 'Content-Type': 'text/html' } }));

  await app.launch();

  expect(await screen.findByText('没有网络连接')).toBeOnTheScreen();
});

it('shows no banner when the system reports no connection but the API answers', async () => {
  await app.launch();
  await screen.findByText(merchant.name);

  app.integrations.subscribeToNetwork.mock.lastCall?.[0](false);
  await advanceTime(100);

  expect(app.api.listCalls('GET /healthz')).toHaveLength(1);
  expect(screen.queryByText(/当前离线/)).toBeNull();
});

describe('after an offline restart three days later', () => {
  beforeEach(async () => {
    await app.launch(`/merchants/${merchant.id}`);
    await screen.findByText('每天现炒牛油底料');
    app.api.isReachable = false;
    await app.restart('/', 3 * DAY_MS);
  });

  it('shows the cached feed under a banner with its age', async () => {
    expect(await screen.findByText('当前离线，显示的是 3 天前的内容')).toBeOnTheScreen();
    expect(screen.getByText(merchant.name)).toBeOnTheScreen();
  });

  it('keeps a detail readable through a failed refresh and another restart', async () => {
    await pressControl(/蜀香居火锅/);

    await app.restart(`/merchants/${merchant.id}`);

    expect(await screen.findByText('每天现炒牛油底料')).toBeOnTheScreen();
  });

  it('reloads by itself when the API is reachable again', async () => {
    await screen.findByText(/当前离线/);
    app.api.on('GET /merchants', buildPage([buildMerchant({ name: '湄江茶餐厅' })]));

    app.api.isReachable = true;
    await advanceTime(5000);

    expect(await screen.findByText('湄江茶餐厅')).toBeOnTheScreen();
  });
});
