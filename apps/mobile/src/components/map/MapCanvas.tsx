import mapArt from '@lobehub/fluent-emoji-3d/assets/1f5fa-fe0f.webp';
import { type PropsWithChildren, type ReactElement, useCallback, useEffect, useRef, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { useColorScheme, usePalette } from '@/design-system';
import { type MapMarker, type MapPadding, type MapViewHandle, useIntegrations } from '@/integrations';
import { useSavedLocation } from '@/store/user-location.store';
import type { Bounds, Coordinates } from '@/utils/geo';

import { UserLocationDot } from './MapPins';
import { type StateAction, StateView } from '../states/StateView';

const LOAD_TIMEOUT_MS = 12_000;

export interface MapCanvasProps extends PropsWithChildren {
  initialBounds: Bounds;
  /** The camera moves here once the map has a size, and again for each new object: keep it in state or a memo. */
  focus?: Bounds;
  /** The camera centres each new object, because a selected pin near an edge would be clipped or under its card. */
  selectedLocation?: Coordinates;
  markers?: MapMarker[];
  /** Draws a circle around the saved location. */
  radiusKm?: number;
  padding?: MapPadding;
  /** A map that is not interactive is a preview: when it cannot load, it renders nothing. */
  isInteractive?: boolean;
  /** Offered when the map cannot load, such as the list. */
  fallbackAction?: StateAction;
  className?: string;
  onBoundsChange?: (bounds: Bounds) => void;
  onPress?: () => void;
}

/** The one map. Its children are overlays, hidden together with the map when it cannot load. */
export function MapCanvas({
  focus,
  selectedLocation,
  markers = [],
  radiusKm,
  padding = { top: 0, bottom: 0 },
  isInteractive = true,
  fallbackAction,
  className = 'flex-1',
  children,
  ...viewProps
}: MapCanvasProps): ReactElement | null {
  const { MapView } = useIntegrations();
  const mapRef = useRef<MapViewHandle>(null);
  const colorScheme = useColorScheme();
  const palette = usePalette();
  const location = useSavedLocation();
  const [isReady, setIsReady] = useState(false);
  const [loadStatus, setLoadStatus] = useState<'loading' | 'loaded' | 'timedOut'>('loading');
  const handleReady = useCallback(() => setIsReady(true), []);
  const handleLoad = useCallback(() => setLoadStatus('loaded'), []);

  useEffect(() => {
    if (isReady && focus) mapRef.current?.fitBounds(focus);
  }, [isReady, focus]);

  useEffect(() => {
    if (selectedLocation) mapRef.current?.panTo(selectedLocation);
  }, [selectedLocation]);

  useEffect(() => {
    if (loadStatus !== 'loading') return;
    const timer = setTimeout(() => setLoadStatus('timedOut'), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [loadStatus]);

  const isUnavailable = !MapView || loadStatus === 'timedOut';
  if (isUnavailable && !isInteractive) return null;

  // A preview omits the user's position, because the driver card shows it to someone else.
  const userMarkers =
    location && isInteractive
      ? [{ id: 'user', location, label: '我的位置', content: <UserLocationDot /> }]
      : [];
  return (
    <View className={className} onTouchStart={Keyboard.dismiss}>
      {MapView && (
        <MapView
          ref={mapRef}
          markers={[...userMarkers, ...markers]}
          circle={location && radiusKm ? { center: location, radiusKm, color: palette.primary } : undefined}
          padding={padding}
          colorScheme={colorScheme}
          isInteractive={isInteractive}
          onReady={handleReady}
          onLoad={handleLoad}
          {...viewProps}
        />
      )}
      {isUnavailable ? (
        <View className="absolute inset-0 justify-center bg-canvas">
          <StateView
            art={mapArt}
            title="地图暂时打不开"
            message={
              MapView ? '地图由谷歌提供，需要网络畅通，且手机装有谷歌服务' : '这个版本还没有开通地图服务'
            }
            action={fallbackAction}
          />
        </View>
      ) : (
        children
      )}
    </View>
  );
}
