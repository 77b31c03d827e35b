import type { operations, Schemas } from '@jianlin/api-schema';
import {
  skipToken,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { showToast } from '@/design-system';
import { findFavorite } from '@/features/favorites';
import { readData } from '@/services/api-client';
import { findListedItem } from '@/services/cached-items';
import { getErrorMessage } from '@/services/error-messages';
import {
  type PagedQuery,
  type PagedQueryOptions,
  usePagedPrefetch,
  usePagedQuery,
} from '@/services/paged-query';
import { TRANSIENT_QUERY_OPTIONS } from '@/services/query-client';
import { useApiClient } from '@/services/services-context';

type Guide = Schemas['Guide'];

export type GuideFilters = Omit<
  NonNullable<operations['listGuides']['parameters']['query']>,
  'cursor' | 'limit'
>;

export function useGuideListQuery(filters: GuideFilters): PagedQuery<Schemas['GuidePage']> {
  const api = useApiClient();
  return usePagedQuery({
    queryKey: ['guides', 'list', filters],
    fetchPage: (cursor, signal) => api.GET('/guides', { params: { query: { ...filters, cursor } }, signal }),
    ...(filters.query && TRANSIENT_QUERY_OPTIONS),
  });
}

/** The guide as a cached list row or a favorite holds it. */
export function useCachedGuideSummary(id: string): Schemas['GuideSummary'] | undefined {
  const queryClient = useQueryClient();
  return (
    findListedItem<Schemas['GuideSummary']>(queryClient, ['guides', 'list'], id) ??
    findFavorite(queryClient, id)?.guide
  );
}

/** Stays idle without an `id`. */
export function useGuideQuery(id: string | undefined): UseQueryResult<Guide> {
  const api = useApiClient();
  return useQuery({
    queryKey: ['guides', 'detail', id],
    queryFn: id
      ? ({ signal }) => readData(api.GET('/guides/{id}', { params: { path: { id } }, signal }))
      : skipToken,
  });
}

function useCommentListOptions(guideId: string): PagedQueryOptions<Schemas['CommentPage']> {
  const api = useApiClient();
  return {
    queryKey: ['guides', 'comments', guideId],
    fetchPage: (cursor, signal) =>
      api.GET('/guides/{id}/comments', { params: { path: { id: guideId }, query: { cursor } }, signal }),
  };
}

export function useCommentListQuery(guideId: string): PagedQuery<Schemas['CommentPage']> {
  return usePagedQuery(useCommentListOptions(guideId));
}

export function useCommentListPrefetch(guideId: string): void {
  usePagedPrefetch(useCommentListOptions(guideId));
}

export function useOwnCommentQuery(id: string): UseQueryResult<Schemas['Comment']> {
  const api = useApiClient();
  return useQuery({
    queryKey: ['guides', 'own-comment', id],
    queryFn: ({ signal }) => readData(api.GET('/me/comments/{id}', { params: { path: { id } }, signal })),
  });
}

export function useGuideSubmission(): (id: string, body: Schemas['GuideInput']) => Promise<unknown> {
  const api = useApiClient();
  return (id, body) => api.PUT('/me/guides/{id}', { params: { path: { id } }, body });
}

export function useCommentSubmission(): (id: string, body: Schemas['CommentInput']) => Promise<unknown> {
  const api = useApiClient();
  return (id, body) => api.PUT('/me/comments/{id}', { params: { path: { id } }, body });
}

export function applyUsefulVote(guide: Guide, isUseful: boolean): Guide {
  if (isUseful === guide.isUseful) return guide;
  return { ...guide, isUseful, usefulCount: guide.usefulCount + (isUseful ? 1 : -1) };
}

export function useUsefulVoteMutation(id: string): UseMutationResult<unknown, Error, boolean> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    // A scope sends quick taps one after another, so that the last one wins.
    scope: { id: `useful-vote:${id}` },
    mutationFn: (isUseful) =>
      api.PUT('/me/useful-votes/{id}', { params: { path: { id } }, body: { isUseful } }),
    onSuccess(_, isUseful) {
      queryClient.setQueryData<Guide>(
        ['guides', 'detail', id],
        (guide) => guide && applyUsefulVote(guide, isUseful),
      );
      void queryClient.invalidateQueries({ queryKey: ['guides'] });
    },
    onError: (error) => showToast(getErrorMessage(error)),
  });
}
