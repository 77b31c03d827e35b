import { type ReactElement, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, {
  Circle,
  type LatLng,
  type MapMarker as MarkerHandle,
  Marker,
  PROVIDER_GOOGLE,
  type Region,
} from 'react-native-maps';

import { type Bounds, type Coordinates, getBoundsCenter } from '@/utils/geo';

import type { MapMarker, MapViewProps } from '../map-view';

const CAMERA_ANIMATION_MS = 350;
const MARKER_REDRAW_DELAYS_MS = [250, 1200];

export function GoogleMapView({
  ref,
  initialBounds,
  markers,
  circle,
  padding,
  colorScheme,
  isInteractive,
  onReady,
  onLoad,
  onBoundsChange,
  onPress,
}: MapViewProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const [isCreated, setIsCreated] = useState(false);
  const [hasLayout, setHasLayout] = useState(false);
  const isReady = isCreated && hasLayout;

  useImperativeHandle(ref, () => ({
    fitBounds: (bounds) => mapRef.current?.animateToRegion(convertToRegion(bounds), CAMERA_ANIMATION_MS),
    panTo: (location) =>
      mapRef.current?.animateCamera({ center: convertToLatLng(location) }, { duration: CAMERA_ANIMATION_MS }),
  }));

  useEffect(() => {
    if (isReady) onReady();
  }, [isReady, onReady]);

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialRegion={convertToRegion(initialBounds)}
      // Android applies the padding to the Google map, which does not exist before onMapReady.
      mapPadding={isReady ? { ...padding, left: 0, right: 0 } : undefined}
      userInterfaceStyle={colorScheme}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onLayout={() => setHasLayout(true)}
      onMapReady={() => setIsCreated(true)}
      onMapLoaded={onLoad}
      onRegionChangeComplete={(region) => onBoundsChange?.(convertToBounds(region))}
      onPress={({ nativeEvent }) => nativeEvent.action !== 'marker-press' && onPress?.()}
    >
      {circle && (
        <Circle
          center={convertToLatLng(circle.center)}
          radius={circle.radiusKm * 1000}
          strokeColor={`${circle.color}80`}
          fillColor={`${circle.color}1A`}
        />
      )}
      {markers.map((marker) => (
        <BitmapMarker key={`${marker.id}:${marker.isSelected}:${colorScheme}`} marker={marker} />
      ))}
    </MapView>
  );
}

/**
 * Google Maps shows a snapshot of the marker's view. Tracking takes one on every frame on iOS, and on Android stops
 * before an image has loaded, so the snapshots are scheduled here instead.
 */
function BitmapMarker({ marker }: { marker: MapMarker }): ReactElement {
  const markerRef = useRef<MarkerHandle>(null);
  const [isTracked, setIsTracked] = useState(true);

  useEffect(() => {
    const timers = MARKER_REDRAW_DELAYS_MS.map((delayMs) =>
      setTimeout(() => {
        setIsTracked(false);
        markerRef.current?.redraw();
      }, delayMs),
    );
    return () => timers.forEach(clearTimeout);
  }, []);

  return (
    <Marker
      ref={markerRef}
      coordinate={convertToLatLng(marker.location)}
      anchor={{ x: 0.5, y: 0.5 }}
      zIndex={marker.isSelected ? 1 : 0}
      tracksViewChanges={isTracked}
      accessibilityLabel={marker.label}
      onPress={marker.onPress}
    >
      {/* Android sizes the snapshot by native views, and the content's root may be flattened away. */}
      <View collapsable={false}>{marker.content}</View>
    </Marker>
  );
}

function convertToLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

function convertToRegion(bounds: Bounds): Region {
  return {
    ...convertToLatLng(getBoundsCenter(bounds)),
    latitudeDelta: bounds.north - bounds.south,
    longitudeDelta: bounds.east - bounds.west,
  };
}

function convertToBounds({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): Bounds {
  return {
    south: latitude - latitudeDelta / 2,
    west: longitude - longitudeDelta / 2,
    north: latitude + latitudeDelta / 2,
    east: longitude + longitudeDelta / 2,
  };
}
