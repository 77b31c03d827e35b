import { randomUUID } from 'node:crypto';

import type { Integrations, KeyValueStorage } from '@/integrations';

import { BKK1 } from './builders';
import type { FakeApi } from './fake-api';
import { FakeMapView } from './FakeMapView';

function createMemoryStorage(): KeyValueStorage {
  const items = new Map<string, string>();
  return {
    getItem: (key) => items.get(key) ?? null,
    setItem: (key, value) => void items.set(key, value),
    removeItem: (key) => void items.delete(key),
  };
}

/** A phone with nothing stored, no map app installed, one JPEG photo, and a GPS fix in BKK1. */
export function createFakeIntegrations(api: FakeApi): jest.MockedObjectDeep<Integrations> {
  return jest.mocked<Integrations>({
    apiUrl: 'https://api.test',
    appVersion: '1.0.0',
    deviceName: '测试手机',
    fetch: api.fetch,
    openSocket: jest.fn(() => ({ send: jest.fn(), close: jest.fn() })),
    subscribeToNetwork: jest.fn(() => jest.fn()),
    reportError: jest.fn(),
    storage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    location: {
      requestPermission: jest.fn().mockResolvedValue(true),
      getPosition: jest.fn().mockResolvedValue(BKK1),
    },
    photoLibrary: {
      pickPhotos: jest.fn().mockResolvedValue(['file:///photo.jpg']),
      openFile: jest.fn(async () => new Blob([Uint8Array.of(0xff, 0xd8, 0xff)])),
      reencodePhoto: jest.fn(async (uri) => `${uri}.reencoded`),
    },
    system: {
      canOpenUrl: jest.fn().mockResolvedValue(false),
      openUrl: jest.fn().mockResolvedValue(undefined),
      openBrowser: jest.fn().mockResolvedValue(undefined),
      openSettings: jest.fn().mockResolvedValue(undefined),
      copyText: jest.fn().mockResolvedValue(undefined),
      readCopiedText: jest.fn().mockResolvedValue(''),
      shareText: jest.fn().mockResolvedValue(undefined),
      playHaptic: jest.fn(),
      setAppearance: jest.fn(),
      interceptBackPress: jest.fn(() => jest.fn()),
      generateUuid: randomUUID,
    },
    MapView: FakeMapView,
  });
}
