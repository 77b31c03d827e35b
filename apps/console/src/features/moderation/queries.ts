import type { Schemas } from '@jianlin/api-schema';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api, readData } from '@/services/api-client';
import { type PagedQuery, usePagedQuery } from '@/services/query-hooks';

const SUMMARY_REFETCH_INTERVAL_MS = 30_000;
const QUEUE_PAGE_SIZE = 50;

export function useModerationSummaryQuery(): UseQueryResult<Schemas['ModerationSummary']> {
  return useQuery({
    queryKey: ['moderation-summary'],
    queryFn: () => readData(api.GET('/admin/moderation/summary')),
    refetchInterval: SUMMARY_REFETCH_INTERVAL_MS,
  });
}

export function countPendingPosts({ pendingCounts }: Schemas['ModerationSummary']): number {
  return pendingCounts.reduce((total, { count }) => total + count, 0);
}

export function useModerationQueueQuery(kind?: Schemas['PostKind']): PagedQuery<Schemas['ModeratedPost']> {
  return usePagedQuery(['moderation-queue', kind], (cursor) =>
    readData(
      api.GET('/admin/moderation/queue', { params: { query: { kind, cursor, limit: QUEUE_PAGE_SIZE } } }),
    ),
  );
}

export function usePostQuery(id: string): UseQueryResult<Schemas['ModeratedPost']> {
  return useQuery({ queryKey: ['post', id], queryFn: () => fetchPost(id) });
}

export function fetchPost(id: string): Promise<Schemas['ModeratedPost']> {
  return readData(api.GET('/admin/posts/{id}', { params: { path: { id } } }));
}

export function approvePost({ id, revision }: Schemas['PostState']): Promise<unknown> {
  return readData(api.POST('/admin/posts/{id}/approve', { params: { path: { id } }, body: { revision } }));
}

export function rejectPost({ id, revision }: Schemas['PostState'], reason: string): Promise<unknown> {
  return readData(
    api.POST('/admin/posts/{id}/reject', { params: { path: { id } }, body: { revision, reason } }),
  );
}

export function removePost({ id, revision }: Schemas['PostState'], reason: string): Promise<unknown> {
  return readData(
    api.POST('/admin/posts/{id}/remove', { params: { path: { id } }, body: { revision, reason } }),
  );
}
