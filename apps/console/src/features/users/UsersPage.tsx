import type { Schemas } from '@jianlin/api-schema';
import { Flex } from 'antd';
import { type ReactElement, useState } from 'react';

import { ConfirmButton, RowButton } from '@/components/Buttons';
import { PagedTable } from '@/components/DataTable';
import { QueryFilter, StatusFilter } from '@/components/Filters';
import { PageLayout } from '@/components/PageLayout';
import { ToneTag } from '@/components/Tone';
import { useFilter } from '@/components/use-filter';
import { UserIdentity, UserRecordTags } from '@/components/UserRecordView';
import { SuspensionDialog } from '@/features/moderation/EnforcementDialogs';

import { restoreUser, suspendUser, useUsersQuery } from './queries';
import { UserPostsDrawer } from './UserPostsDrawer';

type UserRecord = Schemas['UserRecord'];

export function UsersPage(): ReactElement {
  const [query] = useFilter('query');
  const [status] = useFilter('status');
  const usersQuery = useUsersQuery({ query, suspended: status === 'suspended' || undefined });
  const [viewedUser, setViewedUser] = useState<UserRecord>();
  const [userToSuspend, setUserToSuspend] = useState<UserRecord>();

  function renderActions(user: UserRecord): ReactElement {
    return (
      <>
        <RowButton onClick={() => setViewedUser(user)}>发布记录</RowButton>
        {user.suspendedAt && (
          <ConfirmButton
            label="解封"
            question={`解封“${user.nickname}”？`}
            consequence="其已发布的内容会重新显示。"
            onConfirm={() => restoreUser(user.id)}
          />
        )}
        {!user.suspendedAt && !user.isModerator && (
          <RowButton danger onClick={() => setUserToSuspend(user)}>
            封禁
          </RowButton>
        )}
      </>
    );
  }

  return (
    <PageLayout title="用户" description="查看发布记录，封禁或解封账号">
      <Flex gap={12} wrap>
        <QueryFilter placeholder="昵称、手机号或邮箱" />
        <StatusFilter defaultLabel="全部" labels={{ suspended: '已封禁' }} />
      </Flex>
      <PagedTable
        query={usersQuery}
        empty={{ title: '没有找到用户', hint: '换个关键词或筛选条件试试' }}
        columns={[
          { title: '用户', render: (_, user) => <UserIdentity user={user} /> },
          {
            title: '登录方式',
            className: 'user-text',
            render: (_, { phone, email }) => [phone, email].filter(Boolean).join('\n'),
          },
          { title: '记录', render: (_, user) => <UserRecordTags user={user} /> },
          { title: '状态', width: 190, render: (_, user) => <UserStatus user={user} /> },
          { title: '操作', width: 170, render: (_, user) => renderActions(user) },
        ]}
      />
      {viewedUser && <UserPostsDrawer user={viewedUser} onClose={() => setViewedUser(undefined)} />}
      {userToSuspend && (
        <SuspensionDialog
          nickname={userToSuspend.nickname}
          onSubmit={(reason) => suspendUser(userToSuspend.id, reason)}
          onClose={() => setUserToSuspend(undefined)}
        />
      )}
    </PageLayout>
  );
}

function UserStatus({ user }: { user: UserRecord }): ReactElement {
  if (user.suspendedAt) {
    return (
      <>
        <ToneTag tone="danger">已封禁</ToneTag>
        <p className="caption user-text">{user.suspensionReason}</p>
      </>
    );
  }
  return user.isModerator ? <ToneTag tone="info">工作人员</ToneTag> : <ToneTag tone="primary">正常</ToneTag>;
}
