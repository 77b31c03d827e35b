import type { Schemas } from '@jianlin/api-schema';
import { useQueryClient } from '@tanstack/react-query';

import { confirmAction, showToast } from '@/design-system';
import { isNotFound } from '@/services/api-error';
import { getErrorMessage } from '@/services/error-messages';
import { useApiClient } from '@/services/services-context';
import { dependsOnViewer } from '@/services/session';
import { deleteDraft } from '@/store/drafts.store';
import { removeVisit } from '@/store/history.store';

import { POST_KINDS } from './post-kinds';

/** Returns the function that asks for confirmation and then deletes one of the member's posts. */
export function useDeletePost(): (state: Schemas['PostState'], onDeleted?: () => void) => Promise<void> {
  const api = useApiClient();
  const queryClient = useQueryClient();

  return async ({ id, kind }, onDeleted) => {
    const isConfirmed = await confirmAction({
      title: `删除这条${POST_KINDS[kind].label}？`,
      message: '删除后无法恢复。',
      confirmLabel: '确认删除',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      await api.DELETE('/me/posts/{id}', { params: { path: { id } } });
    } catch (error) {
      // A post that another device has deleted counts as deleted.
      if (!isNotFound(error)) return showToast(getErrorMessage(error));
    }
    deleteDraft(id);
    removeVisit(id);
    onDeleted?.();
    showToast('已删除');
    await queryClient.invalidateQueries({ predicate: dependsOnViewer });
  };
}
