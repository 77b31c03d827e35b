import type { Schemas } from '@jianlin/api-schema';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api, createFetch, readData } from '@/services/api-client';
import { type PagedQuery, usePagedQuery } from '@/services/query-hooks';

/** A little over the server's deadline for a sync. */
const SYNC_TIMEOUT_MS = 340_000;

export function useSyncRunsQuery(): UseQueryResult<Schemas['ListingSyncRuns']> {
  return useQuery({ queryKey: ['sync-runs'], queryFn: () => readData(api.GET('/admin/housing/sync-runs')) });
}

export function useHiddenListingsQuery(): PagedQuery<Schemas['HiddenListing']> {
  return usePagedQuery(['hidden-listings'], (cursor) =>
    readData(api.GET('/admin/housing/hidden-listings', { params: { query: { cursor } } })),
  );
}

export function runSync(): Promise<unknown> {
  return readData(api.POST('/admin/housing/sync-runs', { fetch: createFetch(SYNC_TIMEOUT_MS) }));
}

export function hideListing(id: string): Promise<unknown> {
  return readData(api.PUT('/admin/housing/hidden-listings/{id}', { params: { path: { id } } }));
}

export function restoreListing(id: string): Promise<unknown> {
  return readData(api.DELETE('/admin/housing/hidden-listings/{id}', { params: { path: { id } } }));
}
