import { Text } from '@/design-system';
import { buildMerchant, buildPage } from '@test/builders';
import { advanceTime, pressControl, TestApp } from '@test/render-app';

// Every row and card renders a Text, so its calls show what was rendered.
jest.mock('@/design-system/primitives/Text', () => ({
  Text: jest.fn(jest.requireActual('@/design-system/primitives/Text').Text),
}));

const textMock = jest.mocked(Text);

it('re-renders only the heart, not the detail or the feed, when a favorite is toggled', async () => {
  const merchant = buildMerchant({ name: '湄江茶餐厅' });
  const favorite = {
    targetType: 'merchant',
    targetId: merchant.id,
    createdAt: '2027-01-06T05:00:00Z',
    merchant,
  };
  const app = new TestApp();
  app.signIn();
  app.api
    .on('GET /merchants', buildPage([merchant, buildMerchant()]))
    .on(`GET /merchants/${merchant.id}`, merchant)
    .on('GET /me/favorites', { items: [] })
    .on(
      `PUT /me/favorites/merchant/${merchant.id}`,
      () => void app.api.on('GET /me/favorites', { items: [favorite] }),
    );
  await app.launch();
  await pressControl(/湄江茶餐厅/);
  await advanceTime(1000);
  textMock.mockClear();

  await pressControl('收藏');
  await advanceTime(1000);

  const renderedTexts = new Set(textMock.mock.calls.map(([props]) => props.children));
  expect([...renderedTexts]).toEqual(['已收藏']);
});
