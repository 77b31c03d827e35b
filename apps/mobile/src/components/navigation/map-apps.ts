import { Platform } from 'react-native';

import type { IconName } from '@/design-system';
import type { MapAppId } from '@/store/settings.store';
import type { Coordinates } from '@/utils/geo';

export interface Destination {
  name: string;
  location: Coordinates;
}

export const MAP_APP_NAMES: Record<MapAppId, string> = {
  apple: '苹果地图',
  google: '谷歌地图',
  amap: '高德地图',
  baidu: '百度地图',
  waze: 'Waze',
};

export const MAP_APP_ICONS: Record<MapAppId, IconName> = {
  apple: 'logo-apple',
  google: 'logo-google',
  amap: 'paper-plane',
  baidu: 'paw',
  waze: 'car-sport',
};

export function listMapApps(): MapAppId[] {
  const mapApps: MapAppId[] = ['google', 'amap', 'baidu', 'waze'];
  return Platform.OS === 'android' ? mapApps : ['apple', ...mapApps];
}

/** Coordinates stay in WGS-84: the GCJ-02 offset of Chinese maps does not apply to Cambodia. */
export function buildNavigationUrls(
  mapApp: MapAppId,
  destination: Destination,
): { appUrl: string; webUrl: string } {
  const { lat, lng } = destination.location;
  const name = encodeURIComponent(destination.name);
  const isAndroid = Platform.OS === 'android';

  switch (mapApp) {
    case 'apple':
      return {
        appUrl: `maps://?daddr=${lat},${lng}&q=${name}`,
        webUrl: `https://maps.apple.com/?daddr=${lat},${lng}`,
      };
    case 'google':
      return {
        appUrl: isAndroid ? `google.navigation:q=${lat},${lng}` : `comgooglemaps://?daddr=${lat},${lng}`,
        webUrl: `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`,
      };
    case 'amap':
      return {
        appUrl: `${isAndroid ? 'amapuri://route/plan/' : 'iosamap://path'}?sourceApplication=jianlin&dlat=${lat}&dlon=${lng}&dname=${name}&dev=0&t=0`,
        webUrl: `https://uri.amap.com/marker?position=${lng},${lat}&name=${name}`,
      };
    case 'baidu': {
      // Baidu splits the decoded destination at "|", which real names contain.
      const baiduName = name.replaceAll('%7C', '%20');
      return {
        appUrl: `baidumap://map/direction?destination=latlng:${lat},${lng}%7Cname:${baiduName}&coord_type=wgs84&mode=driving&src=${isAndroid ? 'andr' : 'ios'}.jianlin.app`,
        webUrl: `https://api.map.baidu.com/marker?location=${lat},${lng}&title=${name}&content=${name}&coord_type=wgs84&output=html&src=webapp.jianlin.app`,
      };
    }
    case 'waze':
      return {
        appUrl: `waze://?ll=${lat},${lng}&navigate=yes`,
        webUrl: `https://waze.com/ul?ll=${lat},${lng}&navigate=yes`,
      };
  }
}
