import type { Schemas } from '@jianlin/api-schema';

const COORDINATES_PATTERN = /^\(?(-?\d+(?:\.\d+)?)[,\s]+(-?\d+(?:\.\d+)?)\)?$/;

/** Reads "latitude, longitude", as map sites copy it. */
export function parseCoordinates(text = ''): Schemas['Coordinates'] | undefined {
  const match = COORDINATES_PATTERN.exec(text.normalize('NFKC').trim());
  return match ? { lat: Number(match[1]), lng: Number(match[2]) } : undefined;
}

export function formatCoordinates(coordinates: Schemas['Coordinates'] | undefined): string {
  return coordinates ? `${coordinates.lat}, ${coordinates.lng}` : '';
}
