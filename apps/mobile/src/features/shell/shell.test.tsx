import { fireEvent, screen } from '@testing-library/react-native';

import { buildMerchant, buildPage } from '@test/builders';
import { pressControl, TestApp } from '@test/render-app';

let app: TestApp;

beforeEach(() => {
  app = new TestApp();
});

it('leads home from an unknown link', async () => {
  await app.launch('/unknown/link');

  await pressControl('回到首页');

  expect(screen.getByRole('tab', { name: '首页' })).toBeSelected();
});

it('goes back to the home tab from a deep link', async () => {
  await app.launch('/preferences');

  await pressControl('返回');

  expect(screen.getByRole('tab', { name: '首页' })).toBeSelected();
});

it('opens a screen once on a double tap', async () => {
  await app.launch('/profile');
  const row = await screen.findByRole('button', { name: /偏好设置/ });
  fireEvent.press(row);
  fireEvent.press(row);

  await pressControl('返回');

  expect(screen.getByRole('tab', { name: '我的' })).toBeSelected();
});

describe('when a screen throws', () => {
  beforeEach(async () => {
    jest.spyOn(console, 'error').mockImplementation();
    app.api.on('GET /merchants', buildPage([{ ...buildMerchant(), name: null }]));
    await app.launch();
    await screen.findByText('页面出了点问题');
  });

  it('reports the error', () => {
    expect(app.integrations.reportError).toHaveBeenCalledTimes(1);
  });

  it('recovers on reload', async () => {
    app.api.on('GET /merchants', buildPage([buildMerchant()]));

    await pressControl('重新加载');

    expect(await screen.findByText('蜀香居火锅')).toBeOnTheScreen();
  });
});
