import type { Schemas } from '@jianlin/api-schema';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  getPostRoutes,
  Photo,
  POST_KINDS,
  PostStatusTag,
  RejectionNotice,
  useDeletePost,
} from '@/components';
import { ArtCover, Button, Card, Tag, Text, Touchable } from '@/design-system';
import { useNowMs } from '@/store/clock.store';

import { describeProgress } from './describe-progress';
import { PostSubtitle } from './PostSubtitle';

const EDIT_LABELS: Record<Schemas['PostStatus'], string> = {
  pending: '编辑',
  published: '编辑',
  rejected: '修改后重发',
  expired: '重新发布',
};

interface MyPostCardProps {
  post: Schemas['MyPost'];
  showsKind: boolean;
}

export function MyPostCard({ post, showsKind }: MyPostCardProps): ReactElement {
  const { state, title } = post;
  const nowMs = useNowMs();
  const deletePost = useDeletePost();
  const routes = getPostRoutes(state);

  return (
    <Card role="group" aria-label={title} className="gap-2.5 p-3">
      <Touchable onPress={() => router.navigate(routes.view)} className="flex-row items-center gap-3">
        <Photo
          image={post.cover}
          fallback={<ArtCover source={POST_KINDS[state.kind].art} variantKey={state.parentId ?? state.id} />}
          className="h-14 w-14 rounded-image"
        />
        <View className="flex-1 gap-1">
          <View className="flex-row items-center gap-2">
            <Text variant="heading" numberOfLines={1} className="flex-1">
              {title}
            </Text>
            <PostStatusTag status={state.status} />
          </View>
          <View className="flex-row items-center gap-1.5">
            {showsKind && <Tag label={POST_KINDS[state.kind].label} />}
            <PostSubtitle kind={state.kind} subtitle={post.subtitle} />
          </View>
        </View>
      </Touchable>
      {/* A review or a comment is titled after its parent, so only its text identifies it. */}
      {state.parentId ? (
        <Text color="foreground-secondary" numberOfLines={2}>
          {post.excerpt}
        </Text>
      ) : null}
      <RejectionNotice reason={state.rejectionReason} />
      <View className="flex-row items-center gap-2">
        <Text variant="caption" color="foreground-muted" numberOfLines={1} className="flex-1">
          {describeProgress(state, nowMs)}
        </Text>
        <Button size="small" variant="neutral" label="删除" onPress={() => deletePost(state)} />
        <Button
          size="small"
          variant="secondary"
          label={EDIT_LABELS[state.status]}
          onPress={() => router.navigate(routes.edit)}
        />
      </View>
    </Card>
  );
}
