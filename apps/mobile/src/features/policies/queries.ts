import type { Schemas } from '@jianlin/api-schema';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { showToast } from '@/design-system';
import { ACCOUNT_QUERY_KEY } from '@/services/account';
import { readData } from '@/services/api-client';
import { getErrorMessage } from '@/services/error-messages';
import { useApiClient } from '@/services/services-context';

const POLICY_QUERY_KEY = ['policy'];

/** Refetched whenever it is shown, so that nobody agrees to a cached version. */
export function usePolicyQuery(): UseQueryResult<Schemas['Policy']> {
  const api = useApiClient();
  return useQuery({
    queryKey: POLICY_QUERY_KEY,
    queryFn: ({ signal }) => readData(api.GET('/policy', { signal })),
    staleTime: 0,
    meta: { isReferenceData: true },
  });
}

/** Its variable is the version that the member read. */
export function usePolicyAcceptanceMutation(): UseMutationResult<unknown, Error, number> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (version) => api.PUT('/me/policy-acceptance', { body: { version } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY }),
    onError(error) {
      showToast(getErrorMessage(error));
      void queryClient.invalidateQueries({ queryKey: POLICY_QUERY_KEY });
    },
  });
}
