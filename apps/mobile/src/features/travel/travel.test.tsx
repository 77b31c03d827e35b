import type { Schemas } from '@jianlin/api-schema';
import { fireEvent, screen } from '@testing-library/react-native';

import { getBoundsAround } from '@/utils/geo';
import { buildImage, buildPage } from '@test/builders';
import { stallRequest } from '@test/fake-api';
import { advanceTime, pressControl, readTexts, TestApp } from '@test/render-app';
import { buildAttraction, ROYAL_PALACE } from '@test/travel';

import { SCENE_BUILDERS } from './cover/scenes';

const PALACE = buildAttraction({ location: ROYAL_PALACE });
const PAGODA = buildAttraction({ name: '银殿', location: { lat: 11.56248, lng: 104.93166 } });
const MARKET = buildAttraction({ name: '俄罗斯市场', location: { lat: 11.54043, lng: 104.91468 } });

let app: TestApp;

beforeEach(() => {
  app = new TestApp();
  app.api.on('GET /attractions', buildPage([PALACE]));
  app.api.on('GET /attractions/markers', {
    located: [PALACE, MARKET, PAGODA],
    unlocated: [buildAttraction({ name: '丝绸岛' })],
  });
});

async function launchDetail(attraction: Schemas['Attraction']): Promise<void> {
  app.api.on(`GET /attractions/${attraction.id}`, attraction);
  await app.launch(`/attractions/${attraction.id}`);
  await screen.findByText('景点介绍');
}

it.each(Object.entries(SCENE_BUILDERS))(
  'draws %s with finite coordinates, which a native path requires',
  (_, drawScene) => {
    expect(JSON.stringify(drawScene())).not.toMatch(/NaN|Infinity|undefined/);
  },
);

describe('list', () => {
  it('searches every city while one is selected', async () => {
    await app.launch('/attractions');
    await pressControl('西港', 'radio');

    fireEvent.changeText(screen.getByRole('searchbox'), ' 博物馆 ');
    await advanceTime(500);

    expect(app.api.getLastQuery('GET /attractions')).toEqual({
      query: '博物馆',
    });
  });

  it('opens a detail from the list row before it has loaded', async () => {
    app.api.on(`GET /attractions/${PALACE.id}`, stallRequest);
    await app.launch('/attractions');

    await pressControl(/金边王宫/);

    expect(screen.getByRole('button', { name: '导航' })).toBeVisible();
    expect(screen.queryByText('暂无')).toBeNull();
  });
});

describe('detail', () => {
  it('shows 暂无 for unknown hours, ticket and location', async () => {
    await launchDetail(buildAttraction());

    expect(screen.getAllByText('暂无')).toHaveLength(3);
  });

  it('offers no navigation without coordinates', async () => {
    await launchDetail(buildAttraction());

    expect(screen.queryByRole('button', { name: '导航' })).toBeNull();
  });

  it('shows the distance from the saved location', async () => {
    app.storeLocation();

    await launchDetail(PALACE);

    expect(screen.getByText(/距你 1\.6km/)).toBeVisible();
  });

  it('credits each photo', async () => {
    await launchDetail(buildAttraction({ photos: [{ image: buildImage(), credit: '小柬 / CC BY 4.0' }] }));

    expect(screen.getByText(/图 1：小柬 \/ CC BY 4\.0/)).toBeVisible();
  });

  it('lists the nearest other attraction first', async () => {
    await launchDetail(PALACE);

    const names = await screen.findAllByText(/^(银殿|俄罗斯市场|丝绸岛)$/);

    expect(readTexts(names)).toEqual(['银殿', '俄罗斯市场', '丝绸岛']);
  });
});

describe('map', () => {
  it('counts and lists the attractions that have no pin', async () => {
    await app.launch('/attractions/map');
    await screen.findByText(/^1 个景点暂无准确位置/);

    await pressControl('查看');

    expect(await screen.findByText('丝绸岛')).toBeOnTheScreen();
  });

  it('requests the markers of the chosen city', async () => {
    await app.launch('/attractions/map');

    await pressControl('西港', 'radio');

    expect(app.api.getLastQuery('GET /attractions/markers').city).toBe('sihanoukville');
  });

  it('closes the card when the city changes', async () => {
    await app.launch('/attractions/map');
    await pressControl('金边王宫');
    await screen.findByRole('button', { name: '导航' });

    await pressControl('西港', 'radio');

    expect(screen.queryByRole('button', { name: '导航' })).toBeNull();
  });

  it.each([
    [5, '金边王宫等 2 个景点'],
    [0.5, '银殿'],
  ])('within %s km shows the pin %s', async (radiusKm, expectedName) => {
    await app.launch('/attractions/map');

    fireEvent(await screen.findByTestId('map'), 'boundsChange', getBoundsAround(ROYAL_PALACE, radiusKm));

    expect(await screen.findByRole('button', { name: expectedName })).toBeVisible();
  });
});
