import type { Schemas } from '@jianlin/api-schema';
import { type QueryClient, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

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

/** While it loads, `data` is a placeholder built from a cached map card or list row. */
export function useAttractionQuery(id: string): UseQueryResult<Schemas['Attraction']> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  return useQuery<Schemas['Attraction']>({
    queryKey: ['attractions', 'detail', id],
    queryFn: ({ signal }) => readData(api.GET('/attractions/{id}', { params: { path: { id } }, signal })),
    placeholderData: () => buildPlaceholderAttraction(queryClient, id),
  });
}

function buildPlaceholderAttraction(queryClient: QueryClient, id: string): Schemas['Attraction'] | undefined {
  const summary =
    findCachedItem(queryClient, ['attractions', 'markers'], id, (markers: Schemas['AttractionMarkers']) => [
      ...markers.located,
      ...markers.unlocated,
    ]) ?? findListedItem<Schemas['AttractionSummary']>(queryClient, ['attractions', 'list'], id);
  return summary && { ...summary, details: { intro: '', tips: [] }, photos: [] };
}
