import { screen } from '@testing-library/react-native';

import type { Visit } from '@/store/history.store';
import { DAY_MS } from '@/utils/time';
import { buildMerchant } from '@test/builders';
import { pressControl, TestApp } from '@test/render-app';

const merchant = buildMerchant({ name: '湄江茶餐厅' });

let app: TestApp;

beforeEach(() => {
  app = new TestApp();
  app.api.on(`GET /merchants/${merchant.id}`, merchant);
  const visit: Visit = {
    type: 'merchant',
    id: merchant.id,
    title: merchant.name,
    visitedAtMs: Date.now() - DAY_MS,
  };
  app.storeState('history', { visits: [visit] });
  app.storeState('recent-searches', { terms: ['签证续签'] });
});

async function clearCurrentTab(): Promise<void> {
  await pressControl('清空');
  await pressControl('确认清空');
}

it("moves yesterday's entry to today when it is opened again", async () => {
  await app.launch('/history');
  await screen.findByText('昨天');

  await pressControl(/^湄江茶餐厅/);
  await screen.findByRole('button', { name: '收藏' });
  await pressControl('返回');

  expect(await screen.findByText('今天')).toBeOnTheScreen();
  expect(screen.queryByText('昨天')).toBeNull();
});

it('removes one entry', async () => {
  await app.launch('/history');

  await pressControl('删除记录：湄江茶餐厅');

  expect(screen.getByText('还没有浏览记录')).toBeOnTheScreen();
});

it('clears the browse history and keeps the searches', async () => {
  await app.launch('/history');

  await clearCurrentTab();

  expect(screen.getByText('还没有浏览记录')).toBeOnTheScreen();
  await pressControl('搜索记录', 'tab');
  expect(screen.getByText('签证续签')).toBeOnTheScreen();
});

it('clears the search history', async () => {
  await app.launch('/history');
  await pressControl('搜索记录', 'tab');

  await clearCurrentTab();

  expect(screen.getByText('还没有搜索记录')).toBeOnTheScreen();
});
