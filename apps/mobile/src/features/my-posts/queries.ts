import type { Schemas } from '@jianlin/api-schema';

import { type PagedQuery, usePagedQuery } from '@/services/paged-query';
import { useApiClient } from '@/services/services-context';

export function useMyPostsQuery(kind: Schemas['PostKind'] | undefined): PagedQuery<Schemas['MyPostPage']> {
  const api = useApiClient();
  return usePagedQuery({
    queryKey: ['my-posts', kind],
    fetchPage: (cursor, signal) => api.GET('/me/posts', { params: { query: { kind, cursor } }, signal }),
    staleTime: 0,
  });
}
