import {
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
} from '@tanstack/react-query';
import { App } from 'antd';

import { getErrorMessage } from './api-error';
import { queryClient } from './query-client';

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

/** Loads a cursor-paged list; `data` is the items of all loaded pages. */
export function usePagedQuery<Item>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | undefined) => Promise<{ items: Item[]; nextCursor: string | null }>,
): PagedQuery<Item> {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    // Several people work on these lists, so a page that is opened again starts from the server's state.
    gcTime: 0,
  });
}

/** A write that reports its outcome. It reloads every visible query, since most writes change several. */
export function useWriteMutation<Variables = void, Data = unknown>(
  write: (variables: Variables) => Promise<Data>,
  successMessage?: string,
): UseMutationResult<Data, Error, Variables> {
  const { message } = App.useApp();
  return useMutation({
    mutationFn: (variables: Variables) => write(variables),
    onSuccess: () => {
      if (successMessage) message.success({ key: 'write', content: successMessage });
    },
    onError: (error) => {
      message.error({ key: 'write', content: getErrorMessage(error) });
    },
    onSettled: () => queryClient.invalidateQueries(),
  });
}
