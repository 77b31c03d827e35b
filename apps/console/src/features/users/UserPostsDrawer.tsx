import type { Schemas } from '@jianlin/api-schema';
import { Drawer, Flex } from 'antd';
import type { ReactElement } from 'react';

import { LoadMoreButton } from '@/components/DataTable';
import { EmptyState } from '@/components/EmptyState';
import { QueryState } from '@/components/QueryState';
import { PostCard } from '@/features/moderation/PostCard';

import { useUserPostsQuery } from './queries';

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
              posts.map((post) => <PostCard key={post.state.id} post={post} />)
            )
          }
        </QueryState>
        <LoadMoreButton query={postsQuery} />
      </Flex>
    </Drawer>
  );
}
