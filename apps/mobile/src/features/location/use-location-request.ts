import { router } from 'expo-router';
import { create } from 'zustand';

import { showDialog } from '@/design-system';
import { type LocationService, useIntegrations } from '@/integrations';
import { clearLocation } from '@/store/user-location.store';
import { type Coordinates, isNearCambodia } from '@/utils/geo';

import { useSavePoint } from './use-save-point';

const POSITION_TIMEOUT_MS = 10_000;
const MANUAL_ACTION = { label: '手动选择位置', onPress: () => router.navigate('/location-picker') };

const useLocatingStore = create<{ isLocating: boolean }>(() => ({ isLocating: false }));

interface LocationRequest {
  isLocating: boolean;
  /**
   * Asks for permission and saves the position. Call it only in response to a press.
   * On any failure it offers the manual choice and resolves to null.
   */
  requestLocation(): Promise<Coordinates | null>;
}

export function useLocationRequest(): LocationRequest {
  const { location, system } = useIntegrations();
  const savePoint = useSavePoint();
  const isLocating = useLocatingStore((state) => state.isLocating);

  async function requestLocation(): Promise<Coordinates | null> {
    if (useLocatingStore.getState().isLocating) return null;
    if (!(await location.requestPermission())) {
      showDialog({
        title: '没有获得定位权限',
        message: '不开定位也可以：手动选一个位置，同样能按距离排序。',
        actions: [
          MANUAL_ACTION,
          { label: '去设置里开启', variant: 'secondary', onPress: system.openSettings },
        ],
      });
      return null;
    }

    useLocatingStore.setState({ isLocating: true });
    const position = await getPositionWithinTimeout(location);
    useLocatingStore.setState({ isLocating: false });

    if (!position) {
      showDialog({
        title: '暂时定不到位',
        message: '信号可能不太好，可以手动选一个位置。',
        actions: [MANUAL_ACTION],
      });
      return null;
    }
    if (!isNearCambodia(position)) {
      clearLocation();
      showDialog({
        title: '你现在不在柬埔寨',
        message: '将继续显示所选城市，不显示距离。也可以手动选一个位置，提前看看周边。',
        actions: [MANUAL_ACTION],
        cancelLabel: '知道了',
      });
      return null;
    }
    savePoint(position, 'gps');
    return position;
  }

  return { isLocating, requestLocation };
}

function getPositionWithinTimeout(location: LocationService): Promise<Coordinates | null> {
  const timeout = new Promise<null>((resolve) => setTimeout(() => resolve(null), POSITION_TIMEOUT_MS));
  return Promise.race([location.getPosition().catch(() => null), timeout]);
}
