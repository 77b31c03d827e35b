import type { Coordinates } from '@/utils/geo';

/** A Web Mercator position; the world spans 0 to 1 on both axes. */
export interface WorldPoint {
  x: number;
  y: number;
}

export function projectToWorld({ lat, lng }: Coordinates): WorldPoint {
  return { x: lng / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI) };
}

export function projectToCoordinates({ x, y }: WorldPoint): Coordinates {
  return { lat: (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI, lng: (x - 0.5) * 360 };
}
