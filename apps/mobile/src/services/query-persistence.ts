import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState, InfiniteData } from '@tanstack/react-query';
import type { PersistedClient, PersistQueryClientOptions } from '@tanstack/react-query-persist-client';

import type { KeyValueStorage } from '@/integrations';

import { isNotFound } from './api-error';
import type { Page } from './paged-query';
import { CACHE_LIFETIME_MS } from './query-client';

export type PersistOptions = Omit<PersistQueryClientOptions, 'queryClient'>;
type StoredQuery = DehydratedState['queries'][number];

export const QUERY_CACHE_KEY = 'query-cache';
const MAX_STORED_QUERY_COUNT = 150;
const MAX_STORED_ITEM_COUNT = 60;

export function createPersistOptions(storage: KeyValueStorage): PersistOptions {
  return {
    persister: createAsyncStoragePersister({ storage, key: QUERY_CACHE_KEY, serialize: serializeCache }),
    maxAge: CACHE_LIFETIME_MS,
    dehydrateOptions: {
      // The default keeps only successful queries, so one failed refresh would drop readable content.
      shouldDehydrateQuery: ({ state, meta }) =>
        state.data !== undefined && !meta?.isTransient && !isNotFound(state.error),
      shouldDehydrateMutation: () => false,
    },
  };
}

function serializeCache(client: PersistedClient): string {
  const queries = [...client.clientState.queries]
    .sort((first, second) => getPriority(second) - getPriority(first))
    .slice(0, MAX_STORED_QUERY_COUNT)
    .map(prepareForStorage);
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

function getPriority(query: StoredQuery): number {
  return query.meta?.isReferenceData ? Number.MAX_SAFE_INTEGER : query.state.dataUpdatedAt;
}

/** A restored query shows its data at once and is fetched again on first use. */
function prepareForStorage(query: StoredQuery): StoredQuery {
  const { data } = query.state;
  return {
    ...query,
    state: {
      ...query.state,
      data: isPagedData(data) ? removeCursors(data) : data,
      status: 'success',
      error: null,
      fetchFailureReason: null,
      fetchMeta: null,
      isInvalidated: true,
      // Sign-out resets the counts to 0, so higher ones at mount would keep `isFetchedAfterMount` false after it.
      dataUpdateCount: 0,
      errorUpdateCount: 0,
    },
  };
}

function isPagedData(data: unknown): data is InfiniteData<Page<unknown>> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

/** Merges the pages into one without a cursor, because a nearest cursor reveals the user's position. */
function removeCursors({ pages }: InfiniteData<Page<unknown>>): InfiniteData<Page<unknown>> {
  const items = pages.flatMap((page) => page.items).slice(0, MAX_STORED_ITEM_COUNT);
  return { pages: [{ ...pages[0], items, nextCursor: null }], pageParams: [null] };
}
