import type { Schemas } from '@jianlin/api-schema';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useIsSignedIn } from '@/store/session.store';

import { readData } from './api-client';
import { useApiClient } from './services-context';

export const ACCOUNT_QUERY_KEY = ['account', 'profile'];

/** Stays idle for a visitor. */
export function useAccountQuery(): UseQueryResult<Schemas['Account']> {
  const api = useApiClient();
  return useQuery({
    queryKey: ACCOUNT_QUERY_KEY,
    queryFn: ({ signal }) => readData(api.GET('/me/account', { signal })),
    enabled: useIsSignedIn(),
  });
}

/** The signed-in account. Undefined for a visitor, and until it has loaded. */
export function useAccount(): Schemas['Account'] | undefined {
  const { data } = useAccountQuery();
  return useIsSignedIn() ? data : undefined;
}
