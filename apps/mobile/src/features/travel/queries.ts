import type { Schemas } from '@jianlin/api-schema';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { readData } from '@/services/api-client';
import { findCachedItem, findListedItem } from '@/services/cached-items';
import { type PagedQuery, usePagedQuery } from '@/services/paged-query';
import { TRANSIENT_QUERY_OPTIONS } from '@/services/query-client';
import { useApiClient } from '@/services/services-context';

export interface AttractionFilters {
  city?: Schemas['CityID'];
  query?: string;
}

export function useAttractionListQuery(filters: AttractionFilters): PagedQuery<Schemas['AttractionPage']> {
  const api = useApiClient();
  return usePagedQuery({
    queryKey: ['attractions', 'list', filters],
    fetchPage: (cursor, signal) =>
      api.GET('/attractions', { params: { query: { ...filters, cursor } }, signal }),
    ...(filters.query && TRANSIENT_QUERY_OPTIONS),
  });
}

export function useAttractionMarkersQuery(
  city: Schemas['CityID'],
): UseQueryResult<Schemas['AttractionMarkers']> {
  const api = useApiClient();
  return useQuery({
    queryKey: ['attractions', 'markers', city],
    queryFn: ({ signal }) =>
      readData(api.GET('/attractions/markers', { params: { query: { city } }, signal })),
  });
}

export function useAttractionQuery(id: string): UseQueryResult<Schemas['Attraction']> {
  const api = useApiClient();
  return useQuery({
    queryKey: ['attractions', 'detail', id],
    queryFn: ({ signal }) => readData(api.GET('/attractions/{id}', { params: { path: { id } }, signal })),
  });
}

/** The attraction as a cached map card or list row holds it. */
export function useCachedAttractionSummary(id: string): Schemas['AttractionSummary'] | undefined {
  const queryClient = useQueryClient();
  return (
    findCachedItem(queryClient, ['attractions', 'markers'], id, (markers: Schemas['AttractionMarkers']) => [
      ...markers.located,
      ...markers.unlocated,
    ]) ?? findListedItem(queryClient, ['attractions', 'list'], id)
  );
}
