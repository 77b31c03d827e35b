import { locationService } from './location-service';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  requestForegroundPermissionsAsync: async () => ({ granted: false, status: 'denied' }),
  getCurrentPositionAsync: async () => ({ coords: { latitude: 11.55, longitude: 104.92, altitude: 12 } }),
}));

it('reports a denied foreground permission', async () => {
  expect(await locationService.requestPermission()).toBe(false);
});

it('returns only the latitude and longitude of a position', async () => {
  expect(await locationService.getPosition()).toEqual({ lat: 11.55, lng: 104.92 });
});
