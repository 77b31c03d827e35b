import type { Schemas } from '@jianlin/api-schema';

import { api, readData } from '@/services/api-client';
import { type PagedQuery, usePagedQuery } from '@/services/query-hooks';

export function useGuidesQuery(query?: string): PagedQuery<Schemas['EditorialGuide']> {
  return usePagedQuery(['guides', query], (cursor) =>
    readData(api.GET('/admin/guides', { params: { query: { query, cursor } } })),
  );
}

export function saveGuide(
  id: string,
  guide: Schemas['EditorialGuideInput'],
  baseVersion: string,
): Promise<unknown> {
  return readData(
    api.PUT('/admin/guides/{id}', { params: { path: { id }, query: { baseVersion } }, body: guide }),
  );
}

export function deleteGuide(id: string): Promise<unknown> {
  return readData(api.DELETE('/admin/guides/{id}', { params: { path: { id } } }));
}
