import type { MapAppId } from '@/store/settings.store';

import { buildNavigationUrls } from './map-apps';

const DESTINATION = { name: '川味 A&B #1', location: { lat: 11.55123, lng: 104.92456 } };
const ENCODED_NAME = '%E5%B7%9D%E5%91%B3%20A%26B%20%231';

it.each<[MapAppId, string]>([
  ['apple', `maps://?daddr=11.55123,104.92456&q=${ENCODED_NAME}`],
  ['google', 'comgooglemaps://?daddr=11.55123,104.92456'],
  [
    'amap',
    `iosamap://path?sourceApplication=jianlin&dlat=11.55123&dlon=104.92456&dname=${ENCODED_NAME}&dev=0&t=0`,
  ],
  [
    'baidu',
    `baidumap://map/direction?destination=latlng:11.55123,104.92456%7Cname:${ENCODED_NAME}&coord_type=wgs84&mode=driving&src=ios.jianlin.app`,
  ],
  ['waze', 'waze://?ll=11.55123,104.92456&navigate=yes'],
])('encodes the name and keeps the coordinates for %s', (mapApp, expected) => {
  expect(buildNavigationUrls(mapApp, DESTINATION).appUrl).toBe(expected);
});

it('puts the longitude first for the Amap website', () => {
  expect(buildNavigationUrls('amap', DESTINATION).webUrl).toContain('position=104.92456,11.55123');
});
