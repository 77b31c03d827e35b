import type { Schemas } from '@jianlin/api-schema';
import { keepPreviousData, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { readData } from '@/services/api-client';
import { findCachedItem, findListedItem } from '@/services/cached-items';
import { buildLocationHeader, buildLocationKey } from '@/services/location-request';
import { type PagedQuery, usePagedQuery } from '@/services/paged-query';
import { TRANSIENT_QUERY_OPTIONS } from '@/services/query-client';
import { useApiClient } from '@/services/services-context';
import { useSavedLocation } from '@/store/user-location.store';

import type { ListingFilters } from './filters/listing-filters';

export function useListingsQuery(
  query: ListingFilters & { bounds?: string; limit?: number },
): PagedQuery<Schemas['ListingPage']> {
  const api = useApiClient();
  const savedLocation = useSavedLocation();
  const location = query.sort === 'nearest' ? savedLocation : null;
  return usePagedQuery({
    queryKey: ['housing', 'list', query, buildLocationKey(location)],
    fetchPage: (cursor, signal) =>
      api.GET('/housing/listings', {
        params: { query: { ...query, cursor }, header: buildLocationHeader(location) },
        signal,
      }),
    ...(query.bounds && TRANSIENT_QUERY_OPTIONS),
  });
}

/** Counts the matches in every area, whichever areas are selected. */
export function useListingCountsQuery(filters: ListingFilters): UseQueryResult<Schemas['ListingCounts']> {
  const api = useApiClient();
  const query = { ...filters, areaIds: undefined, sort: undefined };
  return useQuery({
    queryKey: ['housing', 'counts', query],
    queryFn: ({ signal }) => readData(api.GET('/housing/listings/counts', { params: { query }, signal })),
    placeholderData: keepPreviousData,
    ...TRANSIENT_QUERY_OPTIONS,
  });
}

/** Without `bounds`, the markers cover every match. */
export function useListingMarkersQuery(
  filters: ListingFilters,
  { bounds, enabled }: { bounds?: string; enabled: boolean },
): UseQueryResult<Schemas['ListingMarkers']> {
  const api = useApiClient();
  const query = { ...filters, source: undefined, sort: undefined, bounds };
  return useQuery({
    queryKey: ['housing', 'markers', query],
    queryFn: ({ signal }) => readData(api.GET('/housing/listings/markers', { params: { query }, signal })),
    // Pins stay on the map while a pan loads the next ones.
    placeholderData: bounds ? keepPreviousData : undefined,
    enabled,
    ...TRANSIENT_QUERY_OPTIONS,
  });
}

/** The listing as a cached map card or list row holds it. Markers are never persisted, so they come first. */
export function useCachedListingSummary(id: string): Schemas['ListingSummary'] | undefined {
  const queryClient = useQueryClient();
  return (
    findCachedItem(
      queryClient,
      ['housing', 'markers'],
      id,
      (markers: Schemas['ListingMarkers']) => markers.listings,
    ) ?? findListedItem(queryClient, ['housing', 'list'], id)
  );
}

export function useAgencyListingQuery(id: string): UseQueryResult<Schemas['AgencyListing']> {
  const api = useApiClient();
  return useQuery({
    queryKey: ['housing', 'agency', id],
    queryFn: ({ signal }) =>
      readData(api.GET('/housing/agency-listings/{id}', { params: { path: { id } }, signal })),
  });
}

export function useUserListingQuery(id: string): UseQueryResult<Schemas['UserListing']> {
  const api = useApiClient();
  return useQuery({
    queryKey: ['housing', 'user', id],
    queryFn: ({ signal }) =>
      readData(api.GET('/housing/user-listings/{id}', { params: { path: { id } }, signal })),
  });
}

export function useListingSubmission(): (id: string, body: Schemas['UserListingInput']) => Promise<unknown> {
  const api = useApiClient();
  return (id, body) => api.PUT('/me/listings/{id}', { params: { path: { id } }, body });
}
