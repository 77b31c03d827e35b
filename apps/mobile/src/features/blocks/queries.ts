import type { Schemas } from '@jianlin/api-schema';
import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { showToast } from '@/design-system';
import { getErrorMessage } from '@/services/error-messages';
import { type PagedQuery, usePagedQuery } from '@/services/paged-query';
import { useApiClient } from '@/services/services-context';
import { dependsOnViewer } from '@/services/session';

export function useBlockedUsersQuery(): PagedQuery<Schemas['BlockedUserPage']> {
  const api = useApiClient();
  return usePagedQuery({
    queryKey: ['blocked-users'],
    fetchPage: (cursor, signal) => api.GET('/me/blocks', { params: { query: { cursor } }, signal }),
  });
}

export function useUnblockMutation(): UseMutationResult<unknown, Error, string> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id) => api.DELETE('/me/blocks/{id}', { params: { path: { id } } }),
    onSuccess() {
      showToast('已解除屏蔽');
      return queryClient.invalidateQueries({ predicate: dependsOnViewer });
    },
    onError: (error) => showToast(getErrorMessage(error)),
  });
}
