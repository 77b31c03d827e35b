import type { Schemas } from '@jianlin/api-schema';
import { router } from 'expo-router';

import { type SheetAction, showActionSheet } from '@/design-system';

import { getPostRoutes } from './post-kinds';
import { useBlockUser } from './use-block-user';
import { useDeletePost } from './use-delete-post';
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
  router.navigate({ pathname: '/report', params: target });
}

/** Returns the function that opens a post's menu: edit and delete for its author, report and block for others. */
export function usePostMenu(): (options: PostMenuOptions) => void {
  const deletePost = useDeletePost();
  const blockUser = useBlockUser();

  function listOwnActions(state: Schemas['PostState'], onHidden?: () => void): SheetAction[] {
    return [
      { title: '编辑', icon: 'create-outline', onPress: () => router.navigate(getPostRoutes(state).edit) },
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
