import {
  type InfiniteData,
  type InfiniteQueryPageParamsOptions,
  type QueryFunction,
  type QueryKey,
  type QueryMeta,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  usePrefetchInfiniteQuery,
} from '@tanstack/react-query';

import { readData } from './api-client';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export type PagedQuery<ListPage> = UseInfiniteQueryResult<InfiniteData<ListPage>>;

export interface PagedQueryOptions<ListPage> {
  queryKey: QueryKey;
  fetchPage: (cursor: string | undefined, signal: AbortSignal) => Promise<{ data?: ListPage }>;
  enabled?: boolean;
  staleTime?: number;
  gcTime?: number;
  meta?: QueryMeta;
}

interface InfiniteOptions<ListPage>
  extends
    Omit<PagedQueryOptions<ListPage>, 'fetchPage'>,
    InfiniteQueryPageParamsOptions<ListPage, string | null> {
  queryFn: QueryFunction<ListPage, QueryKey, string | null>;
}

function buildInfiniteOptions<ListPage extends Page<unknown>>({
  fetchPage,
  ...options
}: PagedQueryOptions<ListPage>): InfiniteOptions<ListPage> {
  return {
    ...options,
    queryFn: ({ pageParam, signal }) => readData(fetchPage(pageParam ?? undefined, signal)),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
  };
}

/** Pages through a `{items, nextCursor}` list. */
export function usePagedQuery<ListPage extends Page<unknown>>(
  options: PagedQueryOptions<ListPage>,
): PagedQuery<ListPage> {
  return useInfiniteQuery(buildInfiniteOptions(options));
}

/** Requests the first page of a list that mounts later, unless it is cached. */
export function usePagedPrefetch<ListPage extends Page<unknown>>(options: PagedQueryOptions<ListPage>): void {
  usePrefetchInfiniteQuery(buildInfiniteOptions(options));
}
