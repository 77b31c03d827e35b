import type { Schemas } from '@jianlin/api-schema';
import { Flex } from 'antd';
import type { ReactElement } from 'react';
import { Link } from 'react-router';

import { formatDate } from '@/utils/time';

import { TitleCell } from './DataTable';
import { ToneAvatar, ToneTag } from './Tone';

interface UserProps {
  user: Schemas['UserRecord'];
}

export function UserIdentity({ user }: UserProps): ReactElement {
  const picture = (
    <ToneAvatar tone="warning" size={40}>
      {[...user.nickname][0]}
    </ToneAvatar>
  );
  return <TitleCell title={user.nickname} detail={`${formatDate(user.createdAt)}注册`} picture={picture} />;
}

export function UserRecordTags({ user }: UserProps): ReactElement {
  return (
    <Flex gap={6} wrap>
      <ToneTag>已发布 {user.publishedPostCount}</ToneTag>
      <ToneTag tone={user.rejectionCount > 0 ? 'warning' : 'neutral'}>未通过 {user.rejectionCount}</ToneTag>
      <ToneTag tone={user.reportCount > 0 ? 'danger' : 'neutral'}>被举报 {user.reportCount}</ToneTag>
    </Flex>
  );
}

/** The record of a post's author. */
export function UserRecordView({ user }: UserProps): ReactElement {
  return (
    <Flex className="inset-panel" align="center" gap={16} wrap>
      <UserIdentity user={user} />
      <UserRecordTags user={user} />
      {user.suspendedAt && <ToneTag tone="danger">已封禁</ToneTag>}
      <Link to={`/users?query=${user.id}`} style={{ marginLeft: 'auto' }}>
        查看用户
      </Link>
    </Flex>
  );
}
