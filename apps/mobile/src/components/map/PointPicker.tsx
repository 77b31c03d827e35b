import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, SHADOWS, Text } from '@/design-system';
import { type Coordinates, getBoundsCenter } from '@/utils/geo';

import { MapCanvas, type MapCanvasProps } from './MapCanvas';
import { PointerPin } from './MapPins';

interface PointPickerProps extends Pick<
  MapCanvasProps,
  'initialBounds' | 'focus' | 'fallbackAction' | 'className' | 'children'
> {
  title: string;
  hint: string;
  onChange: (point: Coordinates) => void;
}

/** A map that moves under a fixed centre pin. */
export function PointPicker({
  title,
  hint,
  onChange,
  children,
  ...mapProps
}: PointPickerProps): ReactElement {
  return (
    <MapCanvas {...mapProps} onBoundsChange={(bounds) => onChange(getBoundsCenter(bounds))}>
      <View className="absolute inset-0 items-center justify-center" style={{ pointerEvents: 'none' }}>
        <PointerPin />
      </View>
      <Card className="absolute inset-x-4 top-3 py-3" style={{ boxShadow: SHADOWS.floating }}>
        <Text variant="heading">{title}</Text>
        <Text variant="caption" color="foreground-muted">
          {hint}
        </Text>
      </Card>
      {children}
    </MapCanvas>
  );
}
