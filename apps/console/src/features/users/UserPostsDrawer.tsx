import type { Schemas } from '@jianlin/api-schema';
import { Alert, Card, Drawer, Flex } from 'antd';
import { type ReactElement, useState } from 'react';

import { RowButton } from '@/components/Buttons';
import { LoadMoreButton } from '@/components/DataTable';
import { EmptyState } from '@/components/EmptyState';
import { PostContentView } from '@/components/PostContentView';
import { QueryState } from '@/components/QueryState';
import { type Tone, ToneTag } from '@/components/Tone';
import { POST_KIND_LABELS } from '@/constants/labels';
import { RemovalDialog } from '@/features/moderation/EnforcementDialogs';
import { removePost } from '@/features/moderation/queries';
import { formatDateTime } from '@/utils/time';

import { useUserPostsQuery } from './queries';

const STATUS_TAGS: Record<Schemas['PostStatus'], { label: string; tone: Tone }> = {
  pending: { label: '审核中', tone: 'warning' },
  published: { label: '已发布', tone: 'primary' },
  rejected: { label: '未通过', tone: 'danger' },
  expired: { label: '已过期', tone: 'neutral' },
};

/** Approval applies these to a shop or an account, so there is no post to take down. */
const APPLIED_KINDS: Schemas['PostKind'][] = ['shop_claim', 'shop_onboarding', 'shop_edit', 'nickname'];

export function UserPostsDrawer({
  user,
  onClose,
}: {
  user: Schemas['UserRecord'];
  onClose: () => void;
}): ReactElement {
  const postsQuery = useUserPostsQuery(user.id);
  return (
    <Drawer
      open
      title={`${user.nickname}的发布记录`}
      size={720}
      onClose={onClose}
      styles={{ body: { background: 'var(--ant-color-bg-layout)' } }}
    >
      <Flex vertical gap={12}>
        <QueryState query={postsQuery}>
          {(posts) =>
            posts.length === 0 ? (
              <EmptyState title="没有发布记录" hint="已删除的内容不会留在这里" />
            ) : (
              posts.map((post) => <UserPost key={post.state.id} post={post} />)
            )
          }
        </QueryState>
        <LoadMoreButton query={postsQuery} />
      </Flex>
    </Drawer>
  );
}

function UserPost({ post: { state, content } }: { post: Schemas['ModeratedPost'] }): ReactElement {
  const [isRemoving, setIsRemoving] = useState(false);
  const statusTag = STATUS_TAGS[state.status];
  return (
    <Card>
      <Flex vertical gap={12}>
        <Flex gap={8} align="center">
          <ToneTag>{POST_KIND_LABELS[state.kind]}</ToneTag>
          <ToneTag tone={statusTag.tone}>{statusTag.label}</ToneTag>
          <span className="caption" style={{ flex: 1 }}>
            {formatDateTime(state.submittedAt)}
          </span>
          {state.status === 'published' && !APPLIED_KINDS.includes(state.kind) && (
            <RowButton danger onClick={() => setIsRemoving(true)}>
              下架
            </RowButton>
          )}
        </Flex>
        {state.rejectionReason && <Alert type="error" title={`原因：${state.rejectionReason}`} />}
        <PostContentView content={content} />
      </Flex>
      {isRemoving && (
        <RemovalDialog
          onSubmit={(reason) => removePost(state, reason)}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </Card>
  );
}
