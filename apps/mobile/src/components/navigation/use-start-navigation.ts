import { showActionSheet, showToast } from '@/design-system';
import { useIntegrations } from '@/integrations';
import { type MapAppId, useSettingsStore } from '@/store/settings.store';

import { buildNavigationUrls, type Destination, listMapApps, MAP_APP_ICONS, MAP_APP_NAMES } from './map-apps';
import { useSystemActions } from '../contact/use-system-actions';

/** Opens the default map app; failing that, offers the installed ones; failing that, the web maps. */
export function useStartNavigation(): (destination: Destination) => Promise<void> {
  const { system } = useIntegrations();
  const { openWebsite } = useSystemActions();
  const defaultApp = useSettingsStore((settings) => settings.mapApp);

  return async function startNavigation(destination) {
    const getUrls = (mapApp: MapAppId) => buildNavigationUrls(mapApp, destination);
    const openApp = (mapApp: MapAppId) =>
      system.openUrl(getUrls(mapApp).appUrl).catch(() => showToast(`没能打开${MAP_APP_NAMES[mapApp]}`));

    const mapApps = listMapApps();
    const installedFlags = await Promise.all(
      mapApps.map((mapApp) => system.canOpenUrl(getUrls(mapApp).appUrl)),
    );
    const installedApps = mapApps.filter((_, index) => installedFlags[index]);

    if (defaultApp && installedApps.includes(defaultApp)) {
      await openApp(defaultApp);
    } else if (installedApps.length > 0) {
      showActionSheet(
        '选择导航地图',
        installedApps.map((mapApp) => ({
          title: MAP_APP_NAMES[mapApp],
          icon: MAP_APP_ICONS[mapApp],
          onPress: () => openApp(mapApp),
        })),
      );
    } else {
      showActionSheet(
        '用网页地图导航',
        mapApps.map((mapApp) => ({
          title: `${MAP_APP_NAMES[mapApp]}（网页版）`,
          icon: MAP_APP_ICONS[mapApp],
          onPress: () => openWebsite(getUrls(mapApp).webUrl),
        })),
      );
    }
  };
}
