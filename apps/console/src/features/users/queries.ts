import type { Schemas } from '@jianlin/api-schema';

import { api, readData } from '@/services/api-client';
import { type PagedQuery, usePagedQuery } from '@/services/query-hooks';

export function useUsersQuery(filters: {
  query?: string;
  suspended?: boolean;
}): PagedQuery<Schemas['UserRecord']> {
  return usePagedQuery(['users', filters], (cursor) =>
    readData(api.GET('/admin/users', { params: { query: { ...filters, cursor } } })),
  );
}

export function useUserPostsQuery(id: string): PagedQuery<Schemas['ModeratedPost']> {
  return usePagedQuery(['user-posts', id], (cursor) =>
    readData(api.GET('/admin/users/{id}/posts', { params: { path: { id }, query: { cursor } } })),
  );
}

export function suspendUser(id: string, reason: string): Promise<unknown> {
  return readData(api.PUT('/admin/users/{id}/suspension', { params: { path: { id } }, body: { reason } }));
}

export function restoreUser(id: string): Promise<unknown> {
  return readData(api.DELETE('/admin/users/{id}/suspension', { params: { path: { id } } }));
}
