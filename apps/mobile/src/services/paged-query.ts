import {
  type InfiniteData,
  type QueryClient,
  type QueryKey,
  type QueryMeta,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { readData } from './api-client';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export type PagedQuery<ListPage> = UseInfiniteQueryResult<InfiniteData<ListPage>>;

interface PagedQueryOptions<ListPage> {
  queryKey: QueryKey;
  fetchPage: (cursor: string | undefined, signal: AbortSignal) => Promise<{ data?: ListPage }>;
  enabled?: boolean;
  staleTime?: number;
  gcTime?: number;
  meta?: QueryMeta;
}

/** Pages through a `{items, nextCursor}` list. */
export function usePagedQuery<ListPage extends Page<unknown>>({
  fetchPage,
  ...options
}: PagedQueryOptions<ListPage>): PagedQuery<ListPage> {
  return useInfiniteQuery({
    ...options,
    queryFn: ({ pageParam, signal }) => readData(fetchPage(pageParam ?? undefined, signal)),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
  });
}

/** Finds a row in the cached lists under `queryKey`, so that its detail can open before it has loaded. */
export function findListedItem<Item extends { id: string }>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  id: string,
): Item | undefined {
  return queryClient
    .getQueriesData<InfiniteData<Page<Item>>>({ queryKey })
    .flatMap(([, list]) => list?.pages ?? [])
    .flatMap((page) => page.items)
    .find((item) => item.id === id);
}
