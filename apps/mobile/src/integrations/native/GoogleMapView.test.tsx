import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { type Ref, useImperativeHandle } from 'react';
import { View } from 'react-native';
import MapView from 'react-native-maps';

import type { MapViewProps } from '../map-view';
import { GoogleMapView } from './GoogleMapView';

const redrawMock = jest.fn();

function MockMarker({ ref }: { ref: Ref<unknown> }): null {
  useImperativeHandle(ref, () => ({ redraw: redrawMock }));
  return null;
}

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: ({ children }: { children: unknown }) => children,
  Marker: MockMarker,
}));

const BOUNDS = { south: 11, west: 104, north: 12, east: 106 };

function renderMap(markers: MapViewProps['markers'] = []): MapViewProps {
  const props: MapViewProps = {
    ref: null,
    initialBounds: BOUNDS,
    markers,
    padding: { top: 0, bottom: 0 },
    colorScheme: 'light',
    isInteractive: true,
    onReady: jest.fn(),
    onLoad: jest.fn(),
    onBoundsChange: jest.fn(),
    onPress: jest.fn(),
  };
  render(<GoogleMapView {...props} />);
  return props;
}

function fireMapEvent(name: string, payload?: object): void {
  fireEvent(screen.UNSAFE_getByType(MapView), name, payload);
}

it.each([
  [['mapReady'], 0],
  [['layout'], 0],
  [['mapReady', 'layout'], 1],
])('after %j reports ready %d times', (eventNames, expected) => {
  const { onReady } = renderMap();

  eventNames.forEach((name) => fireMapEvent(name));

  expect(onReady).toHaveBeenCalledTimes(expected);
});

it('reports a region as bounds', () => {
  const { onBoundsChange } = renderMap();

  fireMapEvent('regionChangeComplete', {
    latitude: 11.5,
    longitude: 105,
    latitudeDelta: 1,
    longitudeDelta: 2,
  });

  expect(onBoundsChange).toHaveBeenCalledWith(BOUNDS);
});

it('does not report a press on a marker as a press on the map', () => {
  const { onPress } = renderMap();

  fireMapEvent('press', { nativeEvent: { action: 'marker-press' } });

  expect(onPress).not.toHaveBeenCalled();
});

it('redraws a marker once its image has had time to load', () => {
  jest.useFakeTimers();
  renderMap([{ id: 'pin', location: { lat: 11.5, lng: 105 }, label: '蜀香居', content: <View /> }]);

  act(() => jest.advanceTimersByTime(2000));

  expect(redrawMock).toHaveBeenCalled();
});
