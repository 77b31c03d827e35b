import type { operations, Schemas } from '@jianlin/api-schema';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { readData } from '@/services/api-client';
import { findListedItem } from '@/services/cached-items';
import { type PagedQuery, usePagedQuery } from '@/services/paged-query';
import { TRANSIENT_QUERY_OPTIONS } from '@/services/query-client';
import { useApiClient } from '@/services/services-context';

type ClassifiedFilters = NonNullable<operations['listClassifieds']['parameters']['query']>;

export function useClassifiedListQuery(filters: ClassifiedFilters): PagedQuery<Schemas['ClassifiedPage']> {
  const api = useApiClient();
  return usePagedQuery({
    ...(filters.query ? TRANSIENT_QUERY_OPTIONS : {}),
    queryKey: ['classifieds', 'list', filters],
    fetchPage: (cursor, signal) =>
      api.GET('/classifieds', { params: { query: { ...filters, cursor } }, signal }),
  });
}

export function useCachedClassifiedSummary(id: string): Schemas['ClassifiedSummary'] | undefined {
  return findListedItem(useQueryClient(), ['classifieds', 'list'], id);
}

export function useClassifiedQuery(id: string): UseQueryResult<Schemas['Classified']> {
  const api = useApiClient();
  return useQuery({
    queryKey: ['classifieds', 'detail', id],
    queryFn: ({ signal }) => readData(api.GET('/classifieds/{id}', { params: { path: { id } }, signal })),
  });
}

export function useClassifiedSubmission(): (
  id: string,
  body: Schemas['ClassifiedInput'],
) => Promise<unknown> {
  const api = useApiClient();
  return (id, body) => api.PUT('/me/classifieds/{id}', { params: { path: { id } }, body });
}
