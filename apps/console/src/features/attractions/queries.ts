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

export function saveAttraction(id: string | undefined, body: Schemas['AttractionInput']): Promise<unknown> {
  return id
    ? readData(api.PUT('/admin/attractions/{id}', { params: { path: { id } }, body }))
    : readData(api.POST('/admin/attractions', { body }));
}
