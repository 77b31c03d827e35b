import { type ReactElement, useImperativeHandle } from 'react';
import { Pressable, View } from 'react-native';

import type { MapViewProps } from '@/integrations';
import type { Bounds, Coordinates } from '@/utils/geo';

export const fitBoundsMock = jest.fn<void, [Bounds]>();
export const panToMock = jest.fn<void, [Coordinates]>();

beforeEach(() => {
  fitBoundsMock.mockClear();
  panToMock.mockClear();
});

/** Drive it with `fireEvent(screen.getByTestId('map'), 'ready')`, and likewise `load` and `boundsChange`. */
export function FakeMapView({ ref, markers }: MapViewProps): ReactElement {
  useImperativeHandle(ref, () => ({ fitBounds: fitBoundsMock, panTo: panToMock }));
  return (
    <View testID="map">
      {markers.map(({ id, label, content, onPress }) => (
        <Pressable key={id} role="button" aria-label={label} onPress={onPress}>
          {content}
        </Pressable>
      ))}
    </View>
  );
}
