import type { Schemas } from '@jianlin/api-schema';
import { act, screen } from '@testing-library/react-native';

import { BKK1, buildMerchant, buildPage } from '@test/builders';
import { stallRequest } from '@test/fake-api';
import { pressControl, TestApp } from '@test/render-app';

let app: TestApp;

beforeEach(() => {
  app = new TestApp();
});

async function openMerchant(overrides: Partial<Schemas['Merchant']> = {}): Promise<void> {
  const merchant = buildMerchant(overrides);
  app.api.on(`GET /merchants/${merchant.id}`, merchant);
  await app.launch(`/merchants/${merchant.id}`);
  await screen.findByRole('heading', { name: merchant.name });
}

function installMapApps(...schemes: string[]): void {
  app.integrations.system.canOpenUrl.mockImplementation(async (url) =>
    schemes.some((scheme) => url.startsWith(scheme)),
  );
}

it('hides the fields that a merchant lacks', async () => {
  await openMerchant();

  expect(screen.queryByText(/^(商家简介|在售商品|店内环境|菜单价目|休息中|电话|导航)$/)).toBeNull();
});

it('opens from the list row before the detail has loaded', async () => {
  const merchant = buildMerchant();
  app.api.on('GET /merchants', buildPage([merchant])).on(`GET /merchants/${merchant.id}`, stallRequest);
  await app.launch();

  await pressControl(/蜀香居火锅/);

  expect(screen.getByRole('heading', { name: '蜀香居火锅' })).toBeOnTheScreen();
});

it('offers navigation from the list row while offline', async () => {
  app.api.on('GET /merchants', buildPage([buildMerchant({ location: { lat: 11.55, lng: 104.92 } })]));
  await app.launch();
  await screen.findByText('蜀香居火锅');
  app.api.isReachable = false;

  await pressControl(/蜀香居火锅/);
  await screen.findByText('没有网络连接');

  expect(screen.getByRole('button', { name: '导航' })).toBeOnTheScreen();
});

it('says that a removed merchant is gone', async () => {
  await app.launch(`/merchants/${buildMerchant().id}`);

  expect(await screen.findByText('内容已下架')).toBeOnTheScreen();
});

it('dials the chosen one of two numbers', async () => {
  await openMerchant({ phones: ['+85512345678', '+855972345678'] });

  await pressControl('拨打 097 234 5678');

  expect(app.integrations.system.openUrl).toHaveBeenCalledWith('tel:+855972345678');
});

it('copies a number with a haptic', async () => {
  await openMerchant({ phones: ['+85512345678'] });

  await pressControl('复制 012 345 678');

  expect(app.integrations.system.copyText).toHaveBeenCalledWith('+85512345678');
  expect(app.integrations.system.playHaptic).toHaveBeenCalled();
});

it('shares the name, address and phone as text', async () => {
  await openMerchant({ address: '302 街 18 号', phones: ['+85512345678'] });

  await pressControl('分享');

  expect(app.integrations.system.shareText).toHaveBeenCalledWith(
    expect.stringContaining('蜀香居火锅\n地址：金边 · 万景岗区 · 302 街 18 号\n电话：+85512345678'),
  );
});

describe('navigation', () => {
  beforeEach(() => app.storeState('settings', { mapApp: 'amap' }));

  it('opens the default map app without asking', async () => {
    installMapApps('iosamap:', 'waze:');
    await openMerchant({ location: BKK1 });

    await pressControl('导航');

    expect(app.integrations.system.openUrl).toHaveBeenCalledWith(expect.stringMatching(/^iosamap:/));
  });

  it('offers only the installed apps when the default is missing', async () => {
    installMapApps('waze:');
    await openMerchant({ location: BKK1 });

    await pressControl('导航');

    expect(screen.getByText(/^(Waze|..地图)$/)).toHaveTextContent('Waze');
  });

  it('falls back to web maps when no app is installed', async () => {
    await openMerchant({ location: BKK1 });

    await pressControl('导航');
    await pressControl('谷歌地图（网页版）');

    expect(app.integrations.system.openBrowser).toHaveBeenCalledWith(
      'https://www.google.com/maps/dir/?api=1&destination=11.5512,104.9243',
    );
  });

  it("closes the chooser on Android's back button", async () => {
    await openMerchant({ location: BKK1 });
    await pressControl('导航');

    act(() => app.integrations.system.interceptBackPress.mock.lastCall?.[0]());

    expect(screen.queryByText('用网页地图导航')).toBeNull();
  });
});
