import type { Schemas } from '@jianlin/api-schema';
import handshakeArt from '@lobehub/fluent-emoji-3d/assets/1f91d.webp';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar, PagedList, SignInGate, StateView } from '@/components';
import { Button, Card, Notice, Screen, Skeleton, Text } from '@/design-system';
import { useNowMs } from '@/store/clock.store';
import { formatDate } from '@/utils/time';

import { useBlockedUsersQuery, useUnblockMutation } from './queries';

export function BlocksScreen(): ReactElement {
  return (
    <SignInGate message="登录后可以管理你屏蔽的人" screenTitle="屏蔽管理">
      <Screen title="屏蔽管理">
        <BlockedUserList />
      </Screen>
    </SignInGate>
  );
}

function BlockedUserList(): ReactElement {
  return (
    <PagedList
      query={useBlockedUsersQuery()}
      unit="人"
      header={<Notice className="mb-3">你看不到被屏蔽的人发布的内容，对方不会知道。</Notice>}
      renderItem={(user) => <BlockedUserCard user={user} />}
      skeleton={[1, 2, 3].map((key) => (
        <Card key={key} className="flex-row items-center gap-3 py-3">
          <Skeleton className="h-11 w-11 rounded-full" />
          <Skeleton className="h-4 w-2/5" />
        </Card>
      ))}
      empty={
        <StateView
          art={handshakeArt}
          title="没有屏蔽任何人"
          message="不想看到某个人？在对方内容的“更多”里选择屏蔽"
        />
      }
    />
  );
}

function BlockedUserCard({ user }: { user: Schemas['BlockedUser'] }): ReactElement {
  const unblock = useUnblockMutation();
  const nowMs = useNowMs();
  return (
    <Card className="flex-row items-center gap-3 py-3">
      <Avatar nickname={user.nickname} size={44} />
      <View className="flex-1">
        <Text font="medium" numberOfLines={1}>
          {user.nickname}
        </Text>
        <Text variant="caption" color="foreground-muted">{`${formatDate(user.blockedAt, nowMs)}屏蔽`}</Text>
      </View>
      <Button
        size="small"
        variant="secondary"
        label="解除屏蔽"
        aria-label={`解除屏蔽${user.nickname}`}
        isLoading={unblock.isPending && unblock.variables === user.id}
        onPress={() => unblock.mutate(user.id)}
      />
    </Card>
  );
}
