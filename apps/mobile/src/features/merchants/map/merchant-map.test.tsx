import type { Schemas } from '@jianlin/api-schema';
import { fireEvent, screen } from '@testing-library/react-native';

import { type Bounds, getBoundsAround, getFittedBounds } from '@/utils/geo';
import { BKK1, buildMerchant, buildPage } from '@test/builders';
import { stallRequest } from '@test/fake-api';
import { fitBoundsMock, panToMock } from '@test/FakeMapView';
import { advanceTime, pressControl, TestApp } from '@test/render-app';

let app: TestApp;

beforeEach(() => {
  app = new TestApp();
  app.api.on('GET /merchants/markers', { merchants: [buildMerchant({ location: BKK1 })], clusters: [] });
});

async function finishMapLayout(): Promise<void> {
  fireEvent(screen.getByTestId('map'), 'ready');
  fireEvent(screen.getByTestId('map'), 'load');
  fireEvent(screen.getByTestId('map'), 'boundsChange', getBoundsAround(BKK1, 3));
  await advanceTime(100);
}

async function moveCamera(bounds: Bounds, merchantsInView: Schemas['MerchantSummary'][]): Promise<void> {
  app.api.on('GET /merchants/markers', { merchants: merchantsInView, clusters: [] });
  fireEvent(screen.getByTestId('map'), 'boundsChange', bounds);
  await advanceTime(100);
}

it('fits once, after layout, when the results arrive before it', async () => {
  await app.launch('/merchants/map?query=火锅');
  await advanceTime(100);

  await finishMapLayout();

  expect(fitBoundsMock.mock.calls).toEqual([[getFittedBounds([BKK1])]]);
});

it('fits the nearest matches, not the whole city, when the sort is nearest', async () => {
  const cityCluster = { location: BKK1, count: 9968, bounds: getBoundsAround(BKK1, 20) };
  app.api.on('GET /merchants/markers', { merchants: [], clusters: [cityCluster] });
  app.api.on('GET /merchants', buildPage([buildMerchant({ location: BKK1 })]));
  app.storeLocation();
  await app.launch('/merchants/map?categoryId=hot-pot&sort=nearest');

  await finishMapLayout();

  expect(fitBoundsMock.mock.calls).toEqual([[getFittedBounds([BKK1])]]);
});

it('shows a message and does not fit when nothing matches', async () => {
  app.api.on('GET /merchants/markers', { merchants: [], clusters: [] });
  await app.launch('/merchants/map?openNow=true');

  await finishMapLayout();

  expect(screen.getByText('现在没有营业中的商家')).toBeOnTheScreen();
  expect(fitBoundsMock).not.toHaveBeenCalled();
});

it('loads the markers of the new viewport after a pan', async () => {
  await app.launch('/merchants/map');
  await finishMapLayout();

  fireEvent(screen.getByTestId('map'), 'boundsChange', {
    south: 10.6,
    west: 103.5,
    north: 10.7,
    east: 103.6,
  });
  await advanceTime(100);

  expect(app.api.getLastQuery('GET /merchants/markers').bounds).toMatch(/^10\.59.*,103\.60\d+$/);
});

it('centres a selected pin', async () => {
  await app.launch('/merchants/map');
  await finishMapLayout();

  await pressControl('蜀香居火锅');

  expect(panToMock.mock.calls).toEqual([[BKK1]]);
});

it('does not centre the selected pin again when it comes back into view', async () => {
  const merchant = buildMerchant({ location: BKK1 });
  app.api.on('GET /merchants/markers', { merchants: [merchant], clusters: [] });
  await app.launch('/merchants/map');
  await finishMapLayout();
  await pressControl('蜀香居火锅');

  await moveCamera(getBoundsAround({ lat: 10.6, lng: 103.5 }, 1), []);
  await moveCamera(getBoundsAround(BKK1, 1), [merchant]);

  expect(panToMock).toHaveBeenCalledTimes(1);
});

it('opens a merchant from its map card before the detail has loaded', async () => {
  const merchant = buildMerchant({ location: BKK1 });
  app.api.on('GET /merchants/markers', { merchants: [merchant], clusters: [] });
  app.api.on(`GET /merchants/${merchant.id}`, stallRequest);
  await app.launch('/merchants/map');
  await finishMapLayout();
  await pressControl('蜀香居火锅');

  fireEvent.press(screen.getByTestId('merchant-card'));

  expect(await screen.findByRole('button', { name: '收藏' })).toBeOnTheScreen();
});

it('zooms into a cluster', async () => {
  const cluster = { location: BKK1, count: 12, bounds: getBoundsAround(BKK1, 0.5) };
  app.api.on('GET /merchants/markers', { merchants: [], clusters: [cluster] });
  await app.launch('/merchants/map');
  await finishMapLayout();

  await pressControl('12 家商家');

  expect(fitBoundsMock.mock.lastCall?.[0].north).toBeCloseTo(cluster.bounds.north, 2);
});

it('lists a cluster whose merchants share one point', async () => {
  const cluster = { location: BKK1, count: 2, bounds: getBoundsAround(BKK1, 0) };
  app.api.on('GET /merchants/markers', { merchants: [], clusters: [cluster] });
  app.api.on('GET /merchants', ({ query }) =>
    buildPage(query.has('bounds') ? [buildMerchant({ name: '商场里的店' })] : []),
  );
  await app.launch('/merchants/map');
  await finishMapLayout();

  await pressControl('2 家商家');

  expect(await screen.findByText('商场里的店')).toBeOnTheScreen();
});

it('offers the list, with the same filters, when the map never loads', async () => {
  await app.launch('/merchants/map?categoryId=hot-pot');

  await advanceTime(12_000);
  await pressControl('查看商家列表');

  expect(screen.getByRole('heading', { name: '火锅' })).toBeOnTheScreen();
});
