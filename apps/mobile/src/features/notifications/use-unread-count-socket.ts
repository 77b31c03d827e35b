import type { Schemas } from '@jianlin/api-schema';
import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { useIntegrations } from '@/integrations';
import { dependsOnViewer } from '@/services/session';
import { useSessionStore } from '@/store/session.store';

import { UNREAD_COUNT_KEY } from './queries';
import { subscribeToUnreadCount } from './unread-count-socket';

/** Updates the unread count while a member has the app in the foreground. Mount it once. */
export function useUnreadCountSocket(): void {
  const integrations = useIntegrations();
  const queryClient = useQueryClient();
  const token = useSessionStore((session) => session.token);
  const isInForeground = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());

  useEffect(() => {
    if (!token || !isInForeground) return;
    return subscribeToUnreadCount(integrations, token, {
      onCount(unread) {
        const previous = queryClient.getQueryData<Schemas['UnreadNotifications']>(UNREAD_COUNT_KEY);
        queryClient.setQueryData(UNREAD_COUNT_KEY, unread);
        // A new result can change any screen: a status, a rating, a shop or the nickname.
        if (previous && unread.unreadCount > previous.unreadCount) {
          void queryClient.invalidateQueries({ predicate: dependsOnViewer });
        }
      },
      // The request's 401 signs the member out, as on any other call.
      onSessionInvalid: () => void queryClient.refetchQueries({ queryKey: UNREAD_COUNT_KEY }),
    });
  }, [integrations, queryClient, token, isInForeground]);
}
