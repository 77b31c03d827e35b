import type { Schemas } from '@jianlin/api-schema';
import starArt from '@lobehub/fluent-emoji-3d/assets/2b50.webp';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { getVisibleData, PagedList, type RefreshHandler, StateView, TextCardSkeletons } from '@/components';
import {
  Card,
  ChipGroup,
  FloatingButton,
  Icon,
  type Option,
  RadioChips,
  Screen,
  Text,
  Touchable,
} from '@/design-system';

import { useReviewListQuery, useReviewSummaryQuery } from './queries';
import { RatingOverview } from './RatingOverview';
import { openReviewEditor, openTargetDetail, useRouteTarget } from './review-target';
import { ReviewItem } from './ReviewItem';

type ReviewFilter = Schemas['ReviewFilter'];
type ReviewSummary = Schemas['ReviewSummary'];

export function ReviewListScreen(): ReactElement {
  const target = useRouteTarget();
  const [filter, setFilter] = useState<ReviewFilter>('all');
  const summaryQuery = useReviewSummaryQuery(target);
  const listQuery = useReviewListQuery(target, filter);
  const summary = getVisibleData(summaryQuery);

  const refreshScreen: RefreshHandler = () => {
    void summaryQuery.refetch();
    return listQuery.refetch();
  };

  return (
    <Screen title="全部评价">
      <PagedList
        query={listQuery}
        header={summary && <ListHeader summary={summary} filter={filter} onFilterChange={setFilter} />}
        renderItem={(review) => <ReviewRow review={review} />}
        skeleton={<TextCardSkeletons />}
        empty={
          filter === 'all' ? (
            <StateView art={starArt} title="暂无评价" message="评价通过审核后会显示在这里" />
          ) : (
            <StateView
              title="还没有这类评价"
              action={{ label: '查看全部评价', onPress: () => setFilter('all') }}
            />
          )
        }
        hasFloatingButton
        onRefresh={refreshScreen}
      />
      {summary && !summary.isOwnShop && (
        <FloatingButton
          label={summary.ownReview ? '改评价' : '写评价'}
          onPress={() => openReviewEditor(target)}
        />
      )}
    </Screen>
  );
}

interface ListHeaderProps {
  summary: ReviewSummary;
  filter: ReviewFilter;
  onFilterChange: (filter: ReviewFilter) => void;
}

function ListHeader({ summary, filter, onFilterChange }: ListHeaderProps): ReactElement {
  const target = useRouteTarget();
  const { targetName, rating, starCounts, ownReview } = summary;
  return (
    <View className="gap-3 pb-3">
      <Card className="gap-1 pt-1.5">
        <Touchable
          onPress={() => openTargetDetail(target)}
          className="min-h-11 flex-row items-center gap-0.5"
        >
          <Text variant="heading" numberOfLines={2} className="flex-1 pr-2">
            {targetName}
          </Text>
          <Text variant="caption" color="foreground-muted">
            {target.targetType === 'merchant' ? '查看商家' : '查看景点'}
          </Text>
          <Icon name="chevron-forward" size={14} color="foreground-muted" />
        </Touchable>
        {rating && <RatingOverview rating={rating} starCounts={starCounts} />}
      </Card>
      {rating && (
        <ChipGroup>
          <RadioChips options={listFilterOptions(summary)} value={filter} onChange={onFilterChange} />
        </ChipGroup>
      )}
      {ownReview && ownReview.state.status !== 'published' && <ReviewRow review={ownReview} />}
    </View>
  );
}

function ReviewRow({ review }: { review: Schemas['Review'] }): ReactElement {
  return (
    <Card className="pt-3">
      <ReviewItem review={review} />
    </Card>
  );
}

/** Leaves out the filters that match nothing. */
function listFilterOptions({ starCounts, withImagesCount }: ReviewSummary): Option<ReviewFilter>[] {
  const countBetween = (minStars: number, maxStars: number): number =>
    starCounts.slice(minStars - 1, maxStars).reduce((sum, count) => sum + count, 0);
  const filters = [
    { value: 'all', name: '全部', count: countBetween(1, 5) },
    { value: 'with_images', name: '有图', count: withImagesCount },
    { value: 'positive', name: '好评', count: countBetween(4, 5) },
    { value: 'neutral', name: '中评', count: countBetween(3, 3) },
    { value: 'negative', name: '差评', count: countBetween(1, 2) },
  ] as const;
  return filters
    .filter(({ count }) => count > 0)
    .map(({ value, name, count }) => ({ value, label: `${name} ${count}` }));
}
