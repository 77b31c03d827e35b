import type { Schemas } from '@jianlin/api-schema';
import { screen } from '@testing-library/react-native';

import { pressControl, TestApp } from '@test/render-app';

const POLICY: Schemas['Policy'] = {
  version: 2,
  agreement: '## 一、总则\n\n- 仅供成年人使用',
  privacyPolicy: '我们不出售你的信息',
  changeSummary: '更新了保存期限',
  publishedAt: '2026-06-01T00:00:00Z',
};

let app: TestApp;

beforeEach(() => {
  app = new TestApp();
  app.api.on('GET /policy', POLICY).on('PUT /me/policy-acceptance', undefined);
});

it('shows headings and list items without their markers', async () => {
  await app.launch('/policies/agreement');

  expect(await screen.findByRole('heading', { name: '一、总则' })).toBeOnTheScreen();
  expect(screen.getByText('仅供成年人使用')).toBeOnTheScreen();
});

it.each(['/policies/agreement', '/support'])('opens the minor-safety page from %s', async (route) => {
  await app.launch(route);

  await pressControl('未成年人安全标准');

  expect(app.integrations.system.openBrowser).toHaveBeenCalledWith('https://api.test/pages/minor-safety');
});

it('accepts the version whose changes it showed', async () => {
  app.signIn({ policyAccepted: false });
  await app.launch();
  await screen.findByText('更新了保存期限');

  await pressControl('同意并继续');

  expect(app.api.listCalls('PUT /me/policy-acceptance')[0]?.body).toEqual({ version: 2 });
});

it('lets a member who declines reach sign-out and deletion', async () => {
  app.signIn({ policyAccepted: false });
  await app.launch('/profile');

  await pressControl('暂不同意');
  await pressControl('账号与绑定');

  expect(await screen.findByRole('button', { name: '退出登录' })).toBeEnabled();
  expect(screen.getByRole('button', { name: '删除账号' })).toBeEnabled();
});
