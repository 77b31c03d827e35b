import type { Schemas } from '@jianlin/api-schema';
import starArt from '@lobehub/fluent-emoji-3d/assets/2b50.webp';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { QuerySnapshot } from '@/components';
import {
  ArtCircle,
  Button,
  Divider,
  SectionCard,
  Skeleton,
  SkeletonGroup,
  Text,
  TextButton,
} from '@/design-system';

import { useReviewListQuery, useReviewSummaryQuery } from './queries';
import { RatingOverview } from './RatingOverview';
import { openReviewEditor, openReviewList, type ReviewTarget } from './review-target';
import { ReviewItem } from './ReviewItem';

const PREVIEW_REVIEW_COUNT = 3;
const PREVIEW_LINE_COUNT = 5;

/** The card on a merchant's or an attraction's detail: the rating, the viewer's own review, and the latest ones. */
export function ReviewSection(target: ReviewTarget): ReactElement {
  const query = useReviewSummaryQuery(target);
  const rating = query.data?.rating;
  return (
    <SectionCard
      title="评价"
      action={
        rating && (
          <TextButton hasChevron label={`全部 ${rating.count} 条`} onPress={() => openReviewList(target)} />
        )
      }
    >
      {query.data ? (
        <SectionContent target={target} summary={query.data} />
      ) : (
        <InlineFallback query={query} />
      )}
    </SectionCard>
  );
}

function SectionContent({
  target,
  summary,
}: {
  target: ReviewTarget;
  summary: Schemas['ReviewSummary'];
}): ReactElement {
  const { rating, starCounts, ownReview, isOwnShop } = summary;
  if (!rating) {
    return ownReview ? (
      <ReviewItem review={ownReview} />
    ) : (
      <NoReviewsRow target={target} isOwnShop={isOwnShop} />
    );
  }
  return (
    <View className="gap-3.5">
      <RatingOverview rating={rating} starCounts={starCounts} />
      {ownReview && <ReviewPreview review={ownReview} />}
      <LatestReviews target={target} excludedId={ownReview?.id} />
      {rating.count > PREVIEW_REVIEW_COUNT && (
        <Button
          variant="neutral"
          label="查看全部评价"
          className="min-h-11"
          onPress={() => openReviewList(target)}
        />
      )}
    </View>
  );
}

function LatestReviews({ target, excludedId }: { target: ReviewTarget; excludedId?: string }): ReactElement {
  const query = useReviewListQuery(target, 'all');
  const firstPage = query.data?.pages[0];
  if (!firstPage) return <InlineFallback query={query} />;

  const reviews = firstPage.items.filter((review) => review.id !== excludedId).slice(0, PREVIEW_REVIEW_COUNT);
  return (
    <>
      {reviews.map((review) => (
        <ReviewPreview key={review.id} review={review} />
      ))}
    </>
  );
}

function ReviewPreview({ review }: { review: Schemas['Review'] }): ReactElement {
  return (
    <View className="gap-2.5">
      <Divider />
      <ReviewItem review={review} maxLineCount={PREVIEW_LINE_COUNT} />
    </View>
  );
}

function NoReviewsRow({ target, isOwnShop }: { target: ReviewTarget; isOwnShop: boolean }): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <ArtCircle source={starArt} tint="amber" size={44} />
      <View className="flex-1">
        <Text font="medium">暂无评价</Text>
        <Text variant="caption" color="foreground-muted">
          {isOwnShop ? '顾客的评价会显示在这里' : '去过？说说感受'}
        </Text>
      </View>
      {!isOwnShop && (
        <Button size="small" variant="secondary" label="写第一条" onPress={() => openReviewEditor(target)} />
      )}
    </View>
  );
}

/** A smaller `QueryFallback`, because the rest of the screen has loaded. */
function InlineFallback({ query }: { query: QuerySnapshot<unknown> }): ReactElement {
  if (query.error) {
    return (
      <TextButton
        icon="refresh"
        color="primary"
        label="评价没能加载，点击重试"
        onPress={() => query.refetch()}
      />
    );
  }
  return (
    <SkeletonGroup>
      <Skeleton className="h-9 w-2/5" />
      <Skeleton className="h-3 w-full" />
      <Skeleton className="h-3 w-3/4" />
    </SkeletonGroup>
  );
}
