import type { ReactElement, Ref } from 'react';

import type { Bounds, Coordinates } from '@/utils/geo';

export interface MapMarker {
  id: string;
  location: Coordinates;
  /** Read by screen readers. */
  label: string;
  /** Drawn centred on `location`. */
  content: ReactElement;
  isSelected?: boolean;
  onPress?: () => void;
}

export interface MapViewHandle {
  fitBounds(bounds: Bounds): void;
  /** Centres `location` between the paddings and keeps the zoom. */
  panTo(location: Coordinates): void;
}

/** The heights covered by controls. Fitted and reported bounds exclude them. */
export interface MapPadding {
  top: number;
  bottom: number;
}

export interface MapViewProps {
  ref: Ref<MapViewHandle>;
  initialBounds: Bounds;
  markers: MapMarker[];
  circle?: { center: Coordinates; radiusKm: number; color: string };
  padding: MapPadding;
  colorScheme: 'light' | 'dark';
  isInteractive: boolean;
  /** The map has a size and accepts camera moves. */
  onReady: () => void;
  /** Tiles have been drawn. */
  onLoad: () => void;
  /** The camera has come to rest. */
  onBoundsChange?: (bounds: Bounds) => void;
  onPress?: () => void;
}
