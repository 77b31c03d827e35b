import type { Schemas } from '@jianlin/api-schema';

import type { Option } from '@/design-system';
import type { Catalog } from '@/services/catalog';
import { normalizeQuery } from '@/utils/text';

import { parsePrice } from '../amounts';
import {
  BEDROOM_LABELS,
  type Deal,
  PROPERTY_TYPE_OPTIONS,
  PROPERTY_TYPES,
  type PropertyType,
} from '../listing';

/** The names are those of the API's query parameters. */
export interface ListingFilters {
  source: Schemas['ListingSource'];
  /** Always set for agency listings, whose rentals and sales are separate segments. */
  deal?: Deal;
  query?: string;
  city?: Schemas['CityID'];
  areaIds: string[];
  propertyType?: PropertyType;
  minPriceUsd?: number;
  maxPriceUsd?: number;
  bedrooms: number[];
  sort?: Schemas['ListingSort'];
}

/** Filters are route params, so that the list and the map hand them to each other. */
export type ListingParams = Partial<Record<keyof ListingFilters, string>>;

export const CLEARED_FILTERS = {
  query: undefined,
  areaIds: [],
  propertyType: undefined,
  minPriceUsd: undefined,
  maxPriceUsd: undefined,
  bedrooms: [],
} satisfies Partial<ListingFilters>;

export const BEDROOM_OPTIONS: Option<number>[] = BEDROOM_LABELS.map((label, value) => ({
  value,
  label: value === BEDROOM_LABELS.length - 1 ? `${label}及以上` : label,
}));

const SORT_OPTIONS: Option<ListingFilters['sort']>[] = [
  { value: undefined, label: '最新发布' },
  { value: 'price_ascending', label: '价格从低到高' },
  { value: 'price_descending', label: '价格从高到低' },
  { value: 'nearest', label: '离我最近' },
];

export function listSortOptions(includesNearest: boolean): Option<ListingFilters['sort']>[] {
  return SORT_OPTIONS.filter(({ value }) => includesNearest || value !== 'nearest');
}

export function canFilterByBedrooms(propertyType: PropertyType | undefined): boolean {
  return propertyType === undefined || PROPERTY_TYPES[propertyType].isHome;
}

interface FilterContext {
  catalog: Catalog;
  city: Schemas['CityID'];
  hasLocation: boolean;
}

/** Drops what cannot apply: another city's areas, bedrooms of land, the nearest sort without a location. */
export function parseListingParams(
  params: ListingParams,
  { catalog, city, hasLocation }: FilterContext,
): ListingFilters {
  const source = params.source === 'personal' || params.source === 'wanted' ? params.source : 'agency';
  const defaultDeal = source === 'agency' ? 'rent' : undefined;
  const propertyType = PROPERTY_TYPE_OPTIONS.find(({ value }) => value === params.propertyType)?.value;
  const bedroomParams = canFilterByBedrooms(propertyType) ? splitParam(params.bedrooms) : [];
  return {
    source,
    deal: params.deal === 'rent' || params.deal === 'sale' ? params.deal : defaultDeal,
    query: normalizeQuery(params.query ?? ''),
    city,
    areaIds: splitParam(params.areaIds).filter((areaId) => catalog.findArea(areaId)?.city.id === city),
    propertyType,
    minPriceUsd: parsePrice(String(params.minPriceUsd)) ?? undefined,
    maxPriceUsd: parsePrice(String(params.maxPriceUsd)) ?? undefined,
    bedrooms: BEDROOM_OPTIONS.map(({ value }) => value).filter((count) =>
      bedroomParams.includes(String(count)),
    ),
    sort: listSortOptions(source === 'agency' && hasLocation).find(({ value }) => value === params.sort)
      ?.value,
  };
}

/** Whether anything but the segment and the city excludes listings. */
export function hasNarrowingFilter({
  query,
  areaIds,
  propertyType,
  minPriceUsd,
  maxPriceUsd,
  bedrooms,
}: ListingFilters): boolean {
  return [query, areaIds.length, propertyType, minPriceUsd, maxPriceUsd, bedrooms.length].some(Boolean);
}

function splitParam(param: string | undefined): string[] {
  return param ? String(param).split(',') : [];
}
