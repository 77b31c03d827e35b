import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { cn } from '@/utils/cn';
import { getBoundsAround } from '@/utils/geo';

import { MapCanvas } from './MapCanvas';
import { PointerPin } from './MapPins';
import type { Destination } from '../navigation/map-apps';

const PREVIEW_RADIUS_KM = 0.4;

interface MapPreviewProps {
  destination: Destination;
  className?: string;
  onPress?: () => void;
}

/** A small still map of one destination. */
export function MapPreview({
  destination: { name, location },
  className,
  onPress,
}: MapPreviewProps): ReactElement {
  return (
    <MapCanvas
      key={`${location.lat},${location.lng}`}
      isInteractive={false}
      initialBounds={getBoundsAround(location, PREVIEW_RADIUS_KM)}
      markers={[{ id: 'destination', location, label: name, content: <PointerPin /> }]}
      className={cn('h-40 overflow-hidden rounded-image', className)}
    >
      {/* Keeps touches from the map, which on iOS would stop the page from scrolling. */}
      <Pressable
        role={onPress ? 'button' : 'img'}
        aria-label={`地图：${name}`}
        onPress={onPress}
        className="absolute inset-0"
      />
    </MapCanvas>
  );
}
