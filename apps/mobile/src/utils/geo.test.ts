import { formatDistance, getClusterFocus, getFittedBounds } from './geo';

const ORIGIN = { lat: 11.55, lng: 104.92 };

it.each([
  [0, '10m'],
  [0.004, '440m'],
  [0.00898, '1.0km'],
  [0.011, '1.2km'],
  [2, '222km'],
])('formatDistance shows %d degrees of latitude as %s', (latOffset, expected) => {
  expect(formatDistance(ORIGIN, { ...ORIGIN, lat: ORIGIN.lat + latOffset })).toBe(expected);
});

it('getFittedBounds gives one point a minimum span', () => {
  expect(getFittedBounds([ORIGIN])).toMatchObject({
    south: expect.closeTo(11.548, 5),
    north: expect.closeTo(11.552, 5),
  });
});

it('getClusterFocus has no bounds for members at one point', () => {
  const bounds = { south: ORIGIN.lat, north: ORIGIN.lat, west: ORIGIN.lng, east: ORIGIN.lng };

  expect(getClusterFocus({ location: ORIGIN, count: 40, bounds })).toBeUndefined();
});
