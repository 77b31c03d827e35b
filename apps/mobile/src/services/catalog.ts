import type { Schemas } from '@jianlin/api-schema';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createContext, use } from 'react';

import { MINUTE_MS } from '@/utils/time';

import { readData } from './api-client';
import { useApiClient } from './services-context';

export type Category = Schemas['Category'];
export type City = Schemas['City'];
export type Area = Schemas['Area'] & { city: City };

export interface Catalog {
  cities: City[];
  /** The cities that have areas, and so merchants and housing. */
  directoryCities: City[];
  topCategories: Category[];
  findCity(id: string | undefined): City | undefined;
  findArea(id: string | undefined): Area | undefined;
  findCategory(id: string | undefined): Category | undefined;
  listSubcategories(parentId: string): Category[];
}

export function indexCatalog(
  { cities, categories }: Schemas['Catalog'] = { cities: [], categories: [] },
): Catalog {
  const areas = cities.flatMap((city) => city.areas.map((area) => ({ ...area, city })));
  return {
    cities,
    directoryCities: cities.filter((city) => city.areas.length > 0),
    topCategories: categories.filter((category) => !category.parentId),
    findCity: (id) => cities.find((city) => city.id === id),
    findArea: (id) => areas.find((area) => area.id === id),
    findCategory: (id) => categories.find((category) => category.id === id),
    listSubcategories: (parentId) => categories.filter((category) => category.parentId === parentId),
  };
}

export const CatalogContext = createContext(indexCatalog());

/** Resolves the city, area and category ids in API responses. It is empty until the catalog has loaded. */
export function useCatalog(): Catalog {
  return use(CatalogContext);
}

export function useCatalogQuery(): UseQueryResult<Schemas['Catalog']> {
  const api = useApiClient();
  return useQuery({
    queryKey: ['catalog'],
    queryFn: ({ signal }) => readData(api.GET('/catalog', { signal })),
    staleTime: 10 * MINUTE_MS,
    meta: { isReferenceData: true },
  });
}

export function countMerchants(category: Category, cityId: Schemas['CityID']): number {
  return category.merchantCounts[cityId] ?? 0;
}

/** Converts cities, areas or categories to the options of a select or a chip group. */
export function toEntryOptions<Id>(entries: { id: Id; name: string }[]): { value: Id; label: string }[] {
  return entries.map(({ id, name }) => ({ value: id, label: name }));
}
