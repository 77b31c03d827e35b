import type { Integrations, LocationService, SystemService } from '@/integrations';
import { openSocket } from '@/integrations/socket';

import { fakePhotoLibrary } from './fake-photo-library';
import { FakeMapView } from './FakeMapView';
import { showHandOff } from './HandOffBanner';

/** The API listens two ports below the preview; see dev/scripts/environment.ts. */
const API_PORT_OFFSET = -2;
const INSTALLED_APP_SCHEMES = ['tel:', 'maps:', 'comgooglemaps:', 'iosamap:', 'baidumap:', 'waze:'];

function getBrowserPosition(): Promise<GeolocationPosition> {
  return new Promise((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(resolve, reject, { maximumAge: 60_000 }),
  );
}

const location: LocationService = {
  requestPermission: () =>
    getBrowserPosition().then(
      () => true,
      (error: GeolocationPositionError) => error.code !== error.PERMISSION_DENIED,
    ),
  async getPosition() {
    const { coords } = await getBrowserPosition();
    return { lat: coords.latitude, lng: coords.longitude };
  },
};

const system: SystemService = {
  canOpenUrl: async (url) => INSTALLED_APP_SCHEMES.some((scheme) => url.startsWith(scheme)),
  openUrl: async (url) => showHandOff(`open ${url}`),
  openBrowser: async (url) => showHandOff(`browser ${url}`),
  openSettings: async () => showHandOff('settings'),
  copyText: (text) => navigator.clipboard.writeText(text),
  readCopiedText: () => navigator.clipboard.readText(),
  shareText: async (text) => showHandOff(`share ${text}`),
  playHaptic: () => undefined,
  setAppearance(_preference, backgroundColor) {
    document.body.style.backgroundColor = backgroundColor;
  },
  interceptBackPress(listener) {
    const handleKey = (event: KeyboardEvent) => event.key === 'Escape' && listener();
    window.addEventListener('keydown', handleKey);
    return () => window.removeEventListener('keydown', handleKey);
  },
  generateUuid: () => crypto.randomUUID(),
};

export const previewIntegrations: Integrations = {
  apiUrl: `http://${window.location.hostname}:${Number(window.location.port) + API_PORT_OFFSET}`,
  appVersion: '1.0.0',
  deviceName: '浏览器预览',
  fetch: (request, init) => fetch(request, init),
  openSocket,
  subscribeToNetwork(listener) {
    const controller = new AbortController();
    window.addEventListener('online', () => listener(true), controller);
    window.addEventListener('offline', () => listener(false), controller);
    return () => controller.abort();
  },
  reportError: console.error,
  storage: localStorage,
  secureStorage: localStorage,
  location,
  photoLibrary: fakePhotoLibrary,
  system,
  MapView: FakeMapView,
};
