import type { Schemas } from '@jianlin/api-schema';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api, readData } from '@/services/api-client';

export function useWebsitesQuery(): UseQueryResult<Schemas['WebsiteList']> {
  return useQuery({ queryKey: ['websites'], queryFn: () => readData(api.GET('/websites')) });
}

export function saveWebsite(id: string | undefined, body: Schemas['WebsiteInput']): Promise<unknown> {
  return id
    ? readData(api.PUT('/admin/websites/{id}', { params: { path: { id } }, body }))
    : readData(api.POST('/admin/websites', { body }));
}

export function deleteWebsite(id: string): Promise<unknown> {
  return readData(api.DELETE('/admin/websites/{id}', { params: { path: { id } } }));
}
