import { QueryClient } from '@tanstack/react-query';

import { DAY_MS, MINUTE_MS } from '@/utils/time';

import { ApiError } from './api-error';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Never written to the phone. Required when the key holds map bounds or text being typed. */
      isTransient?: boolean;
      /** The same for every viewer, so it survives sign-out, and the last to be dropped from the phone. */
      isReferenceData?: boolean;
    };
  }
}

export const CACHE_LIFETIME_MS = 14 * DAY_MS;

/** Options for a query that is neither persisted nor kept in memory for long. */
export const TRANSIENT_QUERY_OPTIONS = { meta: { isTransient: true }, gcTime: MINUTE_MS };

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // networkMode: only a request shows whether the API is reachable, so none is held back.
      queries: {
        networkMode: 'always',
        staleTime: MINUTE_MS / 2,
        gcTime: CACHE_LIFETIME_MS,
        retry: (failureCount, error) => failureCount < 1 && error instanceof ApiError && error.status >= 500,
      },
      mutations: { networkMode: 'always' },
    },
  });
}
