import type { Schemas } from '@jianlin/api-schema';
import { screen } from '@testing-library/react-native';

import { DAY_MS } from '@/utils/time';
import { buildPage } from '@test/builders';
import { buildPostState } from '@test/posts';
import { pressControl, TestApp } from '@test/render-app';

let app: TestApp;

beforeEach(() => {
  app = new TestApp();
  app.signIn();
});

async function launchWithPost(overrides: Partial<Schemas['PostState']> = {}): Promise<void> {
  const state = buildPostState(overrides);
  app.api.on(
    'GET /me/posts',
    buildPage([{ id: state.id, state, title: '折叠自行车', subtitle: '$60', excerpt: '' }]),
  );
  await app.launch('/my-posts');
  await screen.findByText('折叠自行车');
}

it.each([
  ['pending', '审核中', '编辑'],
  ['published', '已发布', '编辑'],
  ['rejected', '未通过', '修改后重发'],
  ['expired', '已过期', '重新发布'],
] as const)('labels a %s post and its next step', async (status, expectedTag, expectedAction) => {
  await launchWithPost({ status });

  expect(screen.getByText(expectedTag)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: expectedAction })).toBeOnTheScreen();
});

it('shows why a post was rejected', async () => {
  await launchWithPost({ status: 'rejected', rejectionReason: '请上传实物照片' });

  expect(screen.getByText('原因：请上传实物照片')).toBeOnTheScreen();
});

it('shows the days until a classified expires', async () => {
  await launchWithPost({ expiresAt: new Date(Date.now() + 18 * DAY_MS).toISOString() });

  expect(screen.getByText('还剩 18 天')).toBeOnTheScreen();
});

it("requests the selected tab's kind", async () => {
  await launchWithPost();

  await pressControl('房源', 'tab');

  expect(app.api.getLastQuery('GET /me/posts').kind).toBe('personal_listing');
});

it.each([
  ['personal_listing', '发布房源', '出租'],
  ['wanted_listing', '发布需求', '求租'],
])('opens the editor for a %s from its empty tab', async (kind, actionLabel, expectedIntent) => {
  app.api.on('GET /me/posts', buildPage([]));
  await app.launch(`/my-posts?kind=${kind}`);

  await pressControl(actionLabel);

  expect(await screen.findByRole('radio', { name: expectedIntent })).toBeChecked();
});

it('removes a deleted post from the list', async () => {
  await launchWithPost();
  app.api.on('DELETE /me/posts/post-1', () => void app.api.on('GET /me/posts', buildPage([])));

  await pressControl('删除');
  await pressControl('确认删除');

  expect(await screen.findByText('还没有发布过内容')).toBeOnTheScreen();
});

it('removes a deleted post from the browse history', async () => {
  app.storeState('history', {
    visits: [{ type: 'classified', id: 'post-1', title: '折叠自行车', visitedAtMs: 0 }],
  });
  app.api.on('DELETE /me/posts/post-1', undefined);
  await launchWithPost();

  await pressControl('删除');
  await pressControl('确认删除');
  await app.restart('/history');

  expect(screen.getByText('还没有浏览记录')).toBeOnTheScreen();
});

it('sends no request when the deletion is cancelled', async () => {
  await launchWithPost();

  await pressControl('删除');
  await pressControl('取消');

  expect(app.api.listCalls('DELETE /me/posts/post-1')).toEqual([]);
});

it('asks a visitor to sign in', async () => {
  await new TestApp().launch('/my-posts');

  expect(screen.getByText('登录后可以发布和管理你的内容')).toBeOnTheScreen();
});
