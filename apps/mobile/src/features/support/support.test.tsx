import { screen } from '@testing-library/react-native';

import { fillField, pressControl, TestApp } from '@test/render-app';

let app: TestApp;

beforeEach(() => {
  app = new TestApp();
});

it("opens the server's Telegram channel", async () => {
  app.api.on('GET /support-channels', {
    items: [{ kind: 'telegram', value: 'example_support' }],
    version: '1',
  });
  await app.launch('/support');

  await pressControl('打开 Telegram');

  expect(app.integrations.system.openUrl).toHaveBeenCalledWith('https://t.me/example_support');
});

it('leads to the feedback form when no channel is configured', async () => {
  app.api.on('GET /support-channels', { items: [], version: '1' });
  await app.launch('/support');

  await pressControl('去留言');

  expect(await screen.findByLabelText('反馈内容')).toBeOnTheScreen();
});

it('refuses feedback of three characters', async () => {
  await app.launch('/feedback');
  await fillField('反馈内容', '打不开');

  await pressControl('提交反馈');

  expect(await screen.findByText('反馈内容至少 4 个字')).toBeOnTheScreen();
});

it("keeps a visitor's unsent feedback across a restart", async () => {
  await app.launch('/feedback');
  await fillField('反馈内容', '地图打不开');

  await app.restart('/feedback');

  expect(await screen.findByDisplayValue('地图打不开')).toBeOnTheScreen();
});

it('shows the version', async () => {
  await app.launch('/about');

  expect(screen.getByText('版本 1.0.0')).toBeOnTheScreen();
});

it('credits the map data', async () => {
  await app.launch('/about');

  expect(screen.getByText('© OpenStreetMap contributors')).toBeOnTheScreen();
});
