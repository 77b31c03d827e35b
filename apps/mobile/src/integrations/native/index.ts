import Constants from 'expo-constants';
import * as Device from 'expo-device';
import { Platform } from 'react-native';
import { z } from 'zod';

import { openSocket } from '../socket';
import type { Integrations } from '../types';
import { startCrashReporter } from './crash-reporter';
import { GoogleMapView } from './GoogleMapView';
import { locationService } from './location-service';
import { subscribeToNetwork } from './network';
import { photoLibrary } from './photo-library';
import { createDeviceStorage, secureStorage } from './storage';
import { systemService } from './system-service';

const appConfigSchema = z.object({
  version: z.string(),
  extra: z.object({
    apiUrl: z.string(),
    sentryDsn: z.string().optional(),
    hasMapsKey: z.record(z.string(), z.boolean()),
  }),
});

export function createNativeIntegrations(): Integrations {
  const { version, extra } = appConfigSchema.parse(Constants.expoConfig);
  return {
    reportError: startCrashReporter(extra.sentryDsn),
    apiUrl: extra.apiUrl,
    appVersion: version,
    deviceName: Device.modelName ?? '手机',
    fetch: (request, init) => fetch(request, init),
    openSocket,
    subscribeToNetwork,
    storage: createDeviceStorage(),
    secureStorage,
    location: locationService,
    photoLibrary,
    system: systemService,
    MapView: extra.hasMapsKey[Platform.OS] ? GoogleMapView : null,
  };
}
