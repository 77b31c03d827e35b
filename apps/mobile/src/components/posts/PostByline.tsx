import type { Schemas } from '@jianlin/api-schema';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, Tag, Text, Touchable } from '@/design-system';
import { useAccount } from '@/services/account';
import { useRelativeTime } from '@/store/clock.store';

import { Avatar } from '../Avatar';
import { POST_KINDS } from './post-kinds';
import { PostStatusTag } from './PostStatus';
import { usePostMenu } from './use-post-menu';

interface PostBylineProps {
  author: Schemas['PostAuthor'];
  state: Schemas['PostState'];
  /** The author's part in the thread, such as 楼主. */
  roleLabel?: string;
}

/** The first row of a review or a comment: its author, its age, its status until published, and its menu. */
export function PostByline({ author, state, roleLabel }: PostBylineProps): ReactElement {
  const showPostMenu = usePostMenu();
  const age = useRelativeTime(state.submittedAt);
  const isOwn = useAccount()?.id === author.id;
  const tagLabel = isOwn ? '我' : roleLabel;
  const title = `${author.nickname}的${POST_KINDS[state.kind].label}`;

  return (
    <View className="flex-row items-center gap-2.5">
      <Avatar nickname={author.nickname} />
      <View className="flex-1">
        <View className="flex-row items-center gap-1.5">
          <Text font="medium" numberOfLines={1} className="shrink">
            {author.nickname}
          </Text>
          {tagLabel ? <Tag tone="primary" label={tagLabel} /> : null}
        </View>
        <Text variant="micro" color="foreground-muted">
          {age}
        </Text>
      </View>
      {state.status !== 'published' && <PostStatusTag status={state.status} />}
      <Touchable
        aria-label={`更多操作：${title}`}
        onPress={() => showPostMenu({ id: state.id, title, author, ownState: isOwn ? state : undefined })}
        className="-mx-3 h-11 w-11 items-center justify-center"
      >
        <Icon name="ellipsis-horizontal" size={18} color="foreground-muted" />
      </Touchable>
    </View>
  );
}
