import { screen } from '@testing-library/react-native';

import { BKK1, buildMerchant, buildPage } from '@test/builders';
import { pressControl, TestApp } from '@test/render-app';

let app: TestApp;

beforeEach(() => {
  app = new TestApp();
  app.api.on('GET /merchants/counts', {
    total: 16,
    unlocated: 2,
    byArea: { 'boeng-keng-kang': 9, 'daun-penh': 7 },
  });
});

function getLastListQuery(): URLSearchParams | undefined {
  return app.api.listCalls('GET /merchants').findLast((call) => call.query.has('categoryId'))?.query;
}

it('stacks category, areas and open now', async () => {
  await app.launch('/merchants?categoryId=food');

  await pressControl('筛选');
  await pressControl('火锅', 'radio');
  await pressControl('万景岗区 9', 'checkbox');
  await pressControl('隆边区 7', 'checkbox');
  await pressControl('只看营业中', 'switch');
  await pressControl('查看 16 家商家');

  expect(String(getLastListQuery())).toContain(
    'categoryId=hot-pot&areaIds=boeng-keng-kang&areaIds=daun-penh&openNow=true',
  );
});

it('starts the location flow for the nearest sort, then applies it', async () => {
  await app.launch('/merchants?categoryId=food');

  await pressControl('离我最近', 'checkbox');

  expect(getLastListQuery()?.get('sort')).toBe('nearest');
});

it('leaves the nearest sort off when location is denied', async () => {
  app.integrations.location.requestPermission.mockResolvedValue(false);
  await app.launch('/merchants?categoryId=food');

  await pressControl('离我最近', 'checkbox');
  await pressControl('取消');

  expect(screen.getByRole('checkbox', { name: '离我最近' })).not.toBeChecked();
});

it('lists unlocated merchants under 位置未知', async () => {
  app.storeLocation();
  app.api.on('GET /merchants', buildPage([buildMerchant({ location: BKK1 }), buildMerchant()]));

  await app.launch('/merchants?radiusKm=2');

  expect(await screen.findByText('位置未知')).toBeOnTheScreen();
});

it('names the filter to relax and the located merchants that it would bring', async () => {
  app.storeLocation();

  await app.launch('/merchants?radiusKm=2&openNow=true');

  expect(await screen.findByText('2km 内没有营业中的商家')).toBeOnTheScreen();
  expect(await screen.findByText('扩大到 5km，可以找到 14 家')).toBeOnTheScreen();
});
