import type { Schemas } from '@jianlin/api-schema';

import { normalizeQuery } from '@/utils/text';

export interface MerchantFilters {
  query?: string;
  categoryId?: string;
  areaIds: string[];
  openNow: boolean;
  sort: 'default' | 'nearest';
  radiusKm?: Schemas['Radius'];
  allCities: boolean;
}

/** Filters are route params, so that the list and the map hand them to each other and a link can carry them. */
export type FilterParams = Partial<Record<keyof MerchantFilters, string>>;

export const RADII_KM: Schemas['Radius'][] = [1, 2, 5, 10];

export const DEFAULT_FILTERS: MerchantFilters = {
  query: undefined,
  categoryId: undefined,
  areaIds: [],
  openNow: false,
  sort: 'default',
  radiusKm: undefined,
  allCities: false,
};

/** The nearest sort and the radius take effect only while there is a location. */
export function parseFilterParams(params: FilterParams, hasLocation: boolean): MerchantFilters {
  return {
    query: normalizeQuery(String(params.query ?? '')),
    categoryId: params.categoryId || undefined,
    areaIds: params.areaIds ? String(params.areaIds).split(',') : [],
    openNow: params.openNow === 'true',
    sort: hasLocation && params.sort === 'nearest' ? 'nearest' : 'default',
    radiusKm: hasLocation ? RADII_KM.find((radiusKm) => radiusKm === Number(params.radiusKm)) : undefined,
    allCities: params.allCities === 'true',
  };
}

/** Whether anything but the keyword and the city excludes merchants. */
export function hasNarrowingFilter({ categoryId, areaIds, openNow, radiusKm }: MerchantFilters): boolean {
  return categoryId !== undefined || areaIds.length > 0 || openNow || radiusKm !== undefined;
}
