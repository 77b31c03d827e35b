import type { Schemas } from '@jianlin/api-schema';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { readData } from '@/services/api-client';
import { type PagedQuery, usePagedQuery } from '@/services/paged-query';
import { useApiClient } from '@/services/services-context';

import type { ReviewTarget } from './review-target';

export function useReviewSummaryQuery(target: ReviewTarget): UseQueryResult<Schemas['ReviewSummary']> {
  const api = useApiClient();
  return useQuery({
    queryKey: ['reviews', target.targetId, 'summary'],
    queryFn: ({ signal }) => readData(api.GET('/reviews/summary', { params: { query: target }, signal })),
  });
}

export function useReviewListQuery(
  target: ReviewTarget,
  filter: Schemas['ReviewFilter'],
): PagedQuery<Schemas['ReviewPage']> {
  const api = useApiClient();
  return usePagedQuery({
    queryKey: ['reviews', target.targetId, 'list', filter],
    fetchPage: (cursor, signal) =>
      api.GET('/reviews', { params: { query: { ...target, filter, cursor } }, signal }),
  });
}

/** Returns the function that reloads a target's reviews when its screen is pulled to refresh. */
export function useRefreshReviews(targetId: string): () => void {
  const queryClient = useQueryClient();
  return () => void queryClient.invalidateQueries({ queryKey: ['reviews', targetId] });
}

export function useReviewSubmission(): (id: string, body: Schemas['ReviewInput']) => Promise<unknown> {
  const api = useApiClient();
  return (id, body) => api.PUT('/me/reviews/{id}', { params: { path: { id } }, body });
}
