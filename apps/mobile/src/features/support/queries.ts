import type { Schemas } from '@jianlin/api-schema';
import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { readData } from '@/services/api-client';
import { useApiClient } from '@/services/services-context';

export function useSupportChannelsQuery(): UseQueryResult<Schemas['SupportChannel'][]> {
  const api = useApiClient();
  return useQuery({
    queryKey: ['support', 'channels'],
    queryFn: async ({ signal }) => (await readData(api.GET('/support-channels', { signal }))).items,
    meta: { isReferenceData: true },
  });
}

/** `id` is the same on every retry, so the feedback is stored once. */
export function useFeedbackMutation(
  id: string,
): UseMutationResult<unknown, Error, Schemas['FeedbackSubmission']> {
  const api = useApiClient();
  return useMutation({ mutationFn: (body) => api.PUT('/feedback/{id}', { params: { path: { id } }, body }) });
}
