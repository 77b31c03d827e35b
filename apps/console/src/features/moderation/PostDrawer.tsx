import { Drawer, Flex } from 'antd';
import type { ReactElement } from 'react';

import { QueryState } from '@/components/QueryState';
import { UserRecordView } from '@/components/UserRecordView';

import { PostCard } from './PostCard';
import { usePostQuery } from './queries';

export function PostDrawer({ postId, onClose }: { postId: string; onClose: () => void }): ReactElement {
  const postQuery = usePostQuery(postId);
  return (
    <Drawer open title="这条内容的现状" size={720} onClose={onClose}>
      <QueryState query={postQuery}>
        {(post) => (
          <Flex vertical gap={16}>
            <PostCard post={post} />
            {post.author && <UserRecordView user={post.author} />}
          </Flex>
        )}
      </QueryState>
    </Drawer>
  );
}
