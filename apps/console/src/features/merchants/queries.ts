import type { operations, Schemas } from '@jianlin/api-schema';

import { api, readData } from '@/services/api-client';
import { type PagedQuery, usePagedQuery } from '@/services/query-hooks';

export function useMerchantsQuery(
  filters: operations['listAdminMerchants']['parameters']['query'],
): PagedQuery<Schemas['AdminMerchant']> {
  return usePagedQuery(['merchants', filters], (cursor) =>
    readData(api.GET('/admin/merchants', { params: { query: { ...filters, cursor } } })),
  );
}

export function saveMerchant(
  id: string,
  profile: Schemas['ShopProfile'],
  profileVersion: string,
): Promise<unknown> {
  return readData(
    api.PUT('/admin/merchants/{id}', { params: { path: { id }, query: { profileVersion } }, body: profile }),
  );
}

export function toggleVisibility({ id, hidden }: Schemas['AdminMerchant']): Promise<unknown> {
  return readData(
    api.PUT('/admin/merchants/{id}/visibility', { params: { path: { id } }, body: { hidden: !hidden } }),
  );
}

export function toggleRecommendation({ id, recommended }: Schemas['AdminMerchant']): Promise<unknown> {
  return readData(
    api.PUT('/admin/merchants/{id}/recommendation', {
      params: { path: { id } },
      body: { recommended: !recommended },
    }),
  );
}

export function setOwner(id: string, ownerId: string | undefined, baseVersion: string): Promise<unknown> {
  return readData(
    api.PUT('/admin/merchants/{id}/owner', {
      params: { path: { id }, query: { baseVersion } },
      body: { ownerId },
    }),
  );
}
