import type { operations, Schemas } from '@jianlin/api-schema';
import { keepPreviousData, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { findFavorite } from '@/features/favorites';
import { readData } from '@/services/api-client';
import { findCachedItem, findListedItem } from '@/services/cached-items';
import { buildLocationHeader, buildLocationKey } from '@/services/location-request';
import { type PagedQuery, usePagedQuery } from '@/services/paged-query';
import { TRANSIENT_QUERY_OPTIONS } from '@/services/query-client';
import { useApiClient } from '@/services/services-context';
import { useCityId, useSavedLocation } from '@/store/user-location.store';

import type { MerchantFilters } from './filters/merchant-filters';

type ListQueryParams = NonNullable<operations['listMerchants']['parameters']['query']>;

/** The selected city is added to every request unless `allCities` is set. */
export type MerchantListParams = Omit<ListQueryParams, 'city' | 'cursor'> & { allCities?: boolean };

interface MerchantRequest {
  key: unknown[];
  query: ListQueryParams;
  header: ReturnType<typeof buildLocationHeader>;
}

/** The position is sent only with a request whose result depends on it. */
function useMerchantRequest({ allCities, ...params }: MerchantListParams): MerchantRequest {
  const cityId = useCityId();
  const savedLocation = useSavedLocation();
  const location = params.sort === 'nearest' || params.radiusKm ? savedLocation : null;
  const query = { ...params, city: allCities ? undefined : cityId };
  return { key: [query, buildLocationKey(location)], query, header: buildLocationHeader(location) };
}

export function useMerchantListQuery(params: MerchantListParams): PagedQuery<Schemas['MerchantPage']> {
  const api = useApiClient();
  const { key, query, header } = useMerchantRequest(params);
  return usePagedQuery({
    queryKey: ['merchants', 'list', ...key],
    fetchPage: (cursor, signal) =>
      api.GET('/merchants', { params: { query: { ...query, cursor }, header }, signal }),
    ...(params.bounds && TRANSIENT_QUERY_OPTIONS),
  });
}

export function useMerchantCountsQuery(
  filters: MerchantFilters,
  enabled = true,
): UseQueryResult<Schemas['MerchantCounts']> {
  const api = useApiClient();
  const { key, query, header } = useMerchantRequest({ ...filters, sort: undefined });
  return useQuery({
    queryKey: ['merchants', 'counts', ...key],
    queryFn: ({ signal }) => readData(api.GET('/merchants/counts', { params: { query, header }, signal })),
    placeholderData: keepPreviousData,
    enabled,
    ...TRANSIENT_QUERY_OPTIONS,
  });
}

/** Without `bounds`, the markers cover every match. */
export function useMerchantMarkersQuery(
  filters: MerchantFilters,
  { bounds, enabled }: { bounds?: string; enabled: boolean },
): UseQueryResult<Schemas['MerchantMarkers']> {
  const api = useApiClient();
  const { key, query, header } = useMerchantRequest({ ...filters, sort: undefined, bounds });
  return useQuery({
    queryKey: ['merchants', 'markers', ...key],
    queryFn: ({ signal }) => readData(api.GET('/merchants/markers', { params: { query, header }, signal })),
    // Pins stay on the map while a pan loads the next ones.
    placeholderData: bounds ? keepPreviousData : undefined,
    enabled,
    ...TRANSIENT_QUERY_OPTIONS,
  });
}

/** The first page of the list, as markers. */
export function useFirstPageMarkersQuery(
  filters: MerchantFilters,
  { enabled }: { enabled: boolean },
): UseQueryResult<Schemas['MerchantMarkers']> {
  const api = useApiClient();
  const { key, query, header } = useMerchantRequest(filters);
  return useQuery({
    queryKey: ['merchants', 'markers', 'first-page', ...key],
    async queryFn({ signal }) {
      const { items } = await readData(api.GET('/merchants', { params: { query, header }, signal }));
      return { merchants: items, clusters: [] };
    },
    enabled,
    ...TRANSIENT_QUERY_OPTIONS,
  });
}

export function useMerchantQuery(id: string): UseQueryResult<Schemas['Merchant']> {
  const api = useApiClient();
  return useQuery({
    queryKey: ['merchants', 'detail', id],
    queryFn: ({ signal }) => readData(api.GET('/merchants/{id}', { params: { path: { id } }, signal })),
  });
}

/** The merchant as a cached map card, list row or favorite holds it. */
export function useCachedMerchantSummary(id: string): Schemas['MerchantSummary'] | undefined {
  const queryClient = useQueryClient();
  return (
    findCachedItem(
      queryClient,
      ['merchants', 'markers'],
      id,
      (markers: Schemas['MerchantMarkers']) => markers.merchants,
    ) ??
    findListedItem(queryClient, ['merchants', 'list'], id) ??
    findFavorite(queryClient, id)?.merchant
  );
}
