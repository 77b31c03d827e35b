import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type Coordinates, getBoundsCenter } from '@/utils/geo';

import { MapCanvas, type MapCanvasProps } from './MapCanvas';
import { PointerPin } from './MapPins';

interface PointPickerProps extends Pick<
  MapCanvasProps,
  'initialBounds' | 'focus' | 'fallbackAction' | 'className' | 'children'
> {
  onChange: (point: Coordinates) => void;
}

/** A map that moves under a fixed centre pin. */
export function PointPicker({ onChange, children, ...mapProps }: PointPickerProps): ReactElement {
  return (
    <MapCanvas {...mapProps} onBoundsChange={(bounds) => onChange(getBoundsCenter(bounds))}>
      <View className="absolute inset-0 items-center justify-center" style={{ pointerEvents: 'none' }}>
        <PointerPin />
      </View>
      {children}
    </MapCanvas>
  );
}
