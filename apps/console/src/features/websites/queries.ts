import type { Schemas } from '@jianlin/api-schema';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api, readData } from '@/services/api-client';

export function useWebsitesQuery(): UseQueryResult<Schemas['WebsiteList']> {
  return useQuery({ queryKey: ['websites'], queryFn: () => readData(api.GET('/websites')) });
}

export function saveWebsite(
  id: string,
  body: Schemas['WebsiteInput'],
  baseVersion: string,
): Promise<unknown> {
  return readData(
    api.PUT('/admin/websites/{id}', { params: { path: { id }, query: { baseVersion } }, body }),
  );
}

export function deleteWebsite(id: string): Promise<unknown> {
  return readData(api.DELETE('/admin/websites/{id}', { params: { path: { id } } }));
}
