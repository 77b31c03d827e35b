import type { Schemas } from '@jianlin/api-schema';
import { useMutation, type UseMutationResult, useQuery, useQueryClient } from '@tanstack/react-query';

import { readData } from '@/services/api-client';
import { type PagedQuery, usePagedQuery } from '@/services/paged-query';
import { useApiClient } from '@/services/services-context';
import { useIsSignedIn } from '@/store/session.store';

export const UNREAD_COUNT_KEY = ['unread-notification-count'];
const NOTIFICATION_LIST_KEY = ['notifications'];

export function useNotificationListQuery(): PagedQuery<Schemas['NotificationPage']> {
  const api = useApiClient();
  return usePagedQuery({
    queryKey: NOTIFICATION_LIST_KEY,
    fetchPage: (cursor, signal) => api.GET('/me/notifications', { params: { query: { cursor } }, signal }),
    staleTime: 0,
  });
}

/** Returns 0 for a visitor. `useUnreadCountSocket` keeps the count current. */
export function useUnreadCount(): number {
  const api = useApiClient();
  const { data } = useQuery({
    queryKey: UNREAD_COUNT_KEY,
    queryFn: ({ signal }) => readData(api.GET('/me/notifications/unread-count', { signal })),
    enabled: useIsSignedIn(),
  });
  return data?.unreadCount ?? 0;
}

/** Marks the notifications in `ids` as read, or all of them without `ids`. */
export function useMarkReadMutation(): UseMutationResult<
  Schemas['UnreadNotifications'],
  Error,
  { ids?: string[] }
> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => readData(api.POST('/me/notifications/read', { body })),
    onSuccess(unread) {
      queryClient.setQueryData(UNREAD_COUNT_KEY, unread);
      return queryClient.invalidateQueries({ queryKey: NOTIFICATION_LIST_KEY });
    },
  });
}
