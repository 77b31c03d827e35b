import {
  type PointerEvent,
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

import type { MapViewProps } from '@/integrations';
import type { Bounds, Coordinates } from '@/utils/geo';

import { projectToCoordinates, projectToWorld, type WorldPoint } from './map-projection';
import { SchematicMap } from './SchematicMap';

const EQUATOR_KM = 40_075;
const CAMERA_IDLE_MS = 150;

/** The world point at the centre of the unpadded area, and the world's width in pixels. */
interface Camera extends WorldPoint {
  scale: number;
}

interface Size {
  width: number;
  height: number;
}

/** A schematic map with a true projection. Drag to pan; use the wheel to zoom. */
export function FakeMapView(props: MapViewProps): ReactElement {
  const [size, setSize] = useState<Size>();
  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
    >
      {size && <SizedMap {...props} width={size.width} height={size.height} />}
    </View>
  );
}

function fitCamera({ south, west, north, east }: Bounds, { width, height }: Size): Camera {
  const topLeft = projectToWorld({ lat: north, lng: west });
  const bottomRight = projectToWorld({ lat: south, lng: east });
  return {
    x: (topLeft.x + bottomRight.x) / 2,
    y: (topLeft.y + bottomRight.y) / 2,
    scale: Math.min(width / (bottomRight.x - topLeft.x), height / (bottomRight.y - topLeft.y)),
  };
}

function getCameraBounds({ x, y, scale }: Camera, { width, height }: Size): Bounds {
  const northWest = projectToCoordinates({ x: x - width / scale / 2, y: y - height / scale / 2 });
  const southEast = projectToCoordinates({ x: x + width / scale / 2, y: y + height / scale / 2 });
  return { south: southEast.lat, west: northWest.lng, north: northWest.lat, east: southEast.lng };
}

function SizedMap({
  ref,
  width,
  height,
  padding,
  circle,
  onReady,
  onLoad,
  ...props
}: MapViewProps & Size): ReactElement {
  const viewport = { width, height: height - padding.top - padding.bottom };
  const [camera, setCamera] = useState(() => fitCamera(props.initialBounds, viewport));
  const hasDraggedRef = useRef(false);
  const pixelsPerKm =
    camera.scale / (EQUATOR_KM * Math.cos((projectToCoordinates(camera).lat * Math.PI) / 180));

  useImperativeHandle(ref, () => ({
    fitBounds: (bounds) => setCamera(fitCamera(bounds, viewport)),
    panTo: (location) => setCamera(({ scale }) => ({ ...projectToWorld(location), scale })),
  }));

  useEffect(() => {
    onReady();
    onLoad();
  }, [onReady, onLoad]);

  const reportBounds = useEffectEvent(() => props.onBoundsChange?.(getCameraBounds(camera, viewport)));
  useEffect(() => {
    const timer = setTimeout(() => reportBounds(), CAMERA_IDLE_MS);
    return () => clearTimeout(timer);
  }, [camera]);

  function projectToScreen(location: Coordinates): WorldPoint {
    const { x, y } = projectToWorld(location);
    return {
      x: (x - camera.x) * camera.scale + width / 2,
      y: (y - camera.y) * camera.scale + padding.top + viewport.height / 2,
    };
  }

  function panCamera({ buttons, movementX, movementY }: PointerEvent): void {
    if (!props.isInteractive || buttons !== 1) return;
    hasDraggedRef.current = true;
    setCamera(({ x, y, scale }) => ({ x: x - movementX / scale, y: y - movementY / scale, scale }));
  }

  return (
    <div
      data-testid="map"
      className="fake-map"
      onPointerDown={() => (hasDraggedRef.current = false)}
      onPointerMove={panCamera}
      onWheel={({ deltaY }) =>
        props.isInteractive && setCamera({ ...camera, scale: camera.scale * 2 ** (-deltaY / 400) })
      }
    >
      <svg
        aria-hidden
        width={width}
        height={height}
        onClick={() => !hasDraggedRef.current && props.onPress?.()}
      >
        <SchematicMap
          colorScheme={props.colorScheme}
          pixelsPerKm={pixelsPerKm}
          projectToScreen={projectToScreen}
        />
        {circle && (
          <circle
            cx={projectToScreen(circle.center).x}
            cy={projectToScreen(circle.center).y}
            r={circle.radiusKm * pixelsPerKm}
            fill={`${circle.color}1A`}
            stroke={`${circle.color}80`}
          />
        )}
      </svg>
      {props.markers.map(({ id, location, label, content, isSelected, onPress }) => {
        const { x, y } = projectToScreen(location);
        return (
          <div
            key={id}
            data-testid="map-marker"
            role={onPress ? 'button' : 'img'}
            aria-label={label}
            style={{ left: x, top: y, zIndex: isSelected ? 1 : 0 }}
            onClick={onPress}
          >
            {content}
          </div>
        );
      })}
    </div>
  );
}
