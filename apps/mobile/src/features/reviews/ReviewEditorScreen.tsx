import type { Schemas } from '@jianlin/api-schema';
import type { ReactElement } from 'react';

import {
  DetailQueryState,
  ImagesField,
  POST_KINDS,
  PostEditorScreen,
  SignInGate,
  StateView,
  TextField,
  usePostEditor,
} from '@/components';
import { Card, closeScreen, ListCard, Screen, Text } from '@/design-system';

import { useReviewSubmission, useReviewSummaryQuery } from './queries';
import { buildReviewValues, MAX_IMAGE_COUNT, MAX_TEXT_LENGTH, reviewSchema } from './review-form';
import { type ReviewTarget, useRouteTarget } from './review-target';
import { StarsField } from './StarsField';

const PLACEHOLDERS: Record<ReviewTarget['targetType'], string> = {
  merchant: '服务、环境、价格怎么样？写下真实的体验，至少 4 个字',
  attraction: '值不值得去、几点去最好、要带什么？至少 4 个字',
};

export function ReviewEditorScreen(): ReactElement {
  const target = useRouteTarget();
  const query = useReviewSummaryQuery(target);
  return (
    <SignInGate screenTitle="写评价" message="登录后就可以写评价了">
      <DetailQueryState query={query}>
        {(summary) =>
          summary.isOwnShop ? (
            <OwnShopNotice />
          ) : (
            <ReviewEditor key={summary.ownReview?.id} target={target} summary={summary} />
          )
        }
      </DetailQueryState>
    </SignInGate>
  );
}

function OwnShopNotice(): ReactElement {
  return (
    <Screen title="写评价">
      <StateView
        art={POST_KINDS.merchant_review.art}
        title="不能评价自己的店铺"
        message="把评价留给顾客吧"
        action={{ label: '知道了', onPress: closeScreen }}
      />
    </Screen>
  );
}

function ReviewEditor({
  target,
  summary,
}: {
  target: ReviewTarget;
  summary: Schemas['ReviewSummary'];
}): ReactElement {
  const submitReview = useReviewSubmission();
  const editor = usePostEditor({
    draftKey: `review:${target.targetId}`,
    post: summary.ownReview?.state,
    schema: reviewSchema,
    defaultValues: buildReviewValues(summary.ownReview),
    submit: (id, { images, ...values }) => submitReview(id, { ...target, ...values, imageIds: images }),
  });
  const { control } = editor.form;

  return (
    <PostEditorScreen editor={editor} title={summary.ownReview ? '修改评价' : '写评价'}>
      <Card className="gap-1 pb-3">
        <Text variant="heading" numberOfLines={2}>
          {summary.targetName}
        </Text>
        <Text variant="caption" color="foreground-muted">
          总体感受怎么样？
        </Text>
        <StarsField control={control} name="stars" label="评分" />
      </Card>
      <ListCard>
        <TextField
          multiline
          control={control}
          name="text"
          label="评价内容"
          variant="plain"
          placeholder={PLACEHOLDERS[target.targetType]}
          maxCharacterCount={MAX_TEXT_LENGTH}
        />
      </ListCard>
      <ImagesField control={control} name="images" label="照片" maxCount={MAX_IMAGE_COUNT} />
    </PostEditorScreen>
  );
}
