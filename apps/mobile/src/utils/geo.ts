import type { Schemas } from '@jianlin/api-schema';

export type Coordinates = Schemas['Coordinates'];
export type Bounds = Schemas['Bounds'];

const EARTH_RADIUS_M = 6_371_000;
const METERS_PER_DEGREE = (EARTH_RADIUS_M * Math.PI) / 180;
const CAMBODIA_BOUNDS: Bounds = { south: 9.9, west: 102.3, north: 14.7, east: 107.7 };
const MIN_SPAN_DEGREES = 0.004;
/** About 20 m. */
const MIN_SEPARABLE_SPAN_DEGREES = 0.0002;
const FIT_MARGIN_FACTOR = 1.25;

function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the haversine distance in metres. */
export function getDistance(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(convertToRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(convertToRadians(from.lat)) *
      Math.cos(convertToRadians(to.lat)) *
      Math.sin(convertToRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(haversine));
}

/** Returns "450m", "1.2km" or "230km", or undefined when either end is unknown. */
export function formatDistance(from?: Coordinates | null, to?: Coordinates | null): string | undefined {
  if (!from || !to) return undefined;
  const meters = Math.max(10, Math.round(getDistance(from, to) / 10) * 10);
  if (meters < 1000) return `${meters}m`;
  return `${(meters / 1000).toFixed(meters < 100_000 ? 1 : 0)}km`;
}

export function findNearest<Item extends { center?: Coordinates }>(
  items: Item[],
  point: Coordinates,
): Item | undefined {
  const getItemDistance = ({ center }: Item): number =>
    center ? getDistance(point, center) : Number.MAX_VALUE;
  return [...items].sort((first, second) => getItemDistance(first) - getItemDistance(second))[0];
}

/** Tests against the country's bounding box, which includes strips of its neighbours. */
export function isNearCambodia({ lat, lng }: Coordinates): boolean {
  const { south, west, north, east } = CAMBODIA_BOUNDS;
  return lat >= south && lat <= north && lng >= west && lng <= east;
}

export function getBoundsCenter({ south, west, north, east }: Bounds): Coordinates {
  return { lat: (south + north) / 2, lng: (west + east) / 2 };
}

export function getBoundsCorners({ south, west, north, east }: Bounds): Coordinates[] {
  return [
    { lat: south, lng: west },
    { lat: north, lng: east },
  ];
}

function buildBounds({ lat, lng }: Coordinates, latSpan: number, lngSpan: number): Bounds {
  return {
    south: lat - latSpan / 2,
    west: lng - lngSpan / 2,
    north: lat + latSpan / 2,
    east: lng + lngSpan / 2,
  };
}

export function getBoundsAround(center: Coordinates, radiusKm: number): Bounds {
  const latSpan = (2 * radiusKm * 1000) / METERS_PER_DEGREE;
  return buildBounds(center, latSpan, latSpan / Math.cos(convertToRadians(center.lat)));
}

/** Returns bounds that show every point with a margin, at least `minSpanDegrees` wide; undefined for no points. */
export function getFittedBounds(
  points: Coordinates[],
  minSpanDegrees = MIN_SPAN_DEGREES,
): Bounds | undefined {
  if (points.length === 0) return undefined;
  const lats = points.map((point) => point.lat);
  const lngs = points.map((point) => point.lng);
  const extent = {
    south: Math.min(...lats),
    west: Math.min(...lngs),
    north: Math.max(...lats),
    east: Math.max(...lngs),
  };
  return buildBounds(
    getBoundsCenter(extent),
    Math.max((extent.north - extent.south) * FIT_MARGIN_FACTOR, minSpanDegrees),
    Math.max((extent.east - extent.west) * FIT_MARGIN_FACTOR, minSpanDegrees),
  );
}

/** Returns the bounds to zoom to for a cluster, or undefined when its members are too close to separate. */
export function getClusterFocus({ bounds }: Schemas['Cluster']): Bounds | undefined {
  const span = Math.max(bounds.north - bounds.south, bounds.east - bounds.west);
  return span < MIN_SEPARABLE_SPAN_DEGREES ? undefined : getFittedBounds(getBoundsCorners(bounds), span);
}

/** Formats the API's `bounds` parameter, widened by the last digit so that rounding excludes no edge point. */
export function formatBounds({ south, west, north, east }: Bounds): string {
  const margin = 1e-6;
  return [
    Math.max(south - margin, -90),
    Math.max(west - margin, -180),
    Math.min(north + margin, 90),
    Math.min(east + margin, 180),
  ]
    .map((degrees) => degrees.toFixed(6))
    .join(',');
}
