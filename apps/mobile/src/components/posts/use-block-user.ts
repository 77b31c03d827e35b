import type { Schemas } from '@jianlin/api-schema';
import { type Query, useQueryClient } from '@tanstack/react-query';

import { confirmAction, showToast } from '@/design-system';
import { getErrorMessage } from '@/services/error-messages';
import { useApiClient } from '@/services/services-context';
import { dependsOnViewer } from '@/services/session';
import { removeVisitsByAuthor } from '@/store/history.store';

/** Returns the function that asks for confirmation and then blocks a user. */
export function useBlockUser(): (user: Schemas['PostAuthor'], onBlocked?: () => void) => Promise<void> {
  const api = useApiClient();
  const queryClient = useQueryClient();

  return async ({ id, nickname }, onBlocked) => {
    const isConfirmed = await confirmAction({
      title: `屏蔽“${nickname}”？`,
      message: '你将不再看到对方发布的任何内容，对方不会知道。可随时在“屏蔽管理”中解除。',
      confirmLabel: '确认屏蔽',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      await api.PUT('/me/blocks/{id}', { params: { path: { id } } });
    } catch (error) {
      return showToast(getErrorMessage(error));
    }
    removeVisitsByAuthor(id);
    onBlocked?.();
    showToast('已屏蔽');
    // Invalidation would keep the user's posts in the cached lists, which stay readable offline.
    void queryClient.resetQueries({
      predicate: (query) => dependsOnViewer(query) && !isDirectoryQuery(query),
    });
    void queryClient.invalidateQueries({ predicate: isDirectoryQuery });
  };
}

/** Merchants and attractions hold ratings but no posts. Keeping their data keeps their screens' scroll position. */
function isDirectoryQuery({ queryKey: [domain] }: Query): boolean {
  return domain === 'merchants' || domain === 'attractions';
}
