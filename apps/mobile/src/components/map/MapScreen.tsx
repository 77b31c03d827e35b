import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, Card, SHADOWS, Text } from '@/design-system';

import { MapCanvas, type MapCanvasProps } from './MapCanvas';
import type { StateAction } from '../states/StateView';

const TOOLBAR_HEIGHT = 104;
const CARD_CLEARANCE = 136;
const CONTROL_GAP = 12;

interface MapScreenProps extends Omit<MapCanvasProps, 'children' | 'padding'> {
  /** Floats at the top: a back button, a search field, filter chips. */
  toolbar: ReactNode;
  /** Floats above the card, such as a locate button. */
  control?: ReactNode;
  /** Floats at the bottom: the selected item, or a `MapMessage`. */
  card?: ReactNode;
}

/** A full-screen map. */
export function MapScreen({ toolbar, control, card, ...mapProps }: MapScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const bottom = Math.max(insets.bottom, 12);
  // Large text makes the card taller than its clearance.
  const [cardHeight, setCardHeight] = useState(0);
  const controlBottom = bottom + Math.max(CARD_CLEARANCE, cardHeight + CONTROL_GAP);

  return (
    <View className="flex-1 bg-canvas">
      <MapCanvas
        {...mapProps}
        padding={{ top: insets.top + TOOLBAR_HEIGHT, bottom: bottom + CARD_CLEARANCE }}
      >
        <View className="absolute right-4" style={{ bottom: controlBottom }}>
          {control}
        </View>
        <View
          className="absolute inset-x-4"
          style={{ bottom }}
          onLayout={({ nativeEvent }) => setCardHeight(nativeEvent.layout.height)}
        >
          {card ? (
            <View className="rounded-card" style={{ boxShadow: SHADOWS.floating }}>
              {card}
            </View>
          ) : null}
        </View>
      </MapCanvas>
      <View className="absolute inset-x-0" style={{ top: insets.top }}>
        {toolbar}
      </View>
    </View>
  );
}

export function MapMessage({ text, action }: { text: string; action?: StateAction }): ReactElement {
  return (
    <Card role="status" className="flex-row items-center gap-3">
      <Text className="flex-1">{text}</Text>
      {action && <Button size="small" variant="secondary" {...action} />}
    </Card>
  );
}
