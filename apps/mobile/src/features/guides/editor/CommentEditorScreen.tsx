import type { Schemas } from '@jianlin/api-schema';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { z } from 'zod';

import {
  buildTextSchema,
  DetailQueryState,
  PostEditorScreen,
  SignInGate,
  TextField,
  usePostEditor,
} from '@/components';
import { ListCard, Text } from '@/design-system';

import { GUIDE_TYPES } from '../guide-types';
import { useCommentSubmission, useGuideQuery, useOwnCommentQuery } from '../queries';

type Guide = Schemas['Guide'];

const MAX_TEXT_LENGTH = 500;

const commentSchema = z.object({ text: buildTextSchema('内容', 1, MAX_TEXT_LENGTH) });

export function CommentEditorScreen(): ReactElement {
  const { guideId, id } = useLocalSearchParams<{ guideId: string; id?: string }>();
  const guideQuery = useGuideQuery(guideId);
  return (
    <SignInGate screenTitle="写评论" message="登录后就可以评论和回答了">
      <DetailQueryState query={guideQuery}>
        {(guide) =>
          id ? <ExistingCommentEditor guide={guide} commentId={id} /> : <CommentEditor guide={guide} />
        }
      </DetailQueryState>
    </SignInGate>
  );
}

function ExistingCommentEditor({ guide, commentId }: { guide: Guide; commentId: string }): ReactElement {
  const query = useOwnCommentQuery(commentId);
  return (
    <DetailQueryState query={query}>
      {(comment) => <CommentEditor guide={guide} comment={comment} />}
    </DetailQueryState>
  );
}

function CommentEditor({ guide, comment }: { guide: Guide; comment?: Schemas['Comment'] }): ReactElement {
  const submitComment = useCommentSubmission();
  const editor = usePostEditor({
    draftKey: `comment:${guide.id}`,
    post: comment?.state,
    schema: commentSchema,
    defaultValues: { text: comment?.text ?? '' },
    submit: (id, { text }) => submitComment(id, { guideId: guide.id, text }),
  });
  const { commentNoun } = GUIDE_TYPES[guide.type];

  return (
    <PostEditorScreen editor={editor} title={`${comment ? '修改' : '写'}${commentNoun}`}>
      <View className="gap-1 px-1">
        <Text variant="heading" numberOfLines={2}>
          {guide.title}
        </Text>
        <Text variant="caption" color="foreground-muted" numberOfLines={2}>
          {guide.body.replace(/\s+/g, ' ')}
        </Text>
      </View>
      <ListCard>
        <TextField
          multiline
          autoFocus
          control={editor.form.control}
          name="text"
          label={`${commentNoun}内容`}
          variant="plain"
          placeholder="说说你的经历或建议，友善一点"
          maxCharacterCount={MAX_TEXT_LENGTH}
        />
      </ListCard>
    </PostEditorScreen>
  );
}
