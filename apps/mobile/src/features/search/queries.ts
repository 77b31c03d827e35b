import type { Schemas } from '@jianlin/api-schema';
import {
  keepPreviousData,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { readData } from '@/services/api-client';
import { type PagedQuery, usePagedQuery } from '@/services/paged-query';
import { TRANSIENT_QUERY_OPTIONS } from '@/services/query-client';
import { useApiClient } from '@/services/services-context';
import { useCityId } from '@/store/user-location.store';
import { MINUTE_MS } from '@/utils/time';

export function useTrendingTermsQuery(): UseQueryResult<Schemas['SearchTerms']> {
  const api = useApiClient();
  return useQuery({
    queryKey: ['search', 'trending'],
    queryFn: ({ signal }) => readData(api.GET('/search/trending', { signal })),
    staleTime: 10 * MINUTE_MS,
  });
}

export function useCountSearchMutation(): UseMutationResult<unknown, Error, string> {
  const api = useApiClient();
  return useMutation({ mutationFn: (query) => api.POST('/search/trending', { body: { query } }) });
}

/** Each text has its own query key, so a late response never replaces a newer one. */
export function useSuggestionsQuery(query: string): UseQueryResult<Schemas['SearchTerms']> {
  const api = useApiClient();
  const city = useCityId();
  return useQuery({
    queryKey: ['search', 'suggestions', query, city],
    queryFn: ({ signal }) =>
      readData(api.GET('/search/suggestions', { params: { query: { query, city } }, signal })),
    placeholderData: keepPreviousData,
    ...TRANSIENT_QUERY_OPTIONS,
  });
}

export function useProductMatchesQuery(
  query: string,
  allCities: boolean,
): PagedQuery<Schemas['ProductMatchPage']> {
  const api = useApiClient();
  const cityId = useCityId();
  const city = allCities ? undefined : cityId;
  return usePagedQuery({
    queryKey: ['search', 'products', query, city],
    fetchPage: (cursor, signal) =>
      api.GET('/search/products', { params: { query: { query, city, cursor } }, signal }),
  });
}

/** A correction is based on merchants alone, so content that matches the typed query comes before it. */
export function useContentMatches(
  query: string,
  correctedQuery: string | undefined,
): Schemas['ContentMatch'][] {
  const typedMatches = useContentMatchesQuery(query).data?.items ?? [];
  const correctedMatches = useContentMatchesQuery(correctedQuery ?? query).data?.items ?? [];
  return typedMatches.length > 0 ? typedMatches : correctedMatches;
}

function useContentMatchesQuery(query: string): UseQueryResult<Schemas['ContentMatches']> {
  const api = useApiClient();
  return useQuery({
    queryKey: ['search', 'content', query],
    queryFn: ({ signal }) => readData(api.GET('/search/content', { params: { query: { query } }, signal })),
  });
}
