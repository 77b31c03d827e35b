import type { Schemas } from '@jianlin/api-schema';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  Avatar,
  PostStatusTag,
  QueryState,
  ScrollContent,
  SignInGate,
  TextCardSkeletons,
} from '@/components';
import {
  Card,
  confirmAction,
  Icon,
  ListCard,
  ListRow,
  Notice,
  Screen,
  showToast,
  Text,
} from '@/design-system';
import { useAccountQuery } from '@/services/account';
import { useNowMs } from '@/store/clock.store';
import { formatDate } from '@/utils/time';

import { maskEmail, maskPhone } from './masking';
import { useNicknameChangeQuery, useSignOut } from './queries';

export function AccountScreen(): ReactElement {
  const query = useAccountQuery();
  const signOut = useSignOut();

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: '退出登录？',
      message: '这部手机上的足迹和未提交的草稿会被清除，收藏和已发布的内容不受影响。',
      confirmLabel: '确认退出',
    });
    if (!isConfirmed) return;
    signOut();
    router.dismissTo('/profile');
    showToast('已退出登录');
  }

  return (
    <Screen title="账号与绑定">
      <SignInGate message="登录后可以管理手机号、邮箱和密码">
        <ScrollContent onRefresh={query.refetch}>
          <QueryState query={query} skeleton={<TextCardSkeletons count={2} />}>
            {(account) => <AccountDetails account={account} />}
          </QueryState>
          <ListCard>
            <ListRow icon="log-out-outline" title="退出登录" onPress={confirmSignOut} />
            <ListRow
              icon="trash-outline"
              title="删除账号"
              isDestructive
              onPress={() => router.navigate('/account/delete')}
            />
          </ListCard>
        </ScrollContent>
      </SignInGate>
    </Screen>
  );
}

function AccountDetails({ account }: { account: Schemas['Account'] }): ReactElement {
  const nowMs = useNowMs();
  const nicknameChange = useNicknameChangeQuery().data?.change;
  const { nickname, phone, email } = account;

  return (
    <>
      <Card onPress={() => router.navigate('/account/nickname')} className="flex-row items-center gap-3">
        <Avatar nickname={nickname} size={52} />
        <View className="flex-1">
          <Text variant="heading" numberOfLines={1}>
            {nickname}
          </Text>
          <Text
            variant="caption"
            color="foreground-muted"
          >{`${formatDate(account.createdAt, nowMs)}加入`}</Text>
        </View>
        {nicknameChange ? (
          <PostStatusTag status={nicknameChange.state.status} />
        ) : (
          <Text variant="caption" color="foreground-muted">
            改昵称
          </Text>
        )}
        <Icon name="chevron-forward" size={16} color="foreground-muted" />
      </Card>
      <ListCard>
        <ListRow
          icon="call-outline"
          title="手机号"
          value={phone ? maskPhone(phone) : '去绑定'}
          onPress={() => router.navigate('/account/phone')}
        />
        <ListRow
          icon="mail-outline"
          title="邮箱"
          value={email ? maskEmail(email) : '去绑定'}
          onPress={() => router.navigate('/account/email')}
        />
        <ListRow
          icon="key-outline"
          title="登录密码"
          value={email ? '修改' : '绑定邮箱时设置'}
          onPress={() => router.navigate(email ? '/account/password' : '/account/email')}
        />
      </ListCard>
      {!email && <Notice>建议再绑定一个邮箱，换卡或回国后收不到短信也能登录。</Notice>}
    </>
  );
}
