import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';

import type { Page } from './paged-query';

/** Finds an item in the cached responses under `queryKey`. The newest response that has it wins. */
export function findCachedItem<Data, Item extends { id: string }>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  id: string,
  selectItems: (data: Data) => Item[],
): Item | undefined {
  const getUpdatedAtMs = (key: QueryKey): number => queryClient.getQueryState(key)?.dataUpdatedAt ?? 0;
  return queryClient
    .getQueriesData<Data>({ queryKey })
    .sort(([firstKey], [secondKey]) => getUpdatedAtMs(secondKey) - getUpdatedAtMs(firstKey))
    .flatMap(([, data]) => (data ? selectItems(data) : []))
    .find((item) => item.id === id);
}

/** Finds a row in the cached lists under `queryKey`, so that its detail can open before it has loaded. */
export function findListedItem<Item extends { id: string }>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  id: string,
): Item | undefined {
  return findCachedItem(queryClient, queryKey, id, ({ pages }: InfiniteData<Page<Item>>) =>
    pages.flatMap((page) => page.items),
  );
}
