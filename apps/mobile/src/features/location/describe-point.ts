import type { Catalog } from '@/services/catalog';
import { type Coordinates, findNearest, getDistance } from '@/utils/geo';

const MAX_AREA_DISTANCE_M = 15_000;

/** Returns "金边 · 万景岗区附近", or "金边 · 市区以外" for a point far from every district. */
export function describePoint(catalog: Catalog, point: Coordinates): string {
  const city = findNearest(catalog.directoryCities, point);
  if (!city) return '已定位';
  const area = findNearest(city.areas, point);
  const isNearArea = area?.center && getDistance(point, area.center) < MAX_AREA_DISTANCE_M;
  return `${city.name} · ${isNearArea ? `${area.name}附近` : '市区以外'}`;
}
