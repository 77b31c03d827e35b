import type { Schemas } from '@jianlin/api-schema';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useOutletContext } from 'react-router';

import { api, readData } from './api-client';

export function useCatalogQuery(): UseQueryResult<Schemas['Catalog']> {
  return useQuery({
    queryKey: ['catalog'],
    queryFn: () => readData(api.GET('/catalog')),
    staleTime: 'static',
  });
}

/** The layout loads the catalog before it shows any page. */
export function useCatalog(): Schemas['Catalog'] {
  return useOutletContext();
}

interface CatalogEntry {
  id: string;
  name: string;
}

export function getEntryName(entries: CatalogEntry[], id: string | undefined): string | undefined {
  return entries.find((entry) => entry.id === id)?.name;
}

export function toEntryOptions(entries: CatalogEntry[]): { value: string; label: string }[] {
  return entries.map(({ id, name }) => ({ value: id, label: name }));
}
