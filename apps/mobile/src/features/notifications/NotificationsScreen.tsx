import type { Schemas } from '@jianlin/api-schema';
import bellArt from '@lobehub/fluent-emoji-3d/assets/1f514.webp';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { getPostRoutes, PagedList, SignInGate, StateView, TextCardSkeletons } from '@/components';
import { Screen, showToast, TextButton } from '@/design-system';
import { getErrorMessage } from '@/services/error-messages';

import { NotificationCard } from './NotificationCard';
import { useMarkReadMutation, useNotificationListQuery, useUnreadCount } from './queries';

export function NotificationsScreen(): ReactElement {
  return (
    <SignInGate message="登录后可以查看审核结果" screenTitle="通知">
      <Screen title="通知" headerRight={<MarkAllReadButton />}>
        <NotificationList />
      </Screen>
    </SignInGate>
  );
}

function MarkAllReadButton(): ReactElement | null {
  const markRead = useMarkReadMutation();
  if (useUnreadCount() === 0) return null;
  return (
    <TextButton
      label="全部已读"
      color="primary"
      className="pr-1"
      disabled={markRead.isPending}
      onPress={() => markRead.mutate({}, { onError: (error) => showToast(getErrorMessage(error)) })}
    />
  );
}

function NotificationList(): ReactElement {
  const query = useNotificationListQuery();
  const markRead = useMarkReadMutation();

  function renderNotification(notification: Schemas['Notification']): ReactElement {
    const needsEdit = notification.result !== 'approved' && notification.post.status === 'rejected';
    const routes = getPostRoutes(notification.post);
    return (
      <NotificationCard
        notification={notification}
        actionLabel={needsEdit ? '去修改' : '去看看'}
        onPress={() => {
          if (!notification.isRead) markRead.mutate({ ids: [notification.id] });
          router.navigate(needsEdit ? routes.edit : routes.view);
        }}
      />
    );
  }

  return (
    <PagedList
      query={query}
      renderItem={renderNotification}
      skeleton={<TextCardSkeletons count={4} />}
      empty={
        <StateView
          art={bellArt}
          title="还没有通知"
          message="你发布的内容审核完，结果会出现在这里"
          action={{ label: '看看我的发布', onPress: () => router.navigate('/my-posts') }}
        />
      }
    />
  );
}
