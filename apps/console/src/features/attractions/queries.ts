import type { Schemas } from '@jianlin/api-schema';

import { api, readData } from '@/services/api-client';
import { type PagedQuery, usePagedQuery } from '@/services/query-hooks';

export function useAttractionsQuery(filters: {
  query?: string;
  city?: Schemas['CityID'];
}): PagedQuery<Schemas['AdminAttraction']> {
  return usePagedQuery(['attractions', filters], (cursor) =>
    readData(api.GET('/admin/attractions', { params: { query: { ...filters, cursor } } })),
  );
}

export function saveAttraction(
  id: string,
  body: Schemas['AttractionInput'],
  baseVersion: string,
): Promise<unknown> {
  return readData(
    api.PUT('/admin/attractions/{id}', { params: { path: { id }, query: { baseVersion } }, body }),
  );
}
