import { fireEvent, screen } from '@testing-library/react-native';

import { QUERY_CACHE_KEY } from '@/services/query-persistence';
import { getBoundsAround } from '@/utils/geo';
import { HOUR_MS, MINUTE_MS } from '@/utils/time';
import { BKK1, buildMerchant, buildPage } from '@test/builders';
import { advanceTime, pressControl, TestApp } from '@test/render-app';

let app: TestApp;

beforeEach(() => {
  app = new TestApp();
  app.api.on('GET /merchants', buildPage([buildMerchant({ location: { lat: 11.56, lng: 104.93 } })]));
});

it('sends the position, rounded to 4 decimals, in a header', async () => {
  app.integrations.location.getPosition.mockResolvedValue({ lat: 11.551234567, lng: 104.924349 });
  await app.launch();

  await pressControl('开启定位');

  expect(app.api.listCalls('GET /merchants').at(-1)?.headers.get('X-User-Location')).toBe('11.5512,104.9243');
});

it('selects the city of the position', async () => {
  app.integrations.location.getPosition.mockResolvedValue({ lat: 10.62, lng: 103.52 });
  await app.launch();

  await pressControl('开启定位');

  expect(screen.getByText('西港 · 四分区附近')).toBeOnTheScreen();
});

it('offers the manual choice when no position arrives within 10 seconds', async () => {
  app.integrations.location.getPosition.mockReturnValue(new Promise(() => undefined));
  await app.launch();

  await pressControl('开启定位');
  await advanceTime(10_000);

  expect(screen.getByRole('button', { name: '手动选择位置' })).toBeOnTheScreen();
});

it('keeps the chosen city, without distances, for a position in China', async () => {
  app.integrations.location.getPosition.mockResolvedValue({ lat: 39.9, lng: 116.4 });
  await app.launch();

  await pressControl('开启定位');
  await pressControl('知道了');

  expect(screen.getByText('金边 · 未定位')).toBeOnTheScreen();
  expect(screen.queryByTestId('merchant-distance')).toBeNull();
});

it('does not prompt again after a denial and a restart', async () => {
  app.integrations.location.requestPermission.mockResolvedValue(false);
  await app.launch();
  await pressControl('开启定位');

  await app.restart();

  expect(app.integrations.location.requestPermission).toHaveBeenCalledTimes(1);
});

it('discards a location that turns 24 hours old while the app is open', async () => {
  app.storeLocation(BKK1, Date.now() - 24 * HOUR_MS + MINUTE_MS);
  await app.launch();
  await screen.findByText('金边 · 万景岗区附近');

  await advanceTime(2 * MINUTE_MS);

  expect(screen.getByText('金边 · 未定位')).toBeOnTheScreen();
});

it('sets the location from a district', async () => {
  await app.launch();

  await pressControl('位置：金边 · 未定位');
  await pressControl('隆边区');

  expect(screen.getByText('金边 · 隆边区附近')).toBeOnTheScreen();
});

it('offers the districts when the build has no map', async () => {
  app.integrations.MapView = null;
  await app.launch('/location-picker');

  await pressControl('按区域选择');

  expect(await screen.findByRole('button', { name: '隆边区' })).toBeOnTheScreen();
});

it('refuses a point outside Cambodia on the map', async () => {
  await app.launch('/location-picker');

  fireEvent(screen.getByTestId('map'), 'boundsChange', getBoundsAround({ lat: 23.1, lng: 113.3 }, 1));

  expect(screen.getByRole('button', { name: '确认位置' })).toBeDisabled();
});

it('persists neither the position nor a nearest cursor with the cached feed', async () => {
  app.api.on('GET /merchants', ({ query }) =>
    buildPage([buildMerchant()], query.has('cursor') ? null : 'nearest-cursor'),
  );
  app.storeLocation({ lat: 11.5437, lng: 104.9168 });
  await app.launch();

  fireEvent((await screen.findAllByText('蜀香居火锅'))[0]!, 'endReached');
  await advanceTime(2000);

  const cache = app.integrations.storage.getItem(QUERY_CACHE_KEY);
  expect(cache).toContain('蜀香居火锅');
  expect(cache).not.toMatch(/nearest-cursor|11\.5437/);
});

it('drops the feed that was sorted by distance when the location is cancelled', async () => {
  app.storeLocation();
  await app.launch();

  await pressControl('位置：金边 · 万景岗区附近');
  await pressControl('取消定位');
  await advanceTime(2000);

  expect(app.integrations.storage.getItem(QUERY_CACHE_KEY)).not.toContain('nearest');
});
