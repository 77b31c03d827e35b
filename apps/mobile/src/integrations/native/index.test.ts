import { createNativeIntegrations } from '.';

jest.mock('@react-native-community/netinfo', () => ({}));
jest.mock('@sentry/react-native', () => ({}));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('expo-constants', () => ({
  expoConfig: {
    version: '1.2.0',
    extra: { apiUrl: 'https://api.test', hasMapsKey: { ios: false, android: true } },
  },
}));

it("takes the server's address from the app config", () => {
  expect(createNativeIntegrations().apiUrl).toBe('https://api.test');
});

it('has no map when only the other platform has a Maps key', () => {
  expect(createNativeIntegrations().MapView).toBeNull();
});
