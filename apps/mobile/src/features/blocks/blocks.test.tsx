import { screen } from '@testing-library/react-native';

import { buildPage } from '@test/builders';
import { pressControl, TestApp } from '@test/render-app';

let app: TestApp;

beforeEach(async () => {
  app = new TestApp();
  app.signIn();
  app.api.on(
    'GET /me/blocks',
    buildPage([{ id: 'user-2', nickname: '老陈', blockedAt: new Date().toISOString() }]),
  );
  await app.launch('/blocks');
  await screen.findByText('老陈');
});

it('removes an unblocked user from the list', async () => {
  app.api.on('DELETE /me/blocks/user-2', () => void app.api.on('GET /me/blocks', buildPage([])));

  await pressControl('解除屏蔽老陈');

  expect(await screen.findByText('没有屏蔽任何人')).toBeOnTheScreen();
});

it('keeps the user and says why when unblocking fails', async () => {
  app.api.isReachable = false;

  await pressControl('解除屏蔽老陈');

  expect(await screen.findByText('连不上网，请检查 Wi-Fi 或流量')).toBeOnTheScreen();
  expect(screen.getByText('老陈')).toBeOnTheScreen();
});
