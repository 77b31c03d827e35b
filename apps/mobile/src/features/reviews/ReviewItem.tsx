import type { Schemas } from '@jianlin/api-schema';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PhotoGrid, PostByline, PostStatusNotice, Stars } from '@/components';
import { Text } from '@/design-system';

import { STAR_LABELS } from './review-form';

interface ReviewItemProps {
  review: Schemas['Review'];
  /** Truncates the text. */
  maxLineCount?: number;
}

export function ReviewItem({ review, maxLineCount }: ReviewItemProps): ReactElement {
  return (
    <View testID="review" className="gap-2">
      <PostByline author={review.author} state={review.state} />
      <View className="flex-row items-center gap-1.5">
        <Stars value={review.stars} size={14} />
        <Text variant="caption" font="medium" color="warning">
          {STAR_LABELS[review.stars]}
        </Text>
      </View>
      {/* Android does not truncate selectable text. */}
      <Text selectable={!maxLineCount} numberOfLines={maxLineCount}>
        {review.text}
      </Text>
      {review.images.length > 0 && <PhotoGrid images={review.images} label="评价照片" />}
      <PostStatusNotice state={review.state} />
    </View>
  );
}
