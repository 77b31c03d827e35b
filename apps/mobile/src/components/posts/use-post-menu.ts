import type { Schemas } from '@jianlin/api-schema';
import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';

import { confirmAction, type SheetAction, showActionSheet, showToast } from '@/design-system';
import { isNotFound } from '@/services/api-error';
import { getErrorMessage } from '@/services/error-messages';
import { useApiClient } from '@/services/services-context';
import { dependsOnViewer } from '@/services/session';
import { deleteDraft } from '@/store/drafts.store';
import { removeVisit, removeVisitsByAuthor } from '@/store/history.store';

import { getPostRoutes, POST_KINDS } from './post-kinds';
import { requireSignIn } from '../sign-in/require-sign-in';

export type ReportTarget = {
  targetType: Schemas['ReportTargetType'];
  targetId: string;
  /** Tells the user what they are reporting. */
  title: string;
};

interface PostMenuOptions {
  id: string;
  title: string;
  /** Absent for editorial content. */
  author?: Schemas['PostAuthor'];
  /** Given only when the viewer wrote the post. */
  ownState?: Schemas['PostState'];
  /** Runs after the post is deleted or its author blocked. A detail screen closes itself here. */
  onHidden?: () => void;
}

export function openReport(target: ReportTarget): void {
  router.push({ pathname: '/report', params: target });
}

/** Returns the function that opens a post's menu: edit and delete for its author, report and block for others. */
export function usePostMenu(): (options: PostMenuOptions) => void {
  const deletePost = useDeletePost();
  const blockUser = useBlockUser();

  function listOwnActions(state: Schemas['PostState'], onHidden?: () => void): SheetAction[] {
    return [
      { title: '编辑', icon: 'create-outline', onPress: () => router.push(getPostRoutes(state).edit) },
      {
        title: '删除',
        icon: 'trash-outline',
        isDestructive: true,
        onPress: () => deletePost(state, onHidden),
      },
    ];
  }

  function listAuthorActions(author: Schemas['PostAuthor'], onHidden?: () => void): SheetAction[] {
    const target: ReportTarget = { targetType: 'user', targetId: author.id, title: author.nickname };
    return [
      { title: '举报发布者', icon: 'person-outline', onPress: () => openReport(target) },
      {
        title: '屏蔽发布者',
        icon: 'ban-outline',
        isDestructive: true,
        onPress: () => requireSignIn(() => blockUser(author, onHidden)),
      },
    ];
  }

  return ({ id, title, author, ownState, onHidden }) => {
    if (ownState) return showActionSheet('更多操作', listOwnActions(ownState, onHidden));
    showActionSheet('更多操作', [
      {
        title: '举报内容',
        icon: 'flag-outline',
        onPress: () => openReport({ targetType: 'post', targetId: id, title }),
      },
      ...(author ? listAuthorActions(author, onHidden) : []),
    ]);
  };
}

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

function useBlockUser(): (user: Schemas['PostAuthor'], onBlocked?: () => void) => Promise<void> {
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
    await queryClient.resetQueries({ predicate: dependsOnViewer });
  };
}
