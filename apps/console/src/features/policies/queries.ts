import type { Schemas } from '@jianlin/api-schema';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api, readData } from '@/services/api-client';

export function usePolicyQuery(): UseQueryResult<Schemas['Policy']> {
  return useQuery({ queryKey: ['policy'], queryFn: () => readData(api.GET('/policy')) });
}

export function publishPolicy(body: Schemas['PolicyPublication']): Promise<unknown> {
  return readData(api.POST('/admin/policy-versions', { body }));
}
