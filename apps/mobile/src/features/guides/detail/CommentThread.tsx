import type { Schemas } from '@jianlin/api-schema';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import {
  PagedList,
  POST_KINDS,
  PostByline,
  PostStatusNotice,
  StateView,
  TextCardSkeletons,
} from '@/components';
import { Card, Text } from '@/design-system';

import { openCommentEditor } from '../editor-routes';
import { GUIDE_TYPES } from '../guide-types';
import { useCommentListQuery } from '../queries';

interface CommentThreadProps extends PropsWithChildren {
  guide: Schemas['Guide'];
  onRefresh: () => void;
}

/** The comments of a published guide, in one scrolling list below `children`. */
export function CommentThread({ guide, onRefresh, children }: CommentThreadProps): ReactElement {
  const query = useCommentListQuery(guide.id);
  const { commentNoun } = GUIDE_TYPES[guide.type];
  return (
    <PagedList
      query={query}
      header={
        <View className="gap-3 pb-3">
          {children}
          <Text role="heading" variant="heading" className="mt-2">
            {guide.commentCount > 0 ? `${commentNoun} ${guide.commentCount}` : commentNoun}
          </Text>
        </View>
      }
      renderItem={({ author, state, text }) => (
        <Card testID="comment" className="gap-1.5 pt-3">
          <PostByline
            author={author}
            state={state}
            roleLabel={author.id === guide.author?.id ? '楼主' : undefined}
          />
          <Text selectable>{text}</Text>
          <PostStatusNotice state={state} />
        </Card>
      )}
      skeleton={<TextCardSkeletons count={2} />}
      empty={
        <StateView
          art={POST_KINDS.comment.art}
          title={`还没有${commentNoun}`}
          message="你的经历也许正好能帮上忙"
          action={{ label: `写第一条${commentNoun}`, onPress: () => openCommentEditor(guide.id) }}
        />
      }
      hasOfflineBanner={false}
      onRefresh={() => {
        onRefresh();
        return query.refetch();
      }}
    />
  );
}
