import type { Schemas } from '@jianlin/api-schema';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { readData } from '@/services/api-client';
import { useApiClient } from '@/services/services-context';

function selectHttpsWebsites({ items }: Schemas['WebsiteList']): Schemas['Website'][] {
  return items.filter((website) => website.url.startsWith('https://'));
}

export function useWebsitesQuery(): UseQueryResult<Schemas['Website'][]> {
  const api = useApiClient();
  return useQuery({
    queryKey: ['websites'],
    queryFn: ({ signal }) => readData(api.GET('/websites', { signal })),
    select: selectHttpsWebsites,
    meta: { isReferenceData: true },
  });
}
