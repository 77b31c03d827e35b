import type { Schemas } from '@jianlin/api-schema';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Avatar, requireSignIn, openMemberRoute } from '@/components';
import { Icon, LightStatusBar, Text, Touchable } from '@/design-system';
import { maskIdentifier } from '@/features/account';
import { UnreadBadge, useUnreadCount } from '@/features/notifications';
import { useAccount } from '@/services/account';
import { useIsSignedIn } from '@/store/session.store';

const AVATAR_SIZE = 56;

export function ProfileHeader(): ReactElement {
  const { top } = useSafeAreaInsets();
  const isSignedIn = useIsSignedIn();
  const account = useAccount();
  const { title, subtitle } = describeViewer(isSignedIn, account);

  return (
    <View className="flex-row items-center gap-2 pb-4 pl-5 pr-3" style={{ paddingTop: top + 16 }}>
      <LightStatusBar />
      <Touchable
        onPress={() => (isSignedIn ? router.navigate('/account') : requireSignIn())}
        className="flex-1 flex-row items-center gap-3"
      >
        <View className="rounded-full border-2 border-white/80">
          {account ? (
            <Avatar nickname={account.nickname} size={AVATAR_SIZE} />
          ) : (
            <View
              className="items-center justify-center rounded-full bg-white/20"
              style={{ width: AVATAR_SIZE, height: AVATAR_SIZE }}
            >
              <Icon name="person" size={28} color="on-image" />
            </View>
          )}
        </View>
        <View className="flex-1">
          <Text variant="title" color="on-image" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="caption" color="on-image" numberOfLines={1}>
            {subtitle}
          </Text>
        </View>
      </Touchable>
      <NotificationBell />
    </View>
  );
}

function describeViewer(
  isSignedIn: boolean,
  account: Schemas['Account'] | undefined,
): { title: string; subtitle: string } {
  if (account) return { title: account.nickname, subtitle: maskIdentifier(account) };
  return isSignedIn
    ? { title: '我的账号', subtitle: '已登录' }
    : { title: '登录 / 注册', subtitle: '同步收藏，发布信息' };
}

function NotificationBell(): ReactElement {
  const unreadCount = useUnreadCount();
  return (
    <Touchable
      aria-label={unreadCount > 0 ? `通知，${unreadCount} 条未读` : '通知'}
      onPress={() => openMemberRoute('/notifications')}
      className="h-11 w-11 items-center justify-center"
    >
      <Icon name="notifications-outline" size={23} color="on-image" />
      <UnreadBadge />
    </Touchable>
  );
}
