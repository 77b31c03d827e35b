import type { Schemas } from '@jianlin/api-schema';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, Text } from '@/design-system';

/** Draws `value` to the nearest half star. */
export function Stars({ value, size = 13 }: { value: number; size?: number }): ReactElement {
  const roundedValue = Math.round(value * 2) / 2;
  return (
    <View accessible role="img" aria-label={`${value} 星`} className="flex-row gap-px">
      {[1, 2, 3, 4, 5].map((star) => (
        <View key={star}>
          <Icon name="star" size={size} color={star <= roundedValue ? 'accent' : 'border'} />
          {star - 0.5 === roundedValue && (
            <View className="absolute inset-y-0 left-0 w-1/2 overflow-hidden">
              <View style={{ width: size }}>
                <Icon name="star" size={size} color="accent" />
              </View>
            </View>
          )}
        </View>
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
