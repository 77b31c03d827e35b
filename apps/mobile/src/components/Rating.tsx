import type { Schemas } from '@jianlin/api-schema';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, Text } from '@/design-system';

export function Stars({ value, size = 13 }: { value: number; size?: number }): ReactElement {
  return (
    <View accessible role="img" aria-label={`${value} 星`} className="flex-row gap-px">
      {[1, 2, 3, 4, 5].map((star) => (
        <Icon key={star} name="star" size={size} color={star <= Math.round(value) ? 'accent' : 'border'} />
      ))}
    </View>
  );
}

export function RatingSummary({ rating }: { rating: Schemas['Rating'] | undefined }): ReactElement {
  if (!rating) {
    return (
      <Text variant="caption" color="foreground-muted">
        暂无评价
      </Text>
    );
  }
  return (
    <View className="flex-row items-center gap-1">
      <Stars value={rating.average} />
      <Text variant="caption" font="numeric" color="warning">
        {rating.average.toFixed(1)}
      </Text>
      <Text
        variant="caption"
        color="foreground-muted"
        numberOfLines={1}
        className="shrink"
      >{`${rating.count}条`}</Text>
    </View>
  );
}
