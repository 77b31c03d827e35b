import type { MapAppId } from '@/store/settings.store';

import { buildNavigationUrls, listMapApps } from './map-apps';

it('does not offer Apple Maps', () => {
  expect(listMapApps()).not.toContain('apple');
});

it.each<[MapAppId, string]>([
  ['google', 'google.navigation:q=11.5,104.9'],
  ['amap', 'amapuri://route/plan/?sourceApplication=jianlin&dlat=11.5&dlon=104.9'],
  ['baidu', 'src=andr.jianlin.app'],
])('uses the Android form of the %s link', (mapApp, expected) => {
  const { appUrl } = buildNavigationUrls(mapApp, { name: '川味', location: { lat: 11.5, lng: 104.9 } });

  expect(appUrl).toContain(expected);
});
